import { hasLocationAccess } from '@nextword/domain/access';
import { AppError } from '../utils/AppError';
import { replaceDocuments } from './cache';
import { startListener } from './startListener';
import { syncLocation } from './syncLocation';
import { requireUnchangedAccess } from './verifyAccess';

/** This listener is never denied, so it also reports lost access and a lost connection. */
function watchOwnMember(connection) {
  const { api, member, fail } = connection;
  const onDisconnect = () =>
    fail(new AppError('network', 'The member listener was disconnected'));
  return startListener(
    connection,
    callbacks =>
      api.listenToDocument('members', member.id, {
        ...callbacks,
        onDisconnect,
      }),
    (draft, liveMember) => requireUnchangedAccess(member, liveMember),
  );
}

function syncPracticeDocument(connection) {
  const { api, member } = connection;
  return startListener(
    connection,
    callbacks =>
      api.listenToDocument('practices', member.practiceId, callbacks),
    (draft, practice) =>
      practice && replaceDocuments(draft, 'practices', [practice]),
  );
}

function syncWholeCollection(connection, collectionName, onDocuments) {
  const { api, member } = connection;
  const querySpec = {
    collectionName,
    filters: [['practiceId', '==', member.practiceId]],
  };
  return startListener(
    connection,
    callbacks => api.listenToQuery(querySpec, callbacks),
    (draft, documents) => {
      replaceDocuments(draft, collectionName, documents);
      onDocuments?.(documents);
    },
  );
}

/** Opens every listener, and resolves when the cache has caught up with the server. */
export async function syncPractice(connection) {
  // This comes before the listeners, because a new token restarts their stream.
  const serverTime = await connection.api.fetchServerTime();
  const locationSyncs = new Map();

  function syncNewLocations(locations) {
    for (const { id } of locations) {
      if (hasLocationAccess(connection.member, id) && !locationSyncs.has(id)) {
        locationSyncs.set(
          id,
          syncLocation(connection, id, serverTime).catch(connection.fail),
        );
      }
    }
  }

  await Promise.all([
    watchOwnMember(connection),
    syncPracticeDocument(connection),
    syncWholeCollection(connection, 'members'),
    syncWholeCollection(connection, 'locations', syncNewLocations),
  ]);
  await Promise.all(locationSyncs.values());
}
