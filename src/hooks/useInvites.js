import { useEffect } from 'react';
import { useFunctionResult } from './useFunctionResult';
import { useSession } from './useSession';
import { useToast } from './useToast';

/**
 * Returns `{ invites, error, isLoading, reload }` for a user without a practice. `invites` is null
 * until it is known. If the server reports an active membership, the session enters that practice.
 */
export function useInvites() {
  const session = useSession();
  const toast = useToast();
  const { result, ...request } = useFunctionResult('listInvites');

  useEffect(() => {
    if (result?.hasActiveMembership) {
      session.signInWith('renewToken').catch(toast.showError);
    }
  }, [result, session, toast]);

  const invites = result && !result.hasActiveMembership ? result.invites : null;
  return { invites, ...request };
}
