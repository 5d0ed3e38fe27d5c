import {
  buildEvent,
  getNotificationId,
  isRecipient,
} from '@nextword/domain/notificationEvents';
import { createSelector } from 'reselect';
import {
  selectContactsById,
  selectPatientsById,
  selectPrescriptionsById,
} from '../store/documentSelectors';
import { selectCalendar, selectMember } from '../store/practiceSelectors';

function createEventSelector(kind, selectSourcesById) {
  return createSelector(
    [selectSourcesById, selectCalendar],
    (sources, calendar) =>
      [...sources.values()]
        .map(source => buildEvent(kind, source, calendar))
        .filter(Boolean),
  );
}

/** Returns the past and future events that concern the member, by notification id. */
export const selectEventsById = createSelector(
  [
    selectMember,
    selectPatientsById,
    createEventSelector('reminderDue', selectContactsById),
    createEventSelector('prescriptionExpiring', selectPrescriptionsById),
    createEventSelector('urgentPatientAdded', selectPatientsById),
  ],
  (member, patients, ...eventLists) =>
    new Map(
      eventLists
        .flat()
        .filter(event =>
          isRecipient(member, event, patients.get(event.patientId)),
        )
        .map(event => [getNotificationId(event, member), event]),
    ),
);
