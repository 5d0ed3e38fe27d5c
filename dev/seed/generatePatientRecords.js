import {
  addDays,
  DAY_MS,
  getCalendarDate,
  getStartOfDay,
  HOUR_MS,
} from '@nextword/domain/dates';
import pick from 'lodash/pick.js';
import { buildContact, buildPrescription } from './documentBuilders.js';
import { VOCABULARY } from './vocabulary.js';

const OUTCOMES = [
  'reached',
  'reached',
  'reached',
  'left_message',
  'left_message',
  'not_reached',
  'declined',
];

function buildParentFields(patient) {
  return {
    patientId: patient.id,
    ...pick(patient, ['practiceId', 'locationId', 'updatedAt', 'updatedBy']),
  };
}

export function generatePrescription({ random, now, practice }, patient) {
  const isStarted = patient.treatmentStartAt !== null;
  const ageInDays = random.nextBoolean(0.65)
    ? random.nextInteger(0, 13)
    : random.nextInteger(18, 34);
  const issuedAt = isStarted ? patient.placedAt : now - ageInDays * DAY_MS;
  const issueDate = getCalendarDate(issuedAt, practice.timeZone);
  return buildPrescription({
    ...buildParentFields(patient),
    issueDate,
    validUntil: addDays(issueDate, 28),
    doctor: random.pickItem(VOCABULARY.doctors),
    therapyType: random.pickItem(VOCABULARY.therapyTypes),
    sessions: random.pickItem([10, 10, 20]),
    closedReason: isStarted ? 'started' : null,
  });
}

function generateReminder({ random, now, practice }) {
  const date = addDays(
    getCalendarDate(now, practice.timeZone),
    random.pickItem([-2, -1, 0, 0, 0, 1, 3, 6, 14]),
  );
  return {
    at: now - random.nextInteger(3 * DAY_MS, 4 * DAY_MS),
    outcome: 'left_message',
    note: random.pickItem(VOCABULARY.reminderNotes),
    reminderAt:
      getStartOfDay(date, practice.timeZone) +
      (random.nextInteger(18, 34) * HOUR_MS) / 2,
  };
}

export function generateContact(context, patient, { author, hasReminder }) {
  const { random, now } = context;
  const outcome = random.pickItem(OUTCOMES);
  const latestContactAt =
    patient.placedAt ??
    patient.archivedAt ??
    Math.max(patient.addedAt, now - 5 * DAY_MS);
  return buildContact({
    ...buildParentFields(patient),
    memberId: author.id,
    at: random.nextInteger(patient.addedAt, latestContactAt),
    outcome,
    note: random.pickItem(VOCABULARY.contactNotes[outcome]),
    ...(hasReminder && generateReminder(context)),
  });
}
