import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const MESSAGE_COUNT = 3;

export function InboxSection() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/inbox');
      setMessages(await response.json());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Inbox</h2>
      {messages.length === 0 && <p>Sign-in codes and invites appear here.</p>}
      {messages
        .slice(-MESSAGE_COUNT)
        .reverse()
        .map(({ to, code }, index) => (
          <p key={index}>
            <code>{code}</code> to {to}
          </p>
        ))}
    </section>
  );
}
