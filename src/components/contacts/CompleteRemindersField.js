import { shouldCompleteReminders } from '@nextword/domain/contactSchema';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../ui';

/** Follows the outcome and the new reminder until the user sets it. */
export function CompleteRemindersField({ form, reminderCount }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  return (
    <CheckboxRow
      label={t('contactForm.completeReminders', { count: reminderCount })}
      checked={shouldCompleteReminders(values)}
      onChange={isChecked => form.setValue('completesReminders', isChecked)}
    />
  );
}
