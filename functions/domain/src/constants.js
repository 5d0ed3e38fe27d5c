export const FUNCTIONS_REGION = 'europe-west3';

export const LANGUAGES = ['en', 'de'];
export const ROLES = ['admin', 'staff'];

/** In sort order, highest priority first. */
export const PRIORITIES = ['urgent', 'high', 'normal'];

export const PATIENT_STATES = [
  'waiting',
  'place_found',
  'in_treatment',
  'archived',
];

export const ARCHIVE_REASONS = [
  'treatment_completed',
  'placed_elsewhere',
  'unreachable',
  'withdrew',
  'other',
];

export const DIAGNOSIS_GROUPS = [
  'language_development',
  'articulation',
  'auditory_processing',
  'hearing',
  'aphasia',
  'dysarthria',
  'fluency',
  'voice',
  'swallowing',
  'myofunctional',
];

export const CONTACT_CHANNELS = ['phone', 'email', 'letter', 'in_person'];
export const CONTACT_OUTCOMES = [
  'reached',
  'not_reached',
  'left_message',
  'declined',
];

export const DEFAULT_EXPIRY_WARN_DAYS = 14;
export const DEFAULT_RETENTION_MONTHS = 6;
export const DEFAULT_NOTIFICATION_SETTINGS = {
  reminderDue: true,
  prescriptionExpiring: true,
  urgentPatientAdded: true,
};

// firestore.rules enforces the same limits.
export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 40;
export const MAX_DIAGNOSIS_LENGTH = 500;
export const MAX_NOTES_LENGTH = 10000;
export const MAX_WEEKLY_SLOTS = 200;
export const MAX_SESSIONS = 100;
export const MAX_EXPIRY_WARN_DAYS = 90;
export const MAX_RETENTION_MONTHS = 120;
