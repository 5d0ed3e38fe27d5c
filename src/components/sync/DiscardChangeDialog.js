import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSync } from '../../hooks/useSync';
import { ConfirmDialog } from '../ui';

export function DiscardChangeDialog({ reviewItem, name, editCount, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const [discardChange, isDiscarding] = useAsyncAction(() =>
    sync.discardReviewItem(reviewItem.id),
  );
  return (
    <ConfirmDialog
      destructive
      title={t('review.discardTitle', { name, count: editCount })}
      message={t(
        reviewItem.type === 'create'
          ? 'review.discardCreateMessage'
          : 'review.discardMessage',
      )}
      confirmLabel={t('review.confirmDiscard', { count: editCount })}
      loading={isDiscarding}
      onConfirm={discardChange}
      onClose={onClose}
    />
  );
}
