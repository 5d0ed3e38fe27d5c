import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST, PORTS } from './settings.js';

async function parseMessage(stream, session) {
  const { subject, text, html } = await simpleParser(stream);
  return {
    to: session.envelope.rcptTo[0].address,
    subject,
    text,
    html,
    code: text.match(/^\d{6}$/m)?.[0] ?? null,
    link: text.match(/https?:\/\/\S+/g)?.at(-1) ?? null,
  };
}

/** Starts an SMTP server that accepts every message, and an HTTP inbox that lists them as JSON. */
export async function startMailServer(onMessage) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: (credentials, session, callback) =>
      callback(null, { user: credentials.username }),
    onData(stream, session, callback) {
      parseMessage(stream, session).then(message => {
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  const inboxServer = createServer((request, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages));
  });
  await once(smtpServer.listen(PORTS.smtp, HOST), 'listening');
  await once(inboxServer.listen(PORTS.inbox, HOST), 'listening');
}
