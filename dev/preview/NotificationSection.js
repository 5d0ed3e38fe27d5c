import { useEffect } from 'react';
import { useStore } from 'zustand';

const ALARM_INTERVAL_MS = 1000;

/** Stands in for the system's notification tray, permission setting and alarm service. */
export function NotificationSection({ device }) {
  const { notifications } = device;
  const { isPermissionGranted, displayed, scheduled } = useStore(
    notifications.store,
  );

  useEffect(() => {
    const timer = setInterval(
      () => notifications.fireDueTriggers(Date.now()),
      ALARM_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [notifications]);

  return (
    <section>
      <h2>Notifications</h2>
      <p>
        <label>
          <input
            type="checkbox"
            checked={isPermissionGranted}
            onChange={event =>
              notifications.store.setState({
                isPermissionGranted: event.target.checked,
              })
            }
          />{' '}
          Allowed in the phone’s settings
        </label>
      </p>
      <p>{scheduled.length} scheduled on the phone</p>
      {[...displayed].reverse().map(notification => (
        <p key={notification.id}>
          <strong>{notification.title}</strong>
          <br />
          {notification.body}{' '}
          <button onClick={() => notifications.pressNotification(notification)}>
            Open
          </button>
        </p>
      ))}
    </section>
  );
}
