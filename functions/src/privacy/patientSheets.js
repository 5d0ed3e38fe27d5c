import { parseSlot } from '@nextword/domain/slots';
import sortBy from 'lodash/sortBy.js';
import { buildFieldSheet, buildTableSheet } from './dataExport.js';

const PRESCRIPTION_COLUMNS = {
  issueDate: 'date',
  doctor: 'text',
  therapyType: 'text',
  sessions: 'number',
  validUntil: 'date',
  closedReason: 'text',
  updatedAt: 'dateTime',
  updatedBy: 'text',
};
const CONTACT_COLUMNS = {
  at: 'dateTime',
  memberName: 'text',
  channel: 'text',
  outcome: 'text',
  reminderAt: 'dateTime',
  reminderDone: 'text',
  updatedAt: 'dateTime',
  note: 'text',
};
const ACCESS_COLUMNS = { at: 'dateTime', memberName: 'text', action: 'text' };

function getMemberName(labels, memberNames, memberId) {
  return memberNames.get(memberId) ?? labels.formerMember;
}

function formatSlot(labels, slot) {
  const { weekday, timeOfDay } = parseSlot(slot);
  return `${labels.weekdays[weekday]} ${labels.recurringTimes[timeOfDay]}`;
}

function buildDetailsSheet(formatter, records) {
  const { labels, formatDate, formatTimestamp } = formatter;
  const { patient, memberNames, locationNames, therapistNames } = records;
  return buildFieldSheet(labels, 'patient', {
    firstName: patient.firstName,
    lastName: patient.lastName,
    birthDate: formatDate(patient.birthDate),
    phone: patient.phone,
    email: patient.email,
    guardianName: patient.guardianName,
    diagnosis: patient.diagnosis,
    diagnosisGroup: labels.diagnosisGroups[patient.diagnosisGroup],
    preferredSlots: patient.preferredSlots
      .map(slot => formatSlot(labels, slot))
      .join(', '),
    priority: labels.priorities[patient.priority],
    notes: patient.notes,
    locationName: locationNames.get(patient.locationId),
    state: labels.states[patient.state],
    therapistName: therapistNames.get(patient.therapistId),
    assignedSlot:
      patient.assignedSlot && formatSlot(labels, patient.assignedSlot),
    addedDate: formatTimestamp(patient.addedAt),
    placedAt: formatTimestamp(patient.placedAt),
    treatmentStartAt: formatTimestamp(patient.treatmentStartAt),
    archivedAt: formatTimestamp(patient.archivedAt),
    archiveReason: labels.archiveReasons[patient.archiveReason],
    updatedAt: formatTimestamp(patient.updatedAt),
    updatedBy: getMemberName(labels, memberNames, patient.updatedBy),
    patientId: patient.id,
  });
}

function buildConsentSheet(formatter, { patient, memberNames }) {
  const { labels, formatBoolean, formatTimestamp } = formatter;
  return buildFieldSheet(labels, 'consent', {
    consent: formatBoolean(patient.consent),
    consentAt: formatTimestamp(patient.consentAt),
    consentRecordedBy: getMemberName(
      labels,
      memberNames,
      patient.consentRecordedBy,
    ),
    isImported: formatBoolean(patient.importId !== null),
  });
}

function buildPrescriptionsSheet({ labels }, { prescriptions, memberNames }) {
  const records = sortBy(prescriptions, 'issueDate').map(prescription => ({
    ...prescription,
    closedReason: labels.prescriptionStatus[prescription.closedReason],
    updatedBy: getMemberName(labels, memberNames, prescription.updatedBy),
  }));
  return buildTableSheet(
    labels,
    'prescriptions',
    PRESCRIPTION_COLUMNS,
    records,
  );
}

function buildContactsSheet(formatter, { contacts, memberNames }) {
  const { labels, formatBoolean } = formatter;
  const records = sortBy(contacts, 'at').map(contact => ({
    ...contact,
    memberName: getMemberName(labels, memberNames, contact.memberId),
    channel: labels.contactChannels[contact.channel],
    outcome: labels.contactOutcomes[contact.outcome],
    reminderDone: contact.reminderAt && formatBoolean(contact.reminderDone),
  }));
  return buildTableSheet(labels, 'contacts', CONTACT_COLUMNS, records);
}

function buildAccessSheet(formatter, { auditEntries, memberNames }) {
  const { labels, formatAction } = formatter;
  const records = sortBy(auditEntries, 'at').map(entry => ({
    at: entry.at,
    memberName: getMemberName(labels, memberNames, entry.memberId),
    action: formatAction(entry.action),
  }));
  return buildTableSheet(labels, 'accessHistory', ACCESS_COLUMNS, records);
}

/** `formatter` comes from createFormatter, and `records` from readPatientRecords. */
export function buildPatientSheets(formatter, records) {
  return [
    buildDetailsSheet,
    buildConsentSheet,
    buildPrescriptionsSheet,
    buildContactsSheet,
    buildAccessSheet,
  ].map(buildSheet => buildSheet(formatter, records));
}
