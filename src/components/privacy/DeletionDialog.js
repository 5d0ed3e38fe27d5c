import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ConfirmDialog } from '../ui';

/** A ConfirmDialog that awaits `onDelete`. A running deletion cannot be cancelled, so it stays open. */
export function DeletionDialog({ onDelete, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  const [runDeletion, isDeleting] = useAsyncAction(async () => {
    await onDelete();
    onClose();
  });

  return (
    <ConfirmDialog
      destructive
      confirmLabel={t('dataProtection.deletePermanently')}
      loading={isDeleting}
      onConfirm={runDeletion}
      onClose={() => !isDeleting && onClose()}
      {...dialogProps}
    />
  );
}
