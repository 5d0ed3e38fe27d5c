import { useTranslation } from 'react-i18next';
import { NoPracticeLayout } from '../../components/team/NoPracticeLayout';
import { StatusMessage } from '../../components/ui';
import { useInvites } from '../../hooks/useInvites';

export function DisabledMemberScreen() {
  const { t } = useTranslation();
  const inviteRequest = useInvites();
  return (
    <NoPracticeLayout inviteRequest={inviteRequest}>
      <StatusMessage
        icon="account-lock-outline"
        tone="warning"
        title={t('disabledMember.title')}
        message={t('disabledMember.message')}
      />
    </NoPracticeLayout>
  );
}
