import { redactError } from '@nextword/domain/redactError';
import * as logger from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';

/**
 * Creates the error that rejects a call.
 *
 * @param {string} status A callable status such as 'permission-denied'.
 * @param {string} code The reason. The app shows its translation `errors.<code>`.
 * @param {string} message For developers. It may name ids, but no personal data.
 * @param {object} values Interpolated into the translation.
 */
export function createRejection(status, code, message, values = {}) {
  return new HttpsError(status, message, { code, values });
}

/** Parses `input` with a zod schema. The error names the invalid fields, never their values. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    const paths = result.error.issues.map(
      issue => issue.path.join('.') || 'input',
    );
    throw createRejection(
      'invalid-argument',
      'invalid_input',
      `Invalid value for: ${paths.join(', ')}`,
    );
  }
  return result.data;
}

/** Logs an unexpected exception without its message. `description` may name only ids. */
export function logError(description, error) {
  logger.error(description, redactError(error));
}

/** Wraps the handler of a job, trigger or HTTP function, whose exception the platform logs. */
export function withRedactedErrors(handler) {
  return async (...args) => {
    try {
      return await handler(...args);
    } catch (error) {
      throw redactError(error);
    }
  };
}

/** Gives an unexpected exception a `details` code, so that clients can tell it from a network error. */
export async function runHandler(handler, context, input) {
  try {
    return await handler(context, input);
  } catch (error) {
    if (error instanceof HttpsError) {
      throw error;
    }
    logError(`Handler ${handler.name} failed`, error);
    throw createRejection(
      'internal',
      'server_error',
      `Handler ${handler.name} failed`,
    );
  }
}
