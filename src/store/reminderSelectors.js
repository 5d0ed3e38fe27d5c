// Reminders span all of the member's locations, so that the location switcher hides none.
import {
  filterTeamReminders,
  filterVisibleReminders,
  hasOpenReminder,
  isReminderDue,
  listOpenReminders,
} from '@nextword/domain/reminders';
import { createSelector } from 'reselect';
import {
  selectContactsById,
  selectContactsByPatientId,
  selectPatientContacts,
  selectPatientsById,
} from './documentSelectors';
import { selectCalendar } from './practiceSelectors';

const selectMemberId = state => state.memberId;

export const selectContactsWithOpenReminder = createSelector(
  [selectContactsById],
  contactsById => [...contactsById.values()].filter(hasOpenReminder),
);

const selectOpenReminders = createSelector(
  [selectContactsWithOpenReminder, selectPatientsById],
  listOpenReminders,
);

const selectOwnContactsWithOpenReminder = createSelector(
  [selectContactsWithOpenReminder, selectMemberId],
  (contacts, memberId) =>
    contacts.filter(contact => contact.memberId === memberId),
);

export const selectOwnReminders = createSelector(
  [selectOwnContactsWithOpenReminder, selectPatientsById],
  listOpenReminders,
);

export const selectOwnDueReminders = createSelector(
  [selectOwnReminders, selectCalendar],
  (reminders, calendar) =>
    reminders.filter(({ contact }) =>
      isReminderDue(contact.reminderAt, calendar),
    ),
);

export function selectDueReminderCount(state) {
  return selectOwnDueReminders(state).length;
}

export const selectTeamReminders = createSelector(
  [
    selectOpenReminders,
    selectMemberId,
    selectContactsByPatientId,
    selectCalendar,
  ],
  (reminders, memberId, contactsByPatientId, calendar) =>
    filterTeamReminders(reminders, { memberId, contactsByPatientId, calendar }),
);

export function selectHasVisibleReminder(state, patient, contact) {
  return filterVisibleReminders(
    patient,
    selectPatientContacts(state, patient.id),
    {
      memberId: selectMemberId(state),
      calendar: selectCalendar(state),
    },
  ).some(({ id }) => id === contact.id);
}
