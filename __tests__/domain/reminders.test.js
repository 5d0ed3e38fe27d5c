import {
  filterTeamReminders,
  getNextReminderAt,
  getPresetDate,
  getReminderGroup,
  getSnoozedReminderAt,
  listOpenReminders,
} from '@nextword/domain/reminders';
import { buildContact, buildPatient } from '../../dev/seed/documentBuilders';

const CALENDAR = { today: '2027-03-15', timeZone: 'Europe/Berlin' };
const PATIENT = buildPatient({ id: 'patient-1' });
const DUE_CONTACT = buildContact({
  memberId: 'colleague',
  at: Date.parse('2027-03-10T10:00+01:00'),
  reminderAt: Date.parse('2027-03-15T16:00+01:00'),
});
const UPCOMING_CONTACT = {
  ...DUE_CONTACT,
  reminderAt: Date.parse('2027-03-16T09:00+01:00'),
};

function listReminders(contacts, patient = PATIENT) {
  return listOpenReminders(contacts, new Map([[patient.id, patient]]));
}

function listTeamReminders(contacts) {
  return filterTeamReminders(listReminders(contacts), {
    memberId: 'viewer',
    contactsByPatientId: new Map([[PATIENT.id, contacts]]),
    calendar: CALENDAR,
  });
}

test.each([
  ['2027-03-14T23:59+01:00', 'overdue'],
  ['2027-03-15T00:00+01:00', 'today'],
  ['2027-03-15T23:59+01:00', 'today'],
  ['2027-03-16T00:00+01:00', 'upcoming'],
])('a reminder at %s is in the group %s on 2027-03-15', (time, expected) => {
  expect(getReminderGroup(Date.parse(time), CALENDAR)).toBe(expected);
});

test.each`
  scenario                   | today           | time                        | expected
  ${'a reminder of today'}   | ${'2027-03-15'} | ${'2027-03-15T13:30+01:00'} | ${'2027-03-16T13:30+01:00'}
  ${'an upcoming reminder'}  | ${'2027-03-15'} | ${'2027-03-20T00:15+01:00'} | ${'2027-03-21T00:15+01:00'}
  ${'an overdue reminder'}   | ${'2027-03-15'} | ${'2027-03-02T13:30+01:00'} | ${'2027-03-16T13:30+01:00'}
  ${'into summer time'}      | ${'2027-03-27'} | ${'2027-03-27T09:00+01:00'} | ${'2027-03-28T09:00+02:00'}
  ${'into winter time'}      | ${'2027-10-30'} | ${'2027-10-30T09:00+02:00'} | ${'2027-10-31T09:00+01:00'}
  ${'into the skipped hour'} | ${'2027-03-27'} | ${'2027-03-27T02:30+01:00'} | ${'2027-03-28T03:30+02:00'}
`('snoozing $scenario gives $expected', ({ today, time, expected }) => {
  expect(getSnoozedReminderAt(Date.parse(time), { ...CALENDAR, today })).toBe(
    Date.parse(expected),
  );
});

test.each([
  ['tomorrow', '2027-02-01'],
  ['week', '2027-02-07'],
  ['month', '2027-02-28'],
])('the preset %s gives %s on 2027-01-31', (preset, expected) => {
  expect(getPresetDate(preset, '2027-01-31')).toBe(expected);
});

describe('listOpenReminders', () => {
  test('orders reminders by reminderAt', () => {
    expect(listReminders([UPCOMING_CONTACT, DUE_CONTACT])).toEqual([
      { contact: DUE_CONTACT, patient: PATIENT },
      { contact: UPCOMING_CONTACT, patient: PATIENT },
    ]);
  });

  test.each([
    { reminderDone: true },
    { reminderAt: null },
    { patientId: 'not-cached' },
  ])('omits a contact with %j', fields => {
    expect(listReminders([{ ...DUE_CONTACT, ...fields }])).toEqual([]);
  });

  test('omits the reminders of an archived patient', () => {
    expect(
      listReminders([DUE_CONTACT], { ...PATIENT, state: 'archived' }),
    ).toEqual([]);
  });
});

describe('filterTeamReminders', () => {
  test('includes a due reminder that has only earlier contacts', () => {
    const earlierContact = buildContact({ at: DUE_CONTACT.at - 1 });

    expect(listTeamReminders([earlierContact, DUE_CONTACT])).toEqual([
      { contact: DUE_CONTACT, patient: PATIENT },
    ]);
  });

  test('omits a reminder once a later contact exists', () => {
    const laterContact = buildContact({ at: DUE_CONTACT.at + 1 });

    expect(listTeamReminders([DUE_CONTACT, laterContact])).toEqual([]);
  });

  test('omits an upcoming reminder', () => {
    expect(listTeamReminders([UPCOMING_CONTACT])).toEqual([]);
  });

  test('omits a reminder of memberId', () => {
    expect(listTeamReminders([{ ...DUE_CONTACT, memberId: 'viewer' }])).toEqual(
      [],
    );
  });
});

test.each([
  ["a colleague's due reminder is hidden", DUE_CONTACT, 'viewer', null],
  [
    'an own due reminder is shown',
    DUE_CONTACT,
    'colleague',
    DUE_CONTACT.reminderAt,
  ],
  [
    "a colleague's upcoming reminder is shown",
    UPCOMING_CONTACT,
    'viewer',
    UPCOMING_CONTACT.reminderAt,
  ],
])(
  'after a later contact, %s',
  (description, contact, memberId, expectedReminderAt) => {
    const contacts = [contact, buildContact({ at: contact.at + 1 })];

    expect(
      getNextReminderAt(PATIENT, contacts, { memberId, calendar: CALENDAR }),
    ).toBe(expectedReminderAt);
  },
);
