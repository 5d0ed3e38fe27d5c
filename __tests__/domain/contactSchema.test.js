import {
  buildContactUpdateFields,
  buildContactValues,
  createContactSchema,
  shouldCompleteReminders,
} from '@nextword/domain/contactSchema';
import { buildContact } from '../../dev/seed/documentBuilders';

const NOW = Date.parse('2027-03-15T10:00:30Z');
const PREVIOUS_MINUTE = Date.parse('2027-03-15T09:59Z');
const CURRENT_MINUTE = Date.parse('2027-03-15T10:00Z');
const COMPLETED_CONTACT = buildContact({
  reminderAt: PREVIOUS_MINUTE,
  reminderDone: true,
});

function isReminderAccepted(reminderAt, initialReminderAt = null) {
  const values = { ...buildContactValues(), outcome: 'reached', reminderAt };
  return createContactSchema({ now: NOW, initialReminderAt }).safeParse(values)
    .success;
}

function editContact(contact, changes) {
  const values = { ...buildContactValues(contact), ...changes };
  return { ...contact, ...buildContactUpdateFields(contact, values) };
}

test('a reminder in the current minute is accepted', () => {
  expect(isReminderAccepted(CURRENT_MINUTE)).toBe(true);
});

test('a new reminder in the past is rejected', () => {
  expect(isReminderAccepted(PREVIOUS_MINUTE)).toBe(false);
});

test('an unchanged reminder in the past is accepted', () => {
  expect(isReminderAccepted(PREVIOUS_MINUTE, PREVIOUS_MINUTE)).toBe(true);
});

test('correcting the note leaves a completed reminder unchanged', () => {
  expect(editContact(COMPLETED_CONTACT, { note: 'Corrected' })).toEqual({
    ...COMPLETED_CONTACT,
    note: 'Corrected',
  });
});

test('a new time reopens a completed reminder', () => {
  expect(editContact(COMPLETED_CONTACT, { reminderAt: NOW })).toMatchObject({
    reminderAt: NOW,
    reminderDone: false,
  });
});

test.each([
  [{ outcome: 'reached' }, true],
  [{ outcome: 'declined' }, true],
  [{ outcome: 'not_reached' }, false],
  [{ outcome: 'left_message' }, false],
  [{ outcome: 'not_reached', reminderAt: NOW }, true],
  [{ outcome: 'reached', completesReminders: false }, false],
])('shouldCompleteReminders for %j is %s', (values, expected) => {
  expect(shouldCompleteReminders({ ...buildContactValues(), ...values })).toBe(
    expected,
  );
});
