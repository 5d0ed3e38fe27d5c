import { useInviteLink } from '../../hooks/useInviteLink';
import { InviteStatusBanner } from './InviteStatusBanner';

/** Describes the invite link that opened the app, if any. Takes the props of InviteStatusBanner. */
export function InviteNotice(props) {
  const link = useInviteLink();
  return (
    link && <InviteStatusBanner key={link.inviteId} link={link} {...props} />
  );
}
