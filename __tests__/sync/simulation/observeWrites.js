function recordCommit(ledger, { mutationId, wasApplied, replacedMutationId }) {
  const { edits, appliedIds, violations } = ledger;
  if (wasApplied) {
    violations.push(`Mutation ${mutationId} was applied twice`);
  }
  const { memberId, seenMutationId } = edits.get(mutationId);
  const isUnseenWrite =
    replacedMutationId &&
    replacedMutationId !== seenMutationId &&
    edits.get(replacedMutationId)?.memberId !== memberId;
  if (isUnseenWrite) {
    violations.push(
      `Mutation ${mutationId} overwrote ${replacedMutationId}, which its author had not seen`,
    );
  }
  appliedIds.add(mutationId);
}

/** Wraps an API so that each write that the server acknowledges is checked and entered in `ledger`. */
export function observeWrites(api, ledger) {
  async function runTransaction(callback) {
    let write;
    const result = await api.runTransaction(transaction => {
      const readDocuments = new Map();
      write = null;

      const observeWrite = sendWrite => (collectionName, id, fields) => {
        write = {
          mutationId: fields.lastMutationId,
          wasApplied: ledger.appliedIds.has(fields.lastMutationId),
          replacedMutationId: readDocuments.get(id)?.lastMutationId,
        };
        sendWrite(collectionName, id, fields);
      };

      return callback({
        async get(collectionName, id) {
          readDocuments.set(id, await transaction.get(collectionName, id));
          return readDocuments.get(id);
        },
        create: observeWrite(transaction.create),
        update: observeWrite(transaction.update),
      });
    });
    if (write) {
      recordCommit(ledger, write);
    }
    return result;
  }

  async function callFunction(functionName, input, options) {
    const result = await api.callFunction(functionName, input, options);
    if (functionName === 'movePatient' && result.status === 'committed') {
      ledger.appliedIds.add(input.mutationId);
    }
    return result;
  }

  return { ...api, runTransaction, callFunction };
}
