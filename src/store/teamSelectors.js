import { isAdmin } from '@nextword/domain/access';
import { isArchived } from '@nextword/domain/patientStates';
import { sortByName } from '@nextword/domain/text';
import groupBy from 'lodash/groupBy';
import { createSelector } from 'reselect';
import { selectLocationsById } from './locationSelectors';
import { selectLocationPatients } from './patientSelectors';
import { selectActiveMembers, selectMembersById } from './practiceSelectors';
import { selectLocationTherapists } from './therapistSelectors';

export const selectMembersByStatus = createSelector(
  [selectMembersById],
  members => groupBy(sortByName([...members.values()]), 'status'),
);

/** Returns every location of the practice by name, whether or not the member has access to it. */
export const selectPracticeLocations = createSelector(
  [selectLocationsById],
  locations => sortByName([...locations.values()]),
);

function filterGrantedLocations(locations, member) {
  return locations.filter(
    ({ id, archived }) => !archived && member.locationIds.includes(id),
  );
}

/** (state, member): a staff member's locations that are not archived. */
export const selectGrantedLocations = createSelector(
  [selectPracticeLocations, (state, member) => member],
  filterGrantedLocations,
);

/** (state, locationId): the active staff who have no other location. */
export const selectStaffLimitedToLocation = createSelector(
  [
    selectActiveMembers,
    selectPracticeLocations,
    (state, locationId) => locationId,
  ],
  (members, locations, locationId) =>
    members.filter(member => {
      const grantedLocations = filterGrantedLocations(locations, member);
      return (
        !isAdmin(member) &&
        grantedLocations.length === 1 &&
        grantedLocations[0].id === locationId
      );
    }),
);

/** (state, locationId): counts the patients who are not archived and the active therapists. */
export const selectLocationCounts = createSelector(
  [selectLocationPatients, selectLocationTherapists],
  (patients, therapists) => ({
    patientCount: patients.filter(patient => !isArchived(patient)).length,
    therapistCount: therapists.filter(therapist => therapist.active).length,
  }),
);
