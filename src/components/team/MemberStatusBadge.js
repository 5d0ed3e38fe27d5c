import { getInviteExpiry, isInviteExpired } from '@nextword/domain/invites';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSelector } from '../../hooks/useSync';
import { Badge } from '../ui';

export function MemberStatusBadge({ member }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useDateFormatter();
  const isExpired = useSelector(state => isInviteExpired(member, state.now));

  if (member.status === 'active') {
    return null;
  }
  if (member.status === 'disabled') {
    return (
      <Badge tone="error" icon="lock-outline" label={t('staff.noAccess')} />
    );
  }
  if (isExpired) {
    return (
      <Badge
        tone="error"
        icon="clock-alert-outline"
        label={t('staff.inviteExpired')}
      />
    );
  }
  const date = formatTimestampDate(getInviteExpiry(member));
  return (
    <Badge
      tone="warning"
      icon="clock-outline"
      label={t('staff.inviteExpires', { date })}
    />
  );
}
