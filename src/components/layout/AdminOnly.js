import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { StatusMessage } from '../ui';
import { ContentArea } from './ContentArea';
import { StackLayout } from './StackLayout';

/** Wraps a screen for admins. A member can lose the role while the screen is open. */
export function AdminOnly({ title, children }) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  if (isAdmin) {
    return children;
  }
  return (
    <StackLayout title={title}>
      <ContentArea>
        <StatusMessage
          icon="lock-outline"
          tone="neutral"
          title={t('adminOnly.title')}
          message={t('adminOnly.message')}
        />
      </ContentArea>
    </StackLayout>
  );
}
