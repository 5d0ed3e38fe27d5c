import {
  createPracticeDeletionSchema,
  PRACTICE_DELETION_TIMEOUT_SECONDS,
} from '@nextword/domain/deletion';
import { useTranslation } from 'react-i18next';
import { FormLayout, FormTextField } from '../../components/forms';
import { AdminOnly } from '../../components/layout';
import { Banner, Button, Card, Text } from '../../components/ui';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useSelector } from '../../hooks/useSync';
import { selectPractice } from '../../store/practiceSelectors';

const CALL_OPTIONS = { timeoutMs: PRACTICE_DELETION_TIMEOUT_SECONDS * 1000 };

/** It has no success state: the session signs out when the member document disappears. */
export function DeletePracticeScreen({ navigation }) {
  const { t } = useTranslation();
  const api = useOnlineApi();
  const { name } = useSelector(selectPractice);
  const form = useSaveForm({
    schema: createPracticeDeletionSchema(name),
    defaultValues: { confirmation: '' },
    save: values => api.callFunction('deletePractice', values, CALL_OPTIONS),
  });

  return (
    <AdminOnly title={t('deletePractice.title')}>
      <FormLayout
        form={form}
        title={t('deletePractice.title')}
        saveLabel={t('dataProtection.deletePermanently')}
        saveVariant="destructive"
      >
        <Card title={t('deletePractice.question', { name })}>
          <Text color="secondaryText">{t('deletePractice.message')}</Text>
          <Banner message={t('deletePractice.retentionWarning')} />
          <Button
            compact
            variant="tonal"
            icon="export-variant"
            label={t('deletePractice.exportFirst')}
            onPress={() => navigation.navigate('ImportExport')}
          />
        </Card>
        <Card>
          <FormTextField
            form={form}
            name="confirmation"
            type="name"
            label={t('deletePractice.confirmation', { name })}
          />
        </Card>
      </FormLayout>
    </AdminOnly>
  );
}
