import { TEST_LOGINS } from '../seed/testLogins.js';
import { InboxSection } from './InboxSection.js';
import { NotificationSection } from './NotificationSection.js';

export function Panel({ device }) {
  return (
    <>
      <section>
        <h2>Test logins</h2>
        {Object.values(TEST_LOGINS).map(email => (
          <p key={email}>
            <code>{email}</code>
          </p>
        ))}
        <p>Any other address starts without a practice.</p>
      </section>
      <InboxSection device={device} />
      <section>
        <h2>Device</h2>
        <p>
          <label>
            <input
              type="checkbox"
              onChange={event =>
                device.connectivity.setConnected(!event.target.checked)
              }
            />{' '}
            Flight mode
          </label>
        </p>
      </section>
      <NotificationSection device={device} />
    </>
  );
}
