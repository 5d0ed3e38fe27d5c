import { HOST, PORTS } from './settings.js';

/** Returns the messages that the local SMTP server received for `email`, oldest first. */
export async function fetchMessages(email) {
  const response = await fetch(`http://${HOST}:${PORTS.inbox}/`);
  const messages = await response.json();
  return messages.filter(message => message.to === email);
}

export async function fetchSignInCode(email) {
  const messages = await fetchMessages(email);
  return messages.findLast(message => message.code).code;
}
