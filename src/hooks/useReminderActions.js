import { getSnoozedReminderAt } from '@nextword/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from './useDateFormatter';
import { useCalendar } from './useSync';
import { useUndoableUpdate } from './useUndoableUpdate';

export function useReminderActions() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { formatDateTime } = useDateFormatter();
  const updateContact = useUndoableUpdate('contacts');

  function completeReminder(contact) {
    updateContact(contact, { reminderDone: true }, t('reminders.completed'));
  }

  function snoozeReminder(contact) {
    const reminderAt = getSnoozedReminderAt(contact.reminderAt, calendar);
    updateContact(
      contact,
      { reminderAt },
      t('reminders.snoozed', { time: formatDateTime(reminderAt) }),
    );
  }

  return { completeReminder, snoozeReminder };
}
