import { dateRangeSchema } from '@nextword/domain/dateRanges';
import { useTranslation } from 'react-i18next';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormDateField, FormSheet } from '../forms';

export function CustomRangeSheet({ range, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    schema: dateRangeSchema,
    defaultValues: range,
    save: onChange,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('dateRange.options.custom')}
      saveLabel={t('dateRange.apply')}
      onClose={onClose}
    >
      <FormDateField
        form={form}
        name="startDate"
        label={t('dateRange.startDate')}
      />
      <FormDateField
        form={form}
        name="endDate"
        label={t('dateRange.endDate')}
      />
    </FormSheet>
  );
}
