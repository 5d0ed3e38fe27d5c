import { useEffect } from 'react';
import { useFunctionResult } from './useFunctionResult';
import { useInviteLink } from './useInviteLink';
import { useSession } from './useSession';
import { useToast } from './useToast';

/**
 * Returns `{ invites, error, isLoading, reload }` for a user without a practice. `invites` is null
 * until it is known. If the server reports an active membership, the session enters that practice.
 */
export function useInvites() {
  const session = useSession();
  const toast = useToast();
  const link = useInviteLink();
  const { result, error, isLoading, reload } = useFunctionResult('listInvites');

  useEffect(() => {
    if (link) {
      reload();
    }
  }, [link, reload]);

  useEffect(() => {
    if (result?.hasActiveMembership) {
      session.signInWith('renewToken').catch(toast.showError);
    }
  }, [result, session, toast]);

  const invites = result && !result.hasActiveMembership ? result.invites : null;
  return { invites, error, isLoading, reload };
}
