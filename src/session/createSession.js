import { createStore } from 'zustand/vanilla';
import { selectHasUnsentData, selectIsOffline } from '../store/syncSelectors';
import { startSync } from '../sync/startSync';
import {
  clearMemberCache,
  deleteMemberDatabase,
  openMemberDatabase,
} from './memberDatabase';
import { readSecureRecord, writeSecureRecord } from './secureRecords';

const ACCOUNT_RECORD_KEY = 'account';

/**
 * Decides who is signed in and runs their sync. The store's `status` is 'starting', 'failed',
 * 'signedOut', 'noPractice', 'disabled' or 'active'. Only 'active' has a `sync`.
 */
export function createSession({ api, device }) {
  const { secureStorage } = device;
  const store = createStore(() => ({
    status: 'starting',
    email: null,
    sync: null,
    signOutReason: null,
  }));

  async function openAccount(account) {
    if (!account) {
      return { status: 'signedOut', email: null };
    }
    const { email, memberId, memberStatus } = account;
    if (!memberId) {
      return {
        status: memberStatus === 'disabled' ? 'disabled' : 'noPractice',
        email,
      };
    }
    const database = await openMemberDatabase(device, memberId);
    const sync = await startSync({
      api,
      device,
      database,
      memberId,
      onAccessEnded: endAccess,
    });
    return { status: 'active', email, sync };
  }

  /** Stops the sync, runs `changeStoredData`, and opens the account that is stored afterwards. */
  async function restart(changeStoredData) {
    try {
      await stop();
      await changeStoredData?.();
      const account = await readSecureRecord(secureStorage, ACCOUNT_RECORD_KEY);
      store.setState({ sync: null, ...(await openAccount(account)) });
    } catch (error) {
      console.warn('Opening the session failed', error);
      store.setState({ status: 'failed', sync: null });
    }
  }

  async function stop() {
    const { sync } = store.getState();
    if (sync) {
      store.setState({ status: 'starting', sync: null });
      await sync.stop();
    }
  }

  function storeAccount({ email, memberId, memberStatus }) {
    return writeSecureRecord(secureStorage, ACCOUNT_RECORD_KEY, {
      email,
      memberId,
      memberStatus,
    });
  }

  async function deleteAlertsAndFiles() {
    await device.notifications.cancelAll();
    await device.files.deleteTemporaryFiles();
  }

  async function removeAccount() {
    await deleteAlertsAndFiles();
    await secureStorage.removeItem(ACCOUNT_RECORD_KEY);
    await api.signOut();
  }

  async function endAccess(reason) {
    const { email, sync } = store.getState();
    if (reason === 'member_disabled') {
      return restart(async () => {
        await deleteMemberDatabase(device);
        await deleteAlertsAndFiles();
        await storeAccount({ email, memberId: null, memberStatus: 'disabled' });
      });
    }
    store.setState({ signOutReason: reason });
    // A lost Firebase session does not end the membership, so unsent edits wait for the member.
    const state = sync.store.getState();
    const shouldKeepEdits =
      reason === 'unauthenticated' && selectHasUnsentData(state);
    return restart(async () => {
      await (shouldKeepEdits
        ? clearMemberCache(device, state.memberId)
        : deleteMemberDatabase(device));
      await removeAccount();
    });
  }

  /** Calls a function that returns credentials, such as verifyCode, and continues with them. */
  async function signInWith(functionName, input) {
    const credentials = await api.callFunction(functionName, input);
    await api.signIn(credentials.token);
    store.setState({ signOutReason: null });
    await restart(() => storeAccount(credentials));
  }

  function signOut() {
    const state = store.getState().sync?.store.getState();
    return restart(async () => {
      if (state && !selectIsOffline(state)) {
        // Signing out must not depend on the server. The next sign-in replaces a leftover token.
        await Promise.allSettled([
          api.updateDocument('members', state.memberId, { pushToken: null }),
        ]);
      }
      await deleteMemberDatabase(device);
      await removeAccount();
    });
  }

  return { store, start: () => restart(), stop, signInWith, signOut };
}
