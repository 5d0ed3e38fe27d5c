import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useSelector } from '../../hooks/useSync';
import { selectMember } from '../../store/practiceSelectors';
import {
  selectReviewCount,
  selectUnsentCount,
} from '../../store/syncSelectors';
import { Banner, Button, ConfirmDialog, Text } from '../ui';

export function SignOutButton() {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useSelector(selectMember);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const unsentCount = useSelector(selectUnsentCount);
  const reviewCount = useSelector(selectReviewCount);
  const warnings = [
    unsentCount > 0 && t('signOut.unsent', { count: unsentCount }),
    reviewCount > 0 && t('signOut.review', { count: reviewCount }),
  ].filter(Boolean);

  return (
    <>
      <Button
        icon="logout"
        variant="destructiveTonal"
        label={t('common.signOut')}
        onPress={() => setIsDialogOpen(true)}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('signOut.signedInAs', { email })}
      </Text>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t(
            warnings.length > 0 ? 'signOut.confirmDiscard' : 'signOut.confirm',
          )}
          destructive={warnings.length > 0}
          onConfirm={session.signOut}
          onClose={() => setIsDialogOpen(false)}
        >
          {warnings.map(warning => (
            <Banner key={warning} message={warning} />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
