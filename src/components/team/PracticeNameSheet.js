import { newPracticeSchema } from '@nextword/domain/signInSchemas';
import { useTranslation } from 'react-i18next';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useToast } from '../../hooks/useToast';
import { NameSheet } from './NameSheet';

const schema = newPracticeSchema.pick({ practiceName: true });

export function PracticeNameSheet({ practice, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { updateDocument } = useOnlineApi();
  const form = useSaveForm({
    schema,
    defaultValues: { practiceName: practice.name },
    save: ({ practiceName }) =>
      updateDocument('practices', practice.id, { name: practiceName }),
    onSaved() {
      toast.showSuccess(t('common.saved'));
      onClose();
    },
  });
  return (
    <NameSheet
      form={form}
      title={t('renamePractice.title')}
      saveLabel={t('common.save')}
      name="practiceName"
      label={t('createPractice.practiceName')}
      onClose={onClose}
    />
  );
}
