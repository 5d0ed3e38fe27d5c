import { memoizeByObject } from '@nextword/domain/memoize';
import {
  buildEvent,
  getNotificationId,
  isRecipient,
} from '@nextword/domain/notificationEvents';
import { createSelector } from 'reselect';
import {
  selectPatientsById,
  selectPrescriptionsById,
} from '../store/documentSelectors';
import { KEEP_EQUAL_LIST } from '../store/keepEqualList';
import { selectCalendar, selectMember } from '../store/practiceSelectors';
import { selectContactsWithOpenReminder } from '../store/reminderSelectors';

/** The selector returns `{ id, event }` for each of the member's events of one `kind`. */
function createEntrySelector(kind, selectSources) {
  const selectEntryBuilder = createSelector(
    [selectCalendar, selectMember],
    (calendar, member) =>
      memoizeByObject(source => {
        const event = buildEvent(kind, source, calendar);
        return event && { id: getNotificationId(event, member), event };
      }),
  );
  const selectAllEntries = createSelector(
    [selectSources, selectEntryBuilder],
    (sources, buildEntry) =>
      [...sources.values()].map(buildEntry).filter(Boolean),
  );
  return createSelector(
    [selectAllEntries, selectMember, selectPatientsById],
    (entries, member, patients) =>
      entries.filter(({ event }) =>
        isRecipient(member, event, patients.get(event.patientId)),
      ),
    // Most edits of a patient change no event, and then the alerts are not planned again.
    KEEP_EQUAL_LIST,
  );
}

/** Returns the past and future events that concern the member, by notification id. */
export const selectEventsById = createSelector(
  [
    createEntrySelector('reminderDue', selectContactsWithOpenReminder),
    createEntrySelector('prescriptionExpiring', selectPrescriptionsById),
    createEntrySelector('urgentPatientAdded', selectPatientsById),
  ],
  (...entryLists) => {
    const events = new Map();
    entryLists.forEach(entries =>
      entries.forEach(({ id, event }) => events.set(id, event)),
    );
    return events;
  },
);
