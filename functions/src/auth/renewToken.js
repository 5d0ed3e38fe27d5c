import { requireAccount } from './accounts.js';
import { issueCredentials } from './credentials.js';

/** Issues a token whose claims match the caller's live member document. */
export async function handleRenewToken(context) {
  return issueCredentials(context, await requireAccount(context));
}
