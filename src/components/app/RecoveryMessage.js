import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredLayout } from '../layout';
import {
  Button,
  ConfirmDialog,
  LinkButton,
  OverlayHost,
  StatusMessage,
} from '../ui';

/**
 * A full-screen error with Retry. With `onSignOut` it also offers to sign out, which deletes the
 * database: the only recovery if the stored data causes the error.
 */
export function RecoveryMessage({ icon, title, message, onRetry, onSignOut }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    setIsSigningOut(true);
    await onSignOut();
    setIsSigningOut(false);
    setIsDialogOpen(false);
  }

  return (
    <OverlayHost>
      <CenteredLayout
        footer={
          onSignOut && (
            <LinkButton
              label={t('common.signOut')}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      >
        <StatusMessage icon={icon} tone="error" title={title} message={message}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </StatusMessage>
      </CenteredLayout>
      {isDialogOpen && (
        <ConfirmDialog
          destructive
          title={t('signOut.title')}
          message={t('recovery.signOutMessage')}
          confirmLabel={t('signOut.confirmDiscard')}
          loading={isSigningOut}
          onConfirm={confirmSignOut}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </OverlayHost>
  );
}
