import { addDays, DAY_MS, getCalendarDate } from '@nextword/domain/dates';
import pick from 'lodash/pick.js';
import {
  buildContact,
  buildPatient,
  buildPrescription,
} from '../seed/documentBuilders.js';
import { signInToDemoPractice } from './signInToDemoPractice.js';

const LAST_NAME = 'von Hohenberg-Lichtenfels';

function addPatientWithRecords(documents) {
  const now = Date.now();
  const today = getCalendarDate(now, documents.practices[0].timeZone);
  const [admin, staff] = documents.members;
  const [therapist] = documents.therapists;
  const locationFields = pick(therapist, ['practiceId', 'locationId']);
  const patient = buildPatient({
    ...locationFields,
    firstName: 'Karl-Friedrich',
    lastName: LAST_NAME,
    state: 'place_found',
    therapistId: therapist.id,
  });
  const parentFields = { ...locationFields, patientId: patient.id };

  const addPrescription = (remainingDays, closedReason = null) =>
    documents.prescriptions.push(
      buildPrescription({
        ...parentFields,
        issueDate: addDays(today, remainingDays - 28),
        validUntil: addDays(today, remainingDays),
        closedReason,
      }),
    );
  const addContact = (ageInDays, fields) =>
    documents.contacts.push(
      buildContact({
        ...parentFields,
        memberId: admin.id,
        at: now - ageInDays * DAY_MS,
        ...fields,
      }),
    );

  documents.patients.push(patient);
  addPrescription(2);
  addPrescription(-20);
  addPrescription(-70, 'replaced');
  addContact(2, { outcome: 'left_message', reminderAt: now - DAY_MS });
  addContact(11, { memberId: staff.id, note: 'His aunt can drive him' });
  addContact(12, { outcome: 'not_reached' });
  addContact(30, { outcome: 'declined', channel: 'email' });
}

/** Signs in and opens a placed patient with a long name, prescriptions and contacts. */
export async function openPatientWithRecords(preview) {
  const { t, press, fill } = preview;
  await signInToDemoPractice(preview, { editDocuments: addPatientWithRecords });
  await press(t('titles.waitingList'), 'tab');
  await press(t('states.all'), 'tab');
  await fill(t('common.search'), LAST_NAME);
  await press(new RegExp(LAST_NAME));
}
