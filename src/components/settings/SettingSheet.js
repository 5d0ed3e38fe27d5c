import { useTranslation } from 'react-i18next';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useToast } from '../../hooks/useToast';
import { TextFieldSheet } from '../forms';

/** Edits the field `name` of the member or practice `document`. Takes the props of FormTextField. */
export function SettingSheet({
  title,
  collectionName,
  document,
  schema,
  name,
  onClose,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const api = useOnlineApi();
  const toast = useToast();
  const form = useSaveForm({
    schema,
    defaultValues: { [name]: String(document[name]) },
    save: values => api.updateDocument(collectionName, document.id, values),
    onSaved() {
      toast.showSuccess(t('common.saved'));
      onClose();
    },
  });

  return (
    <TextFieldSheet
      form={form}
      title={title}
      saveLabel={t('common.save')}
      name={name}
      onClose={onClose}
      {...fieldProps}
    />
  );
}
