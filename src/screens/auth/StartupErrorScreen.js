import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredLayout } from '../../components/layout';
import {
  Button,
  ConfirmDialog,
  LinkButton,
  OverlayHost,
  StatusMessage,
} from '../../components/ui';
import { useSession } from '../../hooks/useSession';

/** Signing out deletes the database, which is the only recovery if it is corrupt. */
export function StartupErrorScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <OverlayHost>
      <CenteredLayout
        footer={
          <LinkButton
            label={t('common.signOut')}
            onPress={() => setIsDialogOpen(true)}
          />
        }
      >
        <StatusMessage
          icon="database-alert-outline"
          tone="error"
          title={t('startupError.title')}
          message={t('startupError.message')}
        >
          <Button label={t('common.retry')} onPress={session.start} />
        </StatusMessage>
      </CenteredLayout>
      {isDialogOpen && (
        <ConfirmDialog
          destructive
          title={t('signOut.title')}
          message={t('startupError.signOutMessage')}
          confirmLabel={t('signOut.confirmDiscard')}
          onConfirm={session.signOut}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </OverlayHost>
  );
}
