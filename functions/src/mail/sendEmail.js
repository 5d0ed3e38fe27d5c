import * as logger from 'firebase-functions/logger';
import { createRejection } from '../common/errors.js';
import { renderEmail } from './renderEmail.js';

/** Renders and sends an e-mail. `content` holds the parameters of renderEmail. */
export async function sendEmail({ mailer }, { to, subject, ...content }) {
  try {
    await mailer.send({ to, subject, ...renderEmail(content) });
  } catch (error) {
    // error.message can contain the recipient's address, so only the codes are logged.
    logger.error('SMTP delivery failed', {
      errorCode: error.code,
      responseCode: error.responseCode,
    });
    throw createRejection('unavailable', 'mail_failed', 'SMTP delivery failed');
  }
}
