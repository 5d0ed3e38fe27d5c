import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsOffline } from '../../store/syncSelectors';
import { ContentArea } from '../layout';
import { Text } from '../ui';
import { FirstSyncError } from './FirstSyncError';

export function FirstSyncProgress({ children }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const patientCount = useSelector(state => state.tables.patients.size);

  if (isOffline) {
    return (
      <ContentArea>
        <FirstSyncError />
      </ContentArea>
    );
  }
  return (
    <ContentArea>
      <Text variant="caption" color="secondaryText">
        {t('firstSync.progress', { count: patientCount })}
      </Text>
      {children}
    </ContentArea>
  );
}
