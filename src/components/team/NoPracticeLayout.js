import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatError } from '../../utils/errorText';
import { CenteredLayout } from '../layout';
import { Banner, Button, Column } from '../ui';
import { AccountFooter } from './AccountFooter';
import { InviteCard } from './InviteCard';
import { InviteNotice } from './InviteNotice';

const LISTED_STATUSES = ['valid', 'expired'];

/** Shows the invites and the Create practice button below `children`. `inviteRequest` comes from useInvites. */
export function NoPracticeLayout({ inviteRequest, children }) {
  const { invites, error, isLoading, reload } = inviteRequest;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CenteredLayout footer={<AccountFooter />}>
      {children}
      <Column gap="md">
        <InviteNotice hiddenStatuses={LISTED_STATUSES} />
        {error && <Banner tone="error" message={formatError(t, error)} />}
        {invites?.map(invite => (
          <InviteCard
            key={invite.practiceId}
            invite={invite}
            onRejected={reload}
          />
        ))}
        <Button
          variant="tonal"
          icon="refresh"
          label={t('invites.checkAgain')}
          loading={isLoading}
          onPress={reload}
        />
        <Button
          variant="neutral"
          icon="plus"
          label={t('invites.createPractice')}
          onPress={() =>
            navigation.navigate('CreatePractice', undefined, { pop: true })
          }
        />
      </Column>
    </CenteredLayout>
  );
}
