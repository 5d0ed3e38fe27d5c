import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../hooks/useServices';
import { Banner } from '../ui';

/** Android 14 denies exact alarms by default, and has no dialog to request them. */
export function ExactAlarmBanner() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const canAlertsBeLate = useStore(
    notifications.store,
    state => state.isPermissionGranted && state.isExactAlarmDenied,
  );

  if (!canAlertsBeLate) {
    return null;
  }
  return (
    <Banner
      icon="alarm"
      message={t('notifications.exactAlarmsOff')}
      action={{
        label: t('notifications.allow'),
        onPress: notifications.openExactAlarmSettings,
      }}
    />
  );
}
