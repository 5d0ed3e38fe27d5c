import { redactError } from '@nextword/domain/redactError';
import { MINUTE_MS } from '@nextword/domain/dates';
import {
  buildNotification,
  MESSAGE_LIFETIME_MS,
} from '@nextword/domain/notificationEvents';
import isEqual from 'lodash/isEqual';
import { selectMember, selectPreference } from '../store/practiceSelectors';
import { selectEventsById } from './eventSelectors';
import { planAlerts } from './planAlerts';

// The time of the first run after a sign-in.
const ENABLED_AT_PREFERENCE_ID = 'alertsEnabledAt';
const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

/** Omits messages from before `enabledAt`: they were for an earlier sign-in or another phone. */
function getCurrentMessageIds(messages, { enabledAt, now }) {
  const minExpiresAt = Math.max(
    now,
    enabledAt - CLOCK_SKEW_TOLERANCE_MS + MESSAGE_LIFETIME_MS,
  );
  return new Set(
    messages
      .filter(({ expiresAt }) => expiresAt > minExpiresAt)
      .map(({ id }) => id),
  );
}

/** Makes the system's notifications match the store and the server's messages. */
export function createAlertReconciler({ sync, notifications }) {
  let lastRun = Promise.resolve();
  // Empty at launch, so each trigger is created again: Android drops alarms on a force stop.
  let previousTriggers = new Map();

  function storePlan(plan, changedTriggers, now) {
    return sync.updateLocalData(draft => {
      const putRecord = (id, status, at) =>
        draft.put('alerts', { id, status, at });
      plan.toDelete.forEach(id => draft.remove('alerts', id));
      plan.toWithdraw.forEach(id => putRecord(id, 'withdrawn', now));
      plan.toDisplay.forEach(id => putRecord(id, 'displayed', now));
      changedTriggers.forEach(({ id, dueAt }) =>
        putRecord(id, 'scheduled', dueAt),
      );
    });
  }

  async function applyChanges(messages, signal) {
    const triggerIds = new Set(await notifications.getScheduledIds());
    if (signal.aborted) {
      return;
    }
    const state = sync.store.getState();
    const { isExactAlarmDenied } = notifications.store.getState();
    const now = Date.now();
    const storedEnabledAt = selectPreference(state, ENABLED_AT_PREFERENCE_ID);
    const enabledAt = storedEnabledAt ?? now;
    const events = selectEventsById(state);
    const plan = planAlerts({
      events,
      records: state.tables.alerts,
      messageIds: getCurrentMessageIds(messages, { enabledAt, now }),
      triggerIds,
      now,
    });

    const buildAlert = id =>
      buildNotification(events.get(id), selectMember(state));
    const triggers = new Map(
      plan.toSchedule.map(id => [
        id,
        { ...buildAlert(id), isExactAlarmDenied },
      ]),
    );
    const changedTriggers = [...triggers.values()].filter(
      trigger => !isEqual(trigger, previousTriggers.get(trigger.id)),
    );

    await Promise.all([
      ...plan.toCancel.map(notifications.cancelScheduled),
      ...plan.toWithdraw.map(notifications.cancelDisplayed),
      ...plan.toDisplay.map(buildAlert).map(notifications.display),
      ...changedTriggers.map(notifications.schedule),
    ]);
    await storePlan(plan, changedTriggers, now);
    previousTriggers = triggers;
    if (storedEnabledAt === undefined) {
      await sync.setPreference(ENABLED_AT_PREFERENCE_ID, enabledAt);
    }
  }

  /** Runs after the previous call, unless `signal` has aborted. The next call repairs a failure. */
  return function reconcileAlerts(messages, signal) {
    lastRun = lastRun
      .then(() => applyChanges(messages, signal))
      .catch(error =>
        console.warn('Reconciling the alerts failed', redactError(error)),
      );
    return lastRun;
  };
}
