import { DAY_MS, MINUTE_MS } from '@nextword/domain/dates';
import { Query, Timestamp } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { db } from '../../dev/services/adminSdk';
import { TokenRefusedError } from '../../functions/src/notifications/createPushGateway';
import { CURSOR_PATH } from '../../functions/src/notifications/enqueueChanges';
import { sendDueNotifications } from '../../functions/src/notifications/sendDueNotifications';
import { readServerDocument } from '../support/seedPractice';
import { JOB_TIME, seedPushPractice } from '../support/seedPushPractice';

jest.mock('firebase-functions/logger');

let practice;

beforeEach(async () => {
  practice = await seedPushPractice();
});

afterEach(() => jest.restoreAllMocks());

async function readAdminToken() {
  return (await readServerDocument('members', practice.admin.id)).pushToken;
}

describe('an event with two recipients', () => {
  beforeEach(async () => {
    await practice.addStaff({ pushToken: 'staff' });
    await practice.addPrescription(practice.patient, {
      validUntil: '2027-03-15',
      updatedAt: Date.now() - DAY_MS,
    });
  });

  test('is sent once by two consecutive runs', async () => {
    expect(await practice.runJob()).toEqual(['admin', 'staff']);
    expect(await practice.runJob()).toEqual([]);
  });

  test('is sent once by two concurrent runs', async () => {
    await Promise.all([practice.runJob(), practice.runJob()]);

    expect(practice.pushGateway.sends).toHaveLength(2);
  });

  test('reaches the other recipient when one send times out', async () => {
    practice.pushGateway.timeoutTokens.add('admin');

    expect(await practice.runJob()).toEqual(['staff']);
  });

  test('is retried a minute after a timeout, for that recipient only', async () => {
    practice.pushGateway.timeoutTokens.add('admin');
    await practice.runJob();
    practice.pushGateway.timeoutTokens.clear();

    expect(await practice.runJob(JOB_TIME + MINUTE_MS - 1)).toEqual([]);
    expect(await practice.runJob(JOB_TIME + MINUTE_MS)).toEqual(['admin']);
  });

  test('leaves the queue after ten timeouts', async () => {
    practice.pushGateway.timeoutTokens.add('admin');
    const send = jest.spyOn(practice.pushGateway, 'send');

    for (const dayIndex of times(11)) {
      await practice.runJob(JOB_TIME + dayIndex * DAY_MS);
    }

    expect(send.mock.calls.filter(([token]) => token === 'admin')).toHaveLength(
      10,
    );
    expect(await practice.readCollection('pushEvents')).toEqual([]);
  });

  test('clears a refused token and reaches the other recipient', async () => {
    practice.pushGateway.refusedTokens.add('admin');

    expect(await practice.runJob()).toEqual(['staff']);
    expect(await readAdminToken()).toBeNull();
  });
});

test('a refusal keeps a token that was registered during the send', async () => {
  await practice.addPatient({ priority: 'urgent' });
  practice.pushGateway.send = async () => {
    await db.doc(`members/${practice.admin.id}`).update({ pushToken: 'new' });
    throw new TokenRefusedError();
  };

  await practice.runJob();

  expect(await readAdminToken()).toBe('new');
});

test('one run sends more events than fit into one page', async () => {
  await Promise.all(
    times(30, () =>
      practice.addContact(practice.patient, { reminderAt: JOB_TIME }),
    ),
  );

  expect(await practice.runJob()).toHaveLength(30);
});

test('the queries of a run return neither delivered nor future events', async () => {
  const updatedAt = Date.now() - DAY_MS;
  const patient = await practice.addPatient({ priority: 'urgent', updatedAt });
  await Promise.all([
    practice.addContact(patient, { reminderAt: JOB_TIME, updatedAt }),
    practice.addContact(patient, { reminderAt: JOB_TIME + DAY_MS, updatedAt }),
    practice.addPrescription(patient, { validUntil: '2027-03-05', updatedAt }),
    practice.addPrescription(patient, { validUntil: '2027-06-01', updatedAt }),
  ]);
  expect(await practice.runJob()).toHaveLength(3);
  const runQuery = jest.spyOn(Query.prototype, 'get');

  await practice.runJob(JOB_TIME + MINUTE_MS);

  const snapshots = await Promise.all(
    runQuery.mock.results.map(result => result.value),
  );
  expect(snapshots).toHaveLength(4);
  expect(sumBy(snapshots, 'size')).toBe(0);
});

// The only run without runNotificationJob's practiceId filter, so the index check sees its queries.
test('a run over all practices moves the cursor to the server time', async () => {
  // With this cursor and `now`, the job finds no document of another test.
  const futureTime = Date.parse('9999-01-01T00:00Z');
  await db.doc(CURSOR_PATH).set({ readAt: Timestamp.fromMillis(futureTime) });

  await sendDueNotifications({ db, pushGateway: practice.pushGateway, now: 0 });

  const cursor = await db.doc(CURSOR_PATH).get();
  expect(cursor.get('readAt').toMillis()).toBeLessThanOrEqual(Date.now());
});
