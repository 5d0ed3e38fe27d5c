// A record of the `alerts` table is `{ id, status, at }`. Its status is
// - 'scheduled': the system will display the notification at `at`,
// - 'displayed': it was displayed at `at`,
// - 'withdrawn': it was displayed, and its event ended at `at`. Undo must not display it again.
import { MINUTE_MS } from '@nextword/domain/dates';
import { MESSAGE_LIFETIME_MS } from '@nextword/domain/notificationEvents';
import sortBy from 'lodash/sortBy';

/** Notifee allows 50 triggers on Android and 64 on iOS. */
const MAX_SCHEDULED_ALERTS = 40;

// The running app takes over from a trigger that is this late.
const TRIGGER_GRACE_MS = MINUTE_MS;

/**
 * Decides what to change, so that each event is displayed once. Every result is a list of ids.
 *
 * @param {Map} events The member's current events, by notification id.
 * @param {Map} records The `alerts` table.
 * @param {Set} messageIds The notifications that the server has sent.
 * @param {Set} triggerIds The notifications that the system has yet to display.
 */
export function planAlerts({ events, records, messageIds, triggerIds, now }) {
  const isScheduled = id => records.get(id)?.status === 'scheduled';
  const hasFired = id => records.get(id).at <= now && !triggerIds.has(id);
  const wasDisplayed = id => (isScheduled(id) ? hasFired(id) : records.has(id));
  const getDueAt = id => events.get(id).dueAt;
  const isDue = id =>
    messageIds.has(id) ||
    (isScheduled(id) && getDueAt(id) <= now - TRIGGER_GRACE_MS);

  const pendingIds = [...events.keys()].filter(id => !wasDisplayed(id));
  const upcomingIds = pendingIds.filter(
    id => !isDue(id) && (getDueAt(id) > now || isScheduled(id)),
  );
  const toSchedule = sortBy(upcomingIds, getDueAt).slice(
    0,
    MAX_SCHEDULED_ALERTS,
  );
  const toDisplay = pendingIds.filter(isDue);

  const recordIds = [...records.keys()];
  const endedIds = recordIds.filter(id => !events.has(id) && wasDisplayed(id));
  const isWithdrawn = id => records.get(id).status === 'withdrawn';
  const unscheduledIds = recordIds.filter(
    id =>
      !wasDisplayed(id) && !toSchedule.includes(id) && !toDisplay.includes(id),
  );
  const expiredIds = endedIds.filter(
    id => isWithdrawn(id) && records.get(id).at < now - MESSAGE_LIFETIME_MS,
  );

  return {
    toCancel: [...triggerIds].filter(id => !toSchedule.includes(id)),
    toWithdraw: endedIds.filter(id => !isWithdrawn(id)),
    toDelete: [...unscheduledIds, ...expiredIds],
    toDisplay,
    toSchedule,
  };
}
