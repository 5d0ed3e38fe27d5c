import { retentionSettingSchema } from '@nextword/domain/retention';
import { useTranslation } from 'react-i18next';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useSelector } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { selectPractice } from '../../store/practiceSelectors';
import { FormSheet, FormTextField } from '../forms';
import { Text } from '../ui';

export function RetentionPeriodSheet({ onClose }) {
  const { t } = useTranslation();
  const api = useOnlineApi();
  const toast = useToast();
  const practice = useSelector(selectPractice);
  const form = useSaveForm({
    schema: retentionSettingSchema,
    defaultValues: { retentionMonths: String(practice.retentionMonths) },
    save: values => api.updateDocument('practices', practice.id, values),
    onSaved() {
      toast.showSuccess(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('retention.period')}
      saveLabel={t('common.save')}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('retention.periodHint')}</Text>
      <FormTextField
        form={form}
        name="retentionMonths"
        type="integer"
        label={t('fields.retentionMonths')}
      />
    </FormSheet>
  );
}
