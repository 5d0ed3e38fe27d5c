import { useTranslation } from 'react-i18next';
import { FormController } from '../forms';
import { Field } from '../ui';
import { ReminderPicker } from './ReminderPicker';

export function ReminderField({ form }) {
  const { t } = useTranslation();
  return (
    <FormController
      form={form}
      name="reminderAt"
      render={({ value, onChange, error }) => (
        <Field label={t('fields.reminderAt')} error={error}>
          <ReminderPicker value={value} onChange={onChange} />
        </Field>
      )}
    />
  );
}
