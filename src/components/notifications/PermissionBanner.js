import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useServices';
import { useSync } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import {
  requestPermission,
  selectWasPermissionRequested,
} from '../../notifications/permission';
import { Banner } from '../ui';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const sync = useSync();
  const toast = useToast();
  const isPermissionMissing = useStore(
    notifications.store,
    state => state.isPermissionGranted === false,
  );

  const [enableNotifications] = useAsyncAction(async () => {
    if (selectWasPermissionRequested(sync.store.getState())) {
      await notifications.openSettings();
    } else if (!(await requestPermission({ sync, notifications }))) {
      // After a refusal during an earlier sign-in, the system denies without showing its dialog.
      toast.showWarning(t('notifications.stillOff'), {
        label: t('common.open'),
        onPress: notifications.openSettings,
      });
    }
  });

  if (!isPermissionMissing) {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      message={t('notifications.off')}
      action={{
        label: t('notifications.turnOn'),
        onPress: enableNotifications,
      }}
    />
  );
}
