const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10000;

/** @param {Function} getSettings Called for each message, because secrets exist only at run time. */
export function createMailer(getSettings) {
  return {
    /** Sends `{ to, subject, text, html }`. */
    async send(message) {
      // Imported on demand to keep the cold start of all other functions short.
      const { createTransport } = await import('nodemailer');
      const { host, port, user, password, from } = getSettings();
      const transport = createTransport({
        host,
        port,
        auth: { user, pass: password },
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: host !== '127.0.0.1',
        connectionTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, ...message });
    },
  };
}
