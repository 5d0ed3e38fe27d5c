import { hasLocationAccess } from '@nextword/domain/access';
import { isLocationDownloaded } from '../sync/syncLocation';
import { ALL_LOCATIONS } from './locationSelectors';
import { selectMember } from './practiceSelectors';

export const selectIsOffline = state => state.connectionStatus === 'offline';
export const selectUnsentCount = state => state.tables.mutations.size;
export const selectReviewCount = state => state.tables.reviewItems.size;

const SYNC_PROBLEMS = { network: 'offline', storage_failed: 'storage' };

/** Returns why the sync is not running: 'offline', 'storage' or 'server'. Otherwise null. */
export function selectSyncProblem(state) {
  return selectIsOffline(state)
    ? (SYNC_PROBLEMS[state.connectionErrorCode] ?? 'server')
    : null;
}

/** Returns whether signing out would discard an edit. */
export function selectHasUnsentData(state) {
  return selectUnsentCount(state) + selectReviewCount(state) > 0;
}

/** Returns whether the first sync has finished. Until then, counts and empty lists are untrue. */
export function selectIsLocationLoaded(state, locationId) {
  const locationIds =
    locationId === ALL_LOCATIONS
      ? [...state.tables.locations.keys()]
      : [locationId];
  return locationIds
    .filter(id => hasLocationAccess(selectMember(state), id))
    .every(id => isLocationDownloaded(state.tables, id));
}
