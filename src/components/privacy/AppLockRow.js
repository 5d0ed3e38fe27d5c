import { useTranslation } from 'react-i18next';
import { useAppLock, useIsAppLockEnabled } from '../../hooks/useAppLock';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SwitchRow } from '../ui';

export function AppLockRow() {
  const { t } = useTranslation();
  const appLock = useAppLock();
  const isEnabled = useIsAppLockEnabled();
  const [changeSetting] = useAsyncAction(async shouldEnable => {
    if (await appLock.authenticate()) {
      await appLock.setEnabled(shouldEnable);
    }
  });

  return (
    <SwitchRow
      icon="lock-outline"
      title={t('appLock.title')}
      subtitle={t('appLock.description')}
      value={isEnabled}
      onChange={changeSetting}
    />
  );
}
