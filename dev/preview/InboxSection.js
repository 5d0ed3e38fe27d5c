import { INVITE_APP_URL } from '@nextword/domain/invites';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const MESSAGE_COUNT = 6;

export function InboxSection({ device }) {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      if (navigator.onLine) {
        const response = await fetch('/inbox');
        setMessages(await response.json());
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function openInApp(pageUrl) {
    device.links.receiveUrl(INVITE_APP_URL + new URL(pageUrl).search);
  }

  return (
    <section>
      <h2>Inbox</h2>
      {messages.length === 0 && <p>Sign-in codes and invites appear here.</p>}
      {messages
        .slice(-MESSAGE_COUNT)
        .reverse()
        .map(({ to, code, link }, index) => (
          <p key={index}>
            {code ? (
              <code>{code}</code>
            ) : (
              <a href={link} target="_blank" rel="noreferrer">
                Invite
              </a>
            )}{' '}
            to {to}{' '}
            {link && (
              <button onClick={() => openInApp(link)}>Open in the app</button>
            )}
          </p>
        ))}
    </section>
  );
}
