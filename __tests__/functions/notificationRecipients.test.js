import { DEFAULT_NOTIFICATION_SETTINGS } from '@nextword/domain/constants';
import { EVENT_KINDS } from '@nextword/domain/notificationEvents';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import { JOB_TIME, seedPushPractice } from '../support/seedPushPractice';

/** Raises all three events for an admin with `memberFields`, and returns the sends to that member. */
async function sendEveryEvent(memberFields) {
  const practice = await seedPushPractice();
  const member = await practice.addMember({
    pushToken: 'member',
    ...memberFields,
  });
  const patient = await practice.addPatient({ priority: 'urgent' });
  await practice.addPrescription(patient, { validUntil: '2027-03-05' });
  await practice.addContact(patient, {
    memberId: member.id,
    reminderAt: JOB_TIME,
    note: 'Stutters',
  });

  await practice.runJob();

  const sends = practice.pushGateway.sends.filter(
    send => send.data.memberId === member.id,
  );
  return sortBy(sends, send => EVENT_KINDS.indexOf(send.data.kind));
}

test.each(EVENT_KINDS)(
  'the switch %s turns off only its own event',
  async kind => {
    const sends = await sendEveryEvent({
      notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, [kind]: false },
    });

    expect(sends.map(send => send.data.kind)).toEqual(
      without(EVENT_KINDS, kind),
    );
  },
);

test.each([
  ['is disabled', { status: 'disabled' }],
  ['is only invited', { status: 'invited' }],
  ['has no push token', { pushToken: null }],
])('a member who %s gets nothing', async (description, memberFields) => {
  expect(await sendEveryEvent(memberFields)).toEqual([]);
});

test('a notification is in the language of its recipient', async () => {
  const sends = await sendEveryEvent({ language: 'de' });

  expect(sends).toMatchObject([
    { title: 'Eine Erinnerung ist fällig' },
    { body: 'Die Behandlung muss bis zum 05.03.2027 beginnen.' },
    { title: 'Ein dringender Fall wurde aufgenommen' },
  ]);
});

test('a notification holds no name, diagnosis or note', async () => {
  const sends = await sendEveryEvent();

  expect(sends).toHaveLength(3);
  expect(JSON.stringify(sends)).not.toMatch(
    /Mia|Müller|Articulation|Keller|Stutters/,
  );
});
