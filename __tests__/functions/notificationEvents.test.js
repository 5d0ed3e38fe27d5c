import {
  addDays,
  DAY_MS,
  getCalendarDate,
  MINUTE_MS,
} from '@nextword/domain/dates';
import { db } from '../../dev/services/adminSdk';
import { CURSOR_PATH } from '../../functions/src/notifications/enqueueChanges';
import {
  editServerDocument,
  JOB_TIME,
  seedPushPractice,
} from '../support/seedPushPractice';
import { waitUntil } from '../support/waitUntil';

let practice;

beforeEach(async () => {
  practice = await seedPushPractice();
});

describe('a reminder', () => {
  function addReminder(fields, patient = practice.patient) {
    return practice.addContact(patient, { reminderAt: JOB_TIME, ...fields });
  }

  test('is sent at its time and not before', async () => {
    await addReminder();

    expect(await practice.runJob(JOB_TIME - 1)).toEqual([]);
    expect(await practice.runJob(JOB_TIME)).toEqual(['admin']);
  });

  test('goes only to the member who set it', async () => {
    const author = await practice.addStaff({ pushToken: 'author' });
    await addReminder({ memberId: author.id });

    expect(await practice.runJob()).toEqual(['author']);
  });

  test('is sent when it reaches the server after its time', async () => {
    await practice.runJob();
    await addReminder({ reminderAt: JOB_TIME - DAY_MS });

    expect(await practice.runJob()).toEqual(['admin']);
  });

  test('is not sent after Done', async () => {
    const contact = await addReminder();
    await practice.runJob(JOB_TIME - MINUTE_MS);

    await editServerDocument('contacts', contact, { reminderDone: true });

    expect(await practice.runJob()).toEqual([]);
  });

  test('is not sent after its contact was deleted', async () => {
    const contact = await addReminder();
    await practice.runJob(JOB_TIME - MINUTE_MS);

    await db.doc(`contacts/${contact.id}`).delete();

    expect(await practice.runJob()).toEqual([]);
    expect(await practice.readCollection('pushEvents')).toEqual([]);
  });

  test('is sent again at its snoozed time', async () => {
    const contact = await addReminder();
    await practice.runJob();

    await editServerDocument('contacts', contact, {
      reminderAt: JOB_TIME + DAY_MS,
    });

    expect(await practice.runJob(JOB_TIME + MINUTE_MS)).toEqual([]);
    expect(await practice.runJob(JOB_TIME + DAY_MS)).toEqual(['admin']);
  });

  test('is not sent for an archived patient', async () => {
    await addReminder({}, await practice.addPatient({ state: 'archived' }));

    expect(await practice.runJob()).toEqual([]);
  });

  test('is not sent to an author who has lost the location', async () => {
    const author = await practice.addStaff({
      pushToken: 'author',
      locationIds: [],
    });
    await addReminder({ memberId: author.id });

    expect(await practice.runJob()).toEqual([]);
  });
});

describe('a prescription', () => {
  function addPrescription(fields, patient = practice.patient) {
    return practice.addPrescription(patient, {
      validUntil: '2027-03-05',
      ...fields,
    });
  }

  test('is sent at 08:00 on its first expiring day', async () => {
    await addPrescription({ validUntil: '2027-03-16' });

    expect(await practice.runJob(Date.parse('2027-03-02T06:59Z'))).toEqual([]);
    expect(await practice.runJob(Date.parse('2027-03-02T07:00Z'))).toEqual([
      'admin',
    ]);
  });

  test('that is entered while expiring goes at once to the members of its location', async () => {
    const north = await practice.addLocation({ name: 'North' });
    await practice.addStaff({ pushToken: 'centre' });
    await practice.addStaff({ pushToken: 'north', locationIds: [north.id] });
    await addPrescription();

    expect(await practice.runJob()).toEqual(['admin', 'centre']);
  });

  test('is not sent again after its date was corrected', async () => {
    const prescription = await addPrescription();
    await practice.runJob();

    await editServerDocument('prescriptions', prescription, {
      validUntil: '2027-03-09',
    });

    expect(await practice.runJob(JOB_TIME + DAY_MS)).toEqual([]);
  });

  test.each([
    ['expired', { validUntil: '2027-02-28' }],
    ['started', { closedReason: 'started' }],
    ['replaced', { closedReason: 'replaced' }],
  ])('that is %s sends nothing', async (status, fields) => {
    await addPrescription(fields);

    expect(await practice.runJob()).toEqual([]);
  });

  test('of an archived patient is sent only after the patient is restored', async () => {
    const patient = await practice.addPatient({ state: 'archived' });
    await addPrescription({ updatedAt: Date.now() - DAY_MS }, patient);
    expect(await practice.runJob()).toEqual([]);

    await editServerDocument('patients', patient, { state: 'waiting' });

    expect(await practice.runJob(JOB_TIME + DAY_MS)).toEqual(['admin']);
  });

  // The emulator runs the practice's trigger, so this test uses the real clock.
  test('is sent when a wider warning window makes it expiring', async () => {
    const today = getCalendarDate(Date.now(), practice.timeZone);
    await addPrescription({
      validUntil: addDays(today, 20),
      updatedAt: Date.now() - DAY_MS,
    });
    expect(await practice.runJob(Date.now())).toEqual([]);

    await db.doc(`practices/${practice.id}`).update({ expiryWarnDays: 30 });
    await waitUntil(async () => {
      const [entry] = await practice.readCollection('pushEvents');
      return entry.checkAt <= Date.now();
    });

    expect(await practice.runJob(Date.now())).toEqual(['admin']);
  });
});

describe('a patient', () => {
  test('who is added as urgent goes to every admin and to no staff', async () => {
    await practice.addMember({ pushToken: 'second-admin' });
    await practice.addStaff({ pushToken: 'staff' });
    await practice.runJob();
    await practice.addPatient({ priority: 'urgent', addedAt: 0 });

    expect(await practice.runJob()).toEqual(['admin', 'second-admin']);
  });

  test.each([
    ['added with high priority', { priority: 'high' }],
    ['imported as urgent', { priority: 'urgent', importId: 'import-1' }],
  ])('who is %s sends nothing', async (description, fields) => {
    await practice.addPatient(fields);

    expect(await practice.runJob()).toEqual([]);
  });

  test('who becomes urgent a day after being added sends nothing', async () => {
    const nextDay = new Date(Date.now() + DAY_MS);
    await db.doc(`${CURSOR_PATH}_${practice.id}`).set({ readAt: nextDay });

    await db
      .doc(`patients/${practice.patient.id}`)
      .update({ priority: 'urgent', updatedAt: nextDay });

    expect(await practice.runJob()).toEqual([]);
  });
});
