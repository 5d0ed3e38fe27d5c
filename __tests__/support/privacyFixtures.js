import { DAY_MS } from '@nextword/domain/dates';
import { randomInt } from 'node:crypto';
import { generateId } from '../../dev/seed/documentBuilders';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import { db } from '../../dev/services/adminSdk';
import { enqueueSources } from '../../functions/src/notifications/eventQueue';

/** Stores a push message and its delivery record. `fields` needs `patientId`. */
export async function addPushRecords(member, fields) {
  const record = {
    id: generateId(),
    practiceId: member.practiceId,
    memberId: member.id,
    expiresAt: Date.now() + DAY_MS,
    ...fields,
  };
  await writeDocuments({ pushMessages: [record], pushDeliveries: [record] });
  return record;
}

/** Stores a patient with children. No other test's data holds any of the returned `uniqueTexts`. */
export async function addUniquePatient(practice) {
  const [lastName, notes, doctor, note] = [
    'Name',
    'Notes',
    'Doctor',
    'Note',
  ].map(prefix => prefix + generateId());
  const phone = `0${randomInt(10 ** 13, 10 ** 14)}`;
  const patient = await practice.addPatient({ lastName, phone, notes });
  await practice.addPrescription(patient, { doctor });
  const contact = await practice.addContact(patient, { note });
  await enqueueSources({ db, now: Date.now() + DAY_MS }, 'reminderDue', [
    contact,
  ]);
  await addPushRecords(practice.admin, { patientId: patient.id });
  return { patient, uniqueTexts: [lastName, phone, notes, doctor, note] };
}

export function addArchivedPatient(practice, archivedDays, fields) {
  return practice.addPatient({
    state: 'archived',
    archivedAt: Date.now() - archivedDays * DAY_MS,
    ...fields,
  });
}

/** Stores one audit entry of `member` for each item of `entries`. The default action is a read. */
export function addAuditEntries(member, entries) {
  return writeDocuments({
    audit: entries.map(fields => ({
      id: generateId(),
      practiceId: member.practiceId,
      memberId: member.id,
      action: 'patient_read',
      entityId: fields.patientId,
      patientId: null,
      at: Date.now(),
      ...fields,
    })),
  });
}
