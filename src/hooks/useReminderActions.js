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
  const lastTapRef = useRef({ contactId: null, at: 0 });

  // The next card moves under the finger, so a double tap would also change that reminder.
  function updateReminder(contact, fields, message) {
    const { contactId, at } = lastTapRef.current;
    if (
      contactId === contact.id ||
      Math.abs(Date.now() - at) > DOUBLE_TAP_INTERVAL_MS
    ) {
      lastTapRef.current = { contactId: contact.id, at: Date.now() };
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
