import { EVENT_KINDS } from '@nextword/domain/notificationEvents';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../hooks/useServices';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { Banner, GroupLabel, ListCard } from '../ui';
import { NotificationSwitch } from './NotificationSwitch';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const isAdmin = useSelector(selectIsAdmin);
  const canAlertsBeLate = useStore(
    notifications.store,
    state => state.isPermissionGranted && state.isExactAlarmDenied,
  );
  const kinds = EVENT_KINDS.filter(
    kind => isAdmin || kind !== 'urgentPatientAdded',
  );

  return (
    <>
      <GroupLabel>{t('settings.notifications')}</GroupLabel>
      <PermissionBanner />
      {canAlertsBeLate && (
        <Banner
          icon="alarm"
          message={t('notifications.exactAlarmsOff')}
          action={{
            label: t('notifications.allow'),
            onPress: notifications.openExactAlarmSettings,
          }}
        />
      )}
      <ListCard>
        {kinds.map(kind => (
          <NotificationSwitch key={kind} kind={kind} />
        ))}
      </ListCard>
    </>
  );
}
