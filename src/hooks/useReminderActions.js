import { getSnoozedReminderAt } from '@nextword/domain/reminders';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from './useDateFormatter';
import { useCalendar } from './useSync';
import { useUndoableUpdate } from './useUndoableUpdate';

const DOUBLE_TAP_INTERVAL_MS = 400;

export function useReminderActions() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { formatDateTime } = useDateFormatter();
  const updateContact = useUndoableUpdate('contacts');
  const lastTapAtRef = useRef(0);

  // A double tap would snooze twice, or change the next card, which moves under the finger.
  function updateReminder(contact, fields, message) {
    const now = Date.now();
    if (Math.abs(now - lastTapAtRef.current) > DOUBLE_TAP_INTERVAL_MS) {
      lastTapAtRef.current = now;
      updateContact(contact, fields, message);
    }
  }

  function completeReminder(contact) {
    updateReminder(contact, { reminderDone: true }, t('reminders.completed'));
  }

  function snoozeReminder(contact) {
    const reminderAt = getSnoozedReminderAt(contact.reminderAt, calendar);
    updateReminder(
      contact,
      { reminderAt },
      t('reminders.snoozed', { time: formatDateTime(reminderAt) }),
    );
  }

  return { completeReminder, snoozeReminder };
}
