import { useTranslation } from 'react-i18next';
import { useFunctionResult } from '../../hooks/useFunctionResult';
import { Banner } from '../ui';

/** `hiddenStatuses` lists the invite statuses that the screen already shows in another way. */
export function InviteStatusBanner({ link, hiddenStatuses = [] }) {
  const { t } = useTranslation();
  const {
    result: invite,
    isLoading,
    reload,
  } = useFunctionResult('getInvite', link);

  if (!invite) {
    return (
      <Banner
        tone="neutral"
        icon="email-search-outline"
        message={t(
          isLoading ? 'inviteLink.checking' : 'inviteLink.checkFailed',
        )}
        action={!isLoading && { label: t('common.retry'), onPress: reload }}
      />
    );
  }
  const { status, practiceName } = invite;
  if (hiddenStatuses.includes(status)) {
    return null;
  }
  if (status === 'valid' || status === 'accepted') {
    return (
      <Banner
        tone="primary"
        icon="email-open-outline"
        message={t(`inviteLink.${status}`, { practiceName })}
      />
    );
  }
  return <Banner message={t(`errors.invite_${status}`)} />;
}
