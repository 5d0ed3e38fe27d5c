// Complete, valid documents with timestamps in milliseconds, for the seed and the tests.
import { randomUUID } from 'node:crypto';
import {
  DEFAULT_EXPIRY_WARN_DAYS,
  DEFAULT_NOTIFICATION_SETTINGS,
  DEFAULT_RETENTION_MONTHS,
} from '@nextword/domain/constants';
import { WAITING_STATE_FIELDS } from '@nextword/domain/patientStates';

export function generateId() {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}

function buildSyncedDocument(fields) {
  return {
    id: generateId(),
    practiceId: 'practice-1',
    locationId: 'location-1',
    updatedAt: Date.now(),
    updatedBy: 'member-1',
    lastMutationId: generateId(),
    ...fields,
  };
}

export function buildPractice(overrides) {
  return {
    id: generateId(),
    name: 'Test Practice',
    createdAt: Date.now(),
    timeZone: 'Europe/Berlin',
    expiryWarnDays: DEFAULT_EXPIRY_WARN_DAYS,
    retentionMonths: DEFAULT_RETENTION_MONTHS,
    ...overrides,
  };
}

export function buildLocation(overrides) {
  return {
    id: generateId(),
    practiceId: 'practice-1',
    name: 'Centre',
    archived: false,
    ...overrides,
  };
}

export function buildMember(overrides) {
  const id = generateId();
  return {
    id,
    practiceId: 'practice-1',
    authUserId: generateId(),
    email: `${id}@nextword.test`,
    name: 'Anna Roth',
    role: 'admin',
    locationIds: [],
    status: 'active',
    invitedAt: Date.now(),
    language: 'en',
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    pushToken: null,
    ...overrides,
  };
}

export function buildAccount(member) {
  return {
    id: member.authUserId,
    email: member.email,
    memberId: member.id,
    createdAt: member.invitedAt,
  };
}

function buildStateFields(state, now) {
  const placement = { therapistId: 'therapist-1', placedAt: now };
  const fieldsByState = {
    place_found: placement,
    in_treatment: { ...placement, treatmentStartAt: now },
    archived: { archivedAt: now, archiveReason: 'withdrew' },
  };
  return { ...WAITING_STATE_FIELDS, ...fieldsByState[state] };
}

/** `overrides.state` also sets the fields that this state requires. */
export function buildPatient(overrides = {}) {
  const now = Date.now();
  return buildSyncedDocument({
    firstName: 'Mia',
    lastName: 'Müller',
    birthDate: '2021-03-15',
    phone: '0171 3920012',
    email: null,
    guardianName: null,
    diagnosis: 'Articulation',
    diagnosisGroup: null,
    preferredSlots: [],
    priority: 'normal',
    notes: '',
    addedAt: now,
    consent: true,
    consentAt: now,
    consentRecordedBy: 'member-1',
    importId: null,
    ...buildStateFields(overrides.state, now),
    ...overrides,
  });
}

export function buildTherapist(overrides) {
  return buildSyncedDocument({
    name: 'Lena Vogt',
    weeklySlots: 10,
    specialties: [],
    active: true,
    memberId: null,
    ...overrides,
  });
}

export function buildPrescription(overrides) {
  return buildSyncedDocument({
    patientId: 'patient-1',
    issueDate: '2026-01-05',
    doctor: 'Dr. Keller',
    therapyType: 'Speech therapy, 45 min',
    sessions: 10,
    validUntil: '2099-12-31',
    closedReason: null,
    ...overrides,
  });
}

export function buildContact(overrides) {
  return buildSyncedDocument({
    patientId: 'patient-1',
    memberId: 'member-1',
    at: Date.now(),
    channel: 'phone',
    outcome: 'reached',
    note: '',
    reminderAt: null,
    reminderDone: false,
    ...overrides,
  });
}
