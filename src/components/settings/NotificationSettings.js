import { EVENT_KINDS } from '@nextword/domain/notificationEvents';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { ExactAlarmBanner } from '../notifications/ExactAlarmBanner';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { GroupLabel, ListCard } from '../ui';
import { NotificationSwitch } from './NotificationSwitch';

export function NotificationSettings() {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const kinds = EVENT_KINDS.filter(
    kind => isAdmin || kind !== 'urgentPatientAdded',
  );

  return (
    <>
      <GroupLabel>{t('settings.notifications')}</GroupLabel>
      <PermissionBanner />
      <ExactAlarmBanner />
      <ListCard>
        {kinds.map(kind => (
          <NotificationSwitch key={kind} kind={kind} />
        ))}
      </ListCard>
    </>
  );
}
