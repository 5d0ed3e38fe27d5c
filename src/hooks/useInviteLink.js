import { createContext, useContext } from 'react';

export const InviteLinkContext = createContext(null);

/** Returns `{ practiceId, inviteId }` of the invite link that opened the app, or null. */
export function useInviteLink() {
  return useContext(InviteLinkContext);
}
