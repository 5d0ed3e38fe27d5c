import { z } from 'zod';
import { CONTACT_CHANNELS, CONTACT_OUTCOMES } from './constants.js';
import { MINUTE_MS } from './dates.js';
import { notesSchema } from './fieldSchemas.js';
import { hasOpenReminder } from './reminders.js';

const CONCLUSIVE_OUTCOMES = ['reached', 'declined'];

/** `initialReminderAt` stays valid after it has passed, so that an overdue entry can be corrected. */
export function createContactSchema({ now, initialReminderAt }) {
  const minuteStart = now - (now % MINUTE_MS);
  return z.object({
    channel: z.enum(CONTACT_CHANNELS),
    outcome: z.enum(CONTACT_OUTCOMES, 'validation.outcomeRequired'),
    note: notesSchema,
    reminderAt: z
      .int()
      .refine(
        value => value >= minuteStart || value === initialReminderAt,
        'validation.reminderInPast',
      )
      .nullable(),
    completesReminders: z.boolean().nullable(),
  });
}

/** Returns the form values of `contact`, or of a new contact if it is undefined. */
export function buildContactValues(contact) {
  return {
    channel: contact?.channel ?? 'phone',
    outcome: contact?.outcome ?? null,
    note: contact?.note ?? '',
    reminderAt: contact && hasOpenReminder(contact) ? contact.reminderAt : null,
    completesReminders: null,
  };
}

export function buildNewContactFields(
  { channel, outcome, note, reminderAt },
  { patient, memberId, now },
) {
  return {
    patientId: patient.id,
    locationId: patient.locationId,
    memberId,
    at: now,
    channel,
    outcome,
    note,
    reminderAt,
    reminderDone: false,
  };
}

/** A completed reminder stays completed unless the form sets a new one. */
export function buildContactUpdateFields(
  contact,
  { channel, outcome, note, reminderAt },
) {
  const fields = { channel, outcome, note };
  return reminderAt === buildContactValues(contact).reminderAt
    ? fields
    : { ...fields, reminderAt, reminderDone: false };
}

/**
 * Returns whether a new contact completes its author's due reminders for the patient. While
 * `completesReminders` is null, an unanswered attempt without a new reminder leaves them open.
 */
export function shouldCompleteReminders({
  completesReminders,
  outcome,
  reminderAt,
}) {
  return (
    completesReminders ??
    (CONCLUSIVE_OUTCOMES.includes(outcome) || reminderAt !== null)
  );
}
