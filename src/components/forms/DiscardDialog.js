import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui';

export function DiscardDialog({ onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      title={t('discardDialog.title')}
      message={t('discardDialog.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('discardDialog.keepEditing')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
