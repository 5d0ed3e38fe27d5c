import { redactError } from '@nextword/domain/redactError';
import pick from 'lodash/pick';
import { createStore } from 'zustand/vanilla';
import { selectSyncProblem } from '../store/syncSelectors';
import { createTaskQueue } from '../sync/createTaskQueue';
import { openLocalData } from '../sync/openLocalData';
import { startSync } from '../sync/startSync';
import { deleteMemberDatabase, openMemberDatabase } from './memberDatabase';
import { restoreRecords, retainRecords } from './retainedRecords';
import { readSecureRecord, writeSecureRecord } from './secureRecords';
import { sendReadLogs } from './sendReadLogs';

const ACCOUNT_RECORD_KEY = 'account';

// The tables that wait for the member's next sign-in, by the reason for which their access ended.
const RETAINED_TABLE_NAMES = {
  unauthenticated: ['mutations', 'reviewItems', 'notices', 'readLogs'],
  member_disabled: ['readLogs'],
  member_removed: [],
};

function logCleanupError(error) {
  console.warn('Deleting alerts or temporary files failed', redactError(error));
}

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
  // Overlapping transitions, such as a double tap on Retry, would open the database twice.
  const enqueueTransition = createTaskQueue();

  async function startMemberSync(memberId) {
    const database = await openMemberDatabase(device, memberId);
    try {
      const localData = await openLocalData(database);
      await restoreRecords(secureStorage, memberId, localData);
      return startSync({
        api,
        device,
        localData,
        memberId,
        onAccessEnded: endAccess,
      });
    } catch (error) {
      await database.close();
      throw error;
    }
  }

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
    return { status: 'active', email, sync: await startMemberSync(memberId) };
  }

  /** Returns the final state of the sync's store, if a sync was running. */
  async function stopSync() {
    const { sync } = store.getState();
    if (!sync) {
      return null;
    }
    store.setState({ status: 'starting', sync: null });
    await sync.stop();
    return sync.store.getState();
  }

  /** Stops the sync, runs `changeStoredData(syncState)`, and opens the account that is then stored. */
  function restart(changeStoredData) {
    return enqueueTransition(async () => {
      try {
        const syncState = await stopSync();
        await changeStoredData?.(syncState);
        const account = await readSecureRecord(
          secureStorage,
          ACCOUNT_RECORD_KEY,
        );
        store.setState({ sync: null, ...(await openAccount(account)) });
      } catch (error) {
        console.warn('Opening the session failed', redactError(error));
        store.setState({ status: 'failed', sync: null });
      }
    });
  }

  function storeAccount({ email, memberId, memberStatus }) {
    return writeSecureRecord(secureStorage, ACCOUNT_RECORD_KEY, {
      email,
      memberId,
      memberStatus,
    });
  }

  /** Never rejects, because a failure here must not leave the member signed in. */
  function deleteAlertsAndFiles() {
    return Promise.all([
      device.notifications.cancelAll().catch(logCleanupError),
      device.files.deleteTemporaryFiles().catch(logCleanupError),
    ]);
  }

  async function removeAccount() {
    await deleteAlertsAndFiles();
    await secureStorage.removeItem(ACCOUNT_RECORD_KEY);
    await api.signOut();
  }

  function endAccess(reason) {
    return restart(async syncState => {
      if (!syncState) {
        return;
      }
      const { memberId, tables } = syncState;
      await retainRecords(
        secureStorage,
        memberId,
        pick(tables, RETAINED_TABLE_NAMES[reason]),
      );
      await deleteMemberDatabase(device);
      if (reason === 'member_disabled') {
        const { email } = store.getState();
        await deleteAlertsAndFiles();
        await storeAccount({ email, memberId: null, memberStatus: 'disabled' });
      } else {
        store.setState({ signOutReason: reason });
        await removeAccount();
      }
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
    return restart(async syncState => {
      if (syncState) {
        const readLogs =
          selectSyncProblem(syncState) === 'offline'
            ? syncState.tables.readLogs
            : await sendReadLogs(api, syncState.tables.readLogs);
        await retainRecords(secureStorage, syncState.memberId, { readLogs });
      }
      await deleteMemberDatabase(device);
      await removeAccount();
    });
  }

  function startSession() {
    // An export is left behind if the app was terminated before its deletion timer fired.
    device.files.deleteTemporaryFiles().catch(logCleanupError);
    return restart();
  }

  return {
    store,
    start: startSession,
    stop: () => enqueueTransition(stopSync),
    signInWith,
    signOut,
  };
}
