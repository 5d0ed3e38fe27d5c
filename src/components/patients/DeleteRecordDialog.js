import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useToast } from '../../hooks/useToast';
import { hasUnsentChanges } from '../../sync/mutations';
import { AppError } from '../../utils/AppError';
import { ConfirmDialog } from '../ui';

/** Deletes the prescription or contact `document` by calling `functionName` with `input`. */
export function DeleteRecordDialog({
  document,
  functionName,
  input,
  title,
  message,
  successMessage,
  onClose,
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { callFunction } = useOnlineApi();

  const [deleteRecord, isDeleting] = useAsyncAction(async () => {
    if (hasUnsentChanges(document)) {
      throw new AppError(
        'record_unsent',
        `Document ${document.id} has queued mutations`,
      );
    }
    await callFunction(functionName, input);
    toast.showSuccess(successMessage);
    onClose();
  });

  return (
    <ConfirmDialog
      destructive
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      loading={isDeleting}
      onConfirm={deleteRecord}
      onClose={onClose}
    />
  );
}
