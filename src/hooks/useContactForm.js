import {
  buildContactUpdateFields,
  buildContactValues,
  buildNewContactFields,
  createContactSchema,
  shouldCompleteReminders,
} from '@nextword/domain/contactSchema';
import { useTranslation } from 'react-i18next';
import { selectMember } from '../store/practiceSelectors';
import { selectOwnDueReminders } from '../store/reminderSelectors';
import { useSaveFeedback } from './useSaveFeedback';
import { useSaveForm } from './useSaveForm';
import { useSelector, useSync } from './useSync';

/** Returns the form that edits `contact`, or that logs a contact with `patient` if it is undefined. */
export function useContactForm({ patient, contact, onSaved }) {
  const { t } = useTranslation();
  const sync = useSync();
  const showSaveFeedback = useSaveFeedback();
  const member = useSelector(selectMember);
  const now = useSelector(state => state.now);
  const dueReminders = useSelector(selectOwnDueReminders).filter(
    reminder => reminder.patient.id === patient.id,
  );
  const defaultValues = buildContactValues(contact);

  async function addContact(values) {
    const fields = buildNewContactFields(values, {
      patient,
      memberId: member.id,
      now: Date.now(),
    });
    const result = await sync.createDocument('contacts', fields, {
      waitForServer: true,
    });
    if (shouldCompleteReminders(values)) {
      for (const reminder of dueReminders) {
        await sync.updateDocument('contacts', reminder.contact, {
          reminderDone: true,
        });
      }
    }
    return { result, fields };
  }

  async function updateContact(values) {
    const fields = buildContactUpdateFields(contact, values);
    const result = await sync.updateDocument('contacts', contact, fields, {
      waitForServer: true,
    });
    return { result, fields };
  }

  const form = useSaveForm({
    schema: createContactSchema({
      now,
      initialReminderAt: defaultValues.reminderAt,
    }),
    defaultValues,
    save: contact ? updateContact : addContact,
    onSaved({ result, fields }) {
      showSaveFeedback(
        result,
        t(contact ? 'common.saved' : 'contactForm.added'),
      );
      onSaved(fields);
    },
  });
  return { form, dueReminderCount: contact ? 0 : dueReminders.length };
}
