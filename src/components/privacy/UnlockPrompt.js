import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppLock } from '../../hooks/useAppLock';
import { useDevice } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { formatError } from '../../utils/errorText';
import { AuthHeading } from '../auth/AuthHeading';
import { CenteredLayout } from '../layout';
import { Banner, Button, ConfirmDialog, LinkButton } from '../ui';

/** It is outside ToastHost, whose toasts can name a patient, so it shows its errors itself. */
export function UnlockPrompt() {
  const { t } = useTranslation();
  const { backButton } = useDevice();
  const session = useSession();
  const appLock = useAppLock();
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);

  async function runAction(action) {
    setIsRunning(true);
    try {
      await action();
      setErrorCode(null);
    } catch (error) {
      setErrorCode(error.code ?? 'unexpected');
    } finally {
      setIsRunning(false);
    }
  }

  const unlockApp = () => runAction(appLock.authenticate);
  const unlockOnMount = useEffectEvent(unlockApp);
  useEffect(() => {
    Keyboard.dismiss();
    unlockOnMount();
  }, []);

  // Android's Back button must not close the covered forms and sheets.
  useEffect(() => backButton.subscribe(() => {}), [backButton]);

  return (
    <CenteredLayout
      footer={
        <LinkButton
          label={t('common.signOut')}
          onPress={() => setIsSignOutDialogOpen(true)}
        />
      }
    >
      <AuthHeading
        title={t('appLock.lockedTitle')}
        message={t('appLock.lockedMessage')}
      />
      {errorCode && <Banner message={formatError(t, { code: errorCode })} />}
      <Button
        icon="lock-open-outline"
        label={t('appLock.unlock')}
        loading={isRunning}
        onPress={unlockApp}
      />
      {/* This grants nothing new: anyone can set a passcode on a phone that has none. */}
      {errorCode === 'screen_lock_missing' && (
        <Button
          variant="tonal"
          label={t('appLock.turnOff')}
          onPress={() => runAction(() => appLock.setEnabled(false))}
        />
      )}
      {isSignOutDialogOpen && (
        <ConfirmDialog
          destructive
          title={t('signOut.title')}
          message={t('appLock.signOutMessage')}
          confirmLabel={t('common.signOut')}
          onConfirm={session.signOut}
          onClose={() => setIsSignOutDialogOpen(false)}
        />
      )}
    </CenteredLayout>
  );
}
