import { AppError } from '../utils/AppError';
import { upsertDocuments } from './cache';
import {
  dropOrphanedEdit,
  findOrphanReason,
  requireUndeletedChild,
} from './orphanedEdits';
import { predictRejection } from './predictRejection';
import { sendMutation } from './sendMutation';
import { confirmAccess } from './verifyAccess';

const RETRYABLE_ERROR_CODES = ['network', 'server_busy', 'unauthenticated'];

/** Returns null if the document has left the member's locations since the commit. */
async function readBackDocument(api, { collectionName, documentId }) {
  try {
    return await api.getDocument(collectionName, documentId);
  } catch (error) {
    if (error.code === 'permission_denied') {
      return null;
    }
    throw error;
  }
}

async function describeRejection(connection, mutation, error) {
  const { localData, member } = connection;
  const orphanReason = await findOrphanReason(connection, mutation);
  // A denial says nothing about the mutation if the token's claims were out of date.
  await confirmAccess(connection);

  let code = orphanReason ? 'not_found' : error.code;
  if (code === 'permission_denied') {
    // Security rules give no reason for a denial.
    const { tables } = localData.store.getState();
    code = predictRejection(mutation, tables, member) ?? code;
  }
  return {
    status: 'rejected',
    orphanReason,
    error: new AppError(code, error.message, { cause: error }),
  };
}

async function requestResult(connection, mutation) {
  const { api, member } = connection;
  let status;
  try {
    await requireUndeletedChild(connection, mutation);
    status = await sendMutation(api, member, mutation);
  } catch (error) {
    if (RETRYABLE_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    return describeRejection(connection, mutation, error);
  }
  return { status, document: await readBackDocument(api, mutation) };
}

function storeResult(
  draft,
  mutation,
  { status, document, orphanReason, error },
  { isFormOpen },
) {
  // It was discarded or queued again in the meantime, with the create that it depends on.
  if (!draft.tables.mutations.has(mutation.id)) {
    return;
  }
  draft.remove('mutations', mutation.id);
  if (document) {
    upsertDocuments(draft, mutation.collectionName, [document]);
  }
  if (status === 'conflict') {
    draft.put('reviewItems', { ...mutation, reason: 'conflict' });
  }
  // An open form shows the rejection itself and still holds the user's input.
  if (status === 'rejected' && !isFormOpen) {
    if (orphanReason) {
      dropOrphanedEdit(draft, mutation, orphanReason);
    } else {
      draft.put('reviewItems', { ...mutation, reason: error.code });
    }
  }
}

/** Sends a mutation and dequeues it. If this throws, the mutation stays queued. */
export async function replayMutation(connection, mutation) {
  const { localData, resultWaiters, signal } = connection;
  const result = await requestResult(connection, mutation);
  if (signal.aborted) {
    return;
  }
  const notifyForm = resultWaiters.takeWaiter(mutation.id);
  try {
    await localData.update(draft =>
      storeResult(draft, mutation, result, { isFormOpen: Boolean(notifyForm) }),
    );
  } catch (error) {
    notifyForm?.({ status: 'queued' });
    throw error;
  }
  notifyForm?.(result);
}
