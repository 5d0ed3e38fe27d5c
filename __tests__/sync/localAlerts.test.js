import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nextword/domain/dates';
import times from 'lodash/times';
import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import {
  buildContact,
  buildMember,
  buildPatient,
  buildPractice,
  buildPrescription,
} from '../../dev/seed/documentBuilders';
import { createAlertReconciler } from '../../src/notifications/createAlertReconciler';
import { openMemberDatabase } from '../../src/session/memberDatabase';
import { openLocalData } from '../../src/sync/openLocalData';

const START_TIME = Date.parse('2027-03-01T09:00Z');
const DUE_AT = START_TIME + HOUR_MS;
const PRACTICE = buildPractice({ id: 'practice-1' });
const MEMBER = buildMember({ id: 'member-1' });
const PATIENT = buildPatient({ id: 'patient-1' });
const CONTACT = buildContact({ id: 'contact-1', reminderAt: DUE_AT });
const MESSAGE = {
  id: `reminderDue_contact-1_${DUE_AT}_member-1`,
  expiresAt: DUE_AT + 7 * DAY_MS,
};

let notifications;
let sync;
let reconcileAlerts;

const setTime = time => jest.spyOn(Date, 'now').mockReturnValue(time);
const getSystemState = () => notifications.store.getState();
const getTriggerTimes = () =>
  getSystemState().scheduled.map(({ dueAt }) => dueAt);

function runReconciler(messages = []) {
  return reconcileAlerts(messages, new AbortController().signal);
}

function restartReconciler() {
  reconcileAlerts = createAlertReconciler({ sync, notifications });
}

async function storeDocuments(tableName, ...documents) {
  await sync.updateLocalData(draft =>
    documents.forEach(document => draft.put(tableName, document)),
  );
  await runReconciler();
}

function fireTriggers(time) {
  setTime(time);
  notifications.fireDueTriggers(time);
}

beforeEach(async () => {
  setTime(START_TIME);
  const device = createFakeDevice({ database: createFakeDatabase() });
  const { store, update } = await openLocalData(
    await openMemberDatabase(device, MEMBER.id),
  );
  store.setState({ memberId: MEMBER.id });
  await update(draft => {
    draft.put('practices', PRACTICE);
    draft.put('members', MEMBER);
    draft.put('patients', PATIENT);
  });
  sync = {
    store,
    updateLocalData: update,
    setPreference: (id, value) =>
      update(draft => draft.put('preferences', { id, value })),
  };
  notifications = device.notifications;
  await notifications.requestPermission();
  restartReconciler();
});

afterEach(() => jest.restoreAllMocks());

describe('a scheduled reminder', () => {
  beforeEach(() => storeDocuments('contacts', CONTACT));

  test.each([
    ['Done', 'contacts', { ...CONTACT, reminderDone: true }],
    ['archiving', 'patients', { ...PATIENT, state: 'archived' }],
    [
      'its switch',
      'members',
      { ...MEMBER, notificationSettings: { reminderDue: false } },
    ],
  ])('is cancelled by %s', async (cause, tableName, document) => {
    expect(getTriggerTimes()).toEqual([DUE_AT]);

    await storeDocuments(tableName, document);

    expect(getTriggerTimes()).toEqual([]);
  });

  test('is cancelled by the deletion of its contact', async () => {
    await sync.updateLocalData(draft => draft.remove('contacts', CONTACT.id));
    await runReconciler();

    expect(getTriggerTimes()).toEqual([]);
  });

  test('is moved by Snooze', async () => {
    await storeDocuments('contacts', {
      ...CONTACT,
      reminderAt: DUE_AT + DAY_MS,
    });

    expect(getTriggerTimes()).toEqual([DUE_AT + DAY_MS]);
  });

  test('is scheduled again by Undo', async () => {
    await storeDocuments('contacts', { ...CONTACT, reminderDone: true });

    await storeDocuments('contacts', CONTACT);

    expect(getTriggerTimes()).toEqual([DUE_AT]);
  });

  test('follows a change of language', async () => {
    await storeDocuments('members', { ...MEMBER, language: 'de' });

    expect(getSystemState().scheduled).toMatchObject([
      { title: 'Eine Erinnerung ist fällig' },
    ]);
  });

  test('is created again at launch after the system dropped it', async () => {
    await notifications.cancelAll();

    restartReconciler();
    await runReconciler();

    expect(getTriggerTimes()).toEqual([DUE_AT]);
  });

  test('is displayed once when its trigger fires before the message arrives', async () => {
    fireTriggers(DUE_AT);

    restartReconciler();
    await runReconciler([MESSAGE]);

    expect(getSystemState().displayLog).toHaveLength(1);
  });

  test('is displayed once when the message arrives before its trigger fires', async () => {
    await runReconciler([MESSAGE]);
    expect(getSystemState().displayLog).toHaveLength(1);

    fireTriggers(DUE_AT);
    await runReconciler([MESSAGE]);

    expect(getSystemState().displayLog).toHaveLength(1);
  });

  test('is displayed by the running app when its trigger is a minute late', async () => {
    setTime(DUE_AT + MINUTE_MS);

    await runReconciler();

    expect(getSystemState()).toMatchObject({
      scheduled: [],
      displayLog: [{ id: MESSAGE.id }],
    });
  });

  test('leaves the tray on Done, and does not return on Undo', async () => {
    fireTriggers(DUE_AT);

    await storeDocuments('contacts', { ...CONTACT, reminderDone: true });
    await storeDocuments('contacts', CONTACT);
    await runReconciler([MESSAGE]);

    expect(getSystemState().displayed).toEqual([]);
  });

  test('leaves no record once it is done and its message has expired', async () => {
    fireTriggers(DUE_AT);
    await storeDocuments('contacts', { ...CONTACT, reminderDone: true });

    setTime(MESSAGE.expiresAt + 1);
    await runReconciler([MESSAGE]);

    expect(sync.store.getState().tables.alerts.size).toBe(0);
  });
});

test('a colleague’s reminder is not scheduled', async () => {
  await storeDocuments('contacts', { ...CONTACT, memberId: 'member-2' });

  expect(getTriggerTimes()).toEqual([]);
});

test('a message waits until its record has synced', async () => {
  await runReconciler([MESSAGE]);
  expect(getSystemState().displayLog).toEqual([]);

  await storeDocuments('contacts', CONTACT);
  await runReconciler([MESSAGE]);

  expect(getSystemState().displayLog).toHaveLength(1);
});

test('an expired message is not displayed', async () => {
  await runReconciler();
  setTime(MESSAGE.expiresAt);
  await storeDocuments('contacts', CONTACT);

  await runReconciler([MESSAGE]);

  expect(getSystemState().displayLog).toEqual([]);
});

test('a message that was sent before the sign-in is not displayed', async () => {
  setTime(DUE_AT + HOUR_MS);
  await storeDocuments('contacts', CONTACT);

  await runReconciler([MESSAGE]);

  expect(getSystemState().displayLog).toEqual([]);
});

test('a message that was sent between two launches is displayed', async () => {
  await runReconciler();
  setTime(DUE_AT + DAY_MS);
  restartReconciler();
  await storeDocuments('contacts', CONTACT);

  await runReconciler([MESSAGE]);

  expect(getSystemState().displayLog).toHaveLength(1);
});

test('the alert of a prescription follows the warning window, across the clock change', async () => {
  await storeDocuments(
    'prescriptions',
    buildPrescription({ validUntil: '2027-04-11' }),
  );
  expect(getTriggerTimes()).toEqual([Date.parse('2027-03-28T06:00Z')]);

  await storeDocuments('practices', { ...PRACTICE, expiryWarnDays: 21 });

  expect(getTriggerTimes()).toEqual([Date.parse('2027-03-21T07:00Z')]);
});

test('only the next 40 alerts are scheduled, and later ones follow', async () => {
  const dueTimes = times(70, index => DUE_AT + index * HOUR_MS);
  await storeDocuments(
    'contacts',
    ...dueTimes.map(reminderAt => buildContact({ reminderAt })).reverse(),
  );
  expect(getTriggerTimes()).toEqual(dueTimes.slice(0, 40));

  fireTriggers(dueTimes[9]);
  await runReconciler();

  expect(getTriggerTimes()).toEqual(dueTimes.slice(10, 50));
});

test('a run that is aborted by sign-out schedules nothing', async () => {
  await sync.updateLocalData(draft => draft.put('contacts', CONTACT));
  const controller = new AbortController();

  const run = reconcileAlerts([], controller.signal);
  controller.abort();
  await run;

  expect(getTriggerTimes()).toEqual([]);
});
