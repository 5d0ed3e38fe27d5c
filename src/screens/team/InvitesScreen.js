import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyIndicator } from '../../components/app/BusyIndicator';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { NoPracticeLayout } from '../../components/team/NoPracticeLayout';
import { useInviteLink } from '../../hooks/useInviteLink';
import { useInvites } from '../../hooks/useInvites';

/**
 * The first screen of a user without a practice. With no invite and no link, it redirects to
 * CreatePractice, unless the route parameter `isRequested` is true.
 */
export function InvitesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const link = useInviteLink();
  const inviteRequest = useInvites();
  const { invites, error, isLoading } = inviteRequest;
  const isEmpty = invites?.length === 0;
  const shouldRedirect =
    isFocused && isEmpty && !link && !route.params?.isRequested;

  useEffect(() => {
    if (shouldRedirect) {
      navigation.replace('CreatePractice');
    }
  }, [navigation, shouldRedirect]);

  if (shouldRedirect || (isLoading && !invites && !error)) {
    return <BusyIndicator />;
  }
  return (
    <NoPracticeLayout inviteRequest={inviteRequest}>
      <AuthHeading
        title={t(isEmpty ? 'invites.emptyTitle' : 'invites.title')}
        message={t(isEmpty ? 'invites.emptyMessage' : 'invites.message')}
      />
    </NoPracticeLayout>
  );
}
