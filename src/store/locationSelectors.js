import { hasLocationAccess, isAdmin } from '@nextword/domain/access';
import { sortByName } from '@nextword/domain/text';
import { createSelector } from 'reselect';
import { selectMember, selectPreference } from './practiceSelectors';

/** Accepted by every selector that takes a locationId. */
export const ALL_LOCATIONS = 'all';

export const selectLocationsById = state => state.tables.locations;

/** Returns the member's locations that are not archived. */
export const selectActiveLocations = createSelector(
  [selectLocationsById, selectMember],
  (locations, member) =>
    sortByName(
      [...locations.values()].filter(
        ({ id, archived }) => !archived && hasLocationAccess(member, id),
      ),
    ),
);

/** Returns the choice of the location switcher. It is null for a member with no active location. */
export const selectCurrentLocationId = createSelector(
  [
    state => selectPreference(state, 'locationId'),
    selectActiveLocations,
    selectMember,
  ],
  (storedId, locations, member) => {
    if (storedId === ALL_LOCATIONS && isAdmin(member) && locations.length > 1) {
      return ALL_LOCATIONS;
    }
    const location =
      locations.find(({ id }) => id === storedId) ?? locations[0];
    return location?.id ?? null;
  },
);

/** Returns the location that a new record starts with, or null if the user must choose one. */
export function selectDefaultLocationId(state) {
  const locationId = selectCurrentLocationId(state);
  return locationId === ALL_LOCATIONS ? null : locationId;
}

export function selectLocationName(state, locationId) {
  return selectLocationsById(state).get(locationId)?.name;
}
