import { parseInviteUrl } from '@nextword/domain/invites';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteLinkContext } from '../../hooks/useInviteLink';
import { useApi, useDevice } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';

const STATUSES_WITH_INVITE_LIST = ['noPractice', 'disabled'];

/** Holds the invite link of a cold or a warm start until the user is in a practice. */
export function InviteLinkProvider({ children }) {
  const { t } = useTranslation();
  const api = useApi();
  const { links } = useDevice();
  const toast = useToast();
  const sessionStatus = useSessionState(state => state.status);
  const [link, setLink] = useState(null);
  const displayedLinkRef = useRef(null);

  useEffect(() => {
    function handleUrl(url) {
      const parsedLink = url && parseInviteUrl(url);
      if (parsedLink) {
        setLink(parsedLink);
      }
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  useEffect(() => {
    async function showLinkWarning() {
      const { status, practiceName } = await api.callFunction(
        'getInvite',
        link,
      );
      if (status === 'valid') {
        toast.showWarning(t('inviteLink.inOtherPractice', { practiceName }));
      } else if (status !== 'accepted') {
        toast.showWarning(t(`errors.invite_${status}`));
      }
    }

    if (STATUSES_WITH_INVITE_LIST.includes(sessionStatus)) {
      displayedLinkRef.current = link;
    }
    if (link && sessionStatus === 'active') {
      setLink(null);
      // An active member has no invite list, so a toast says why the link has no effect.
      if (link !== displayedLinkRef.current) {
        showLinkWarning().catch(toast.showError);
      }
    }
  }, [api, link, sessionStatus, t, toast]);

  return <InviteLinkContext value={link}>{children}</InviteLinkContext>;
}
