import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { ListRow } from '../ui';
import { DeletionDialog } from './DeletionDialog';

/** It needs no sync, so it also serves an account that has no active membership. */
export function DeleteAccountRow() {
  const { t } = useTranslation();
  const api = useApi();
  const session = useSession();
  const toast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteAccount() {
    const { sync } = session.store.getState();
    await api.callFunction('deleteAccount');
    // A running sync signs out by itself when the member document disappears.
    if (!sync) {
      await session.signOut();
    }
    toast.showSuccess(t('deleteAccount.done'));
  }

  return (
    <>
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t('deleteAccount.action')}
        titleColor="error"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeletionDialog
          title={t('deleteAccount.title')}
          message={t('deleteAccount.message')}
          onDelete={deleteAccount}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
