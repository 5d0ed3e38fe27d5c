import { buildTherapist } from '../../dev/seed/documentBuilders';
import { createMemberClient } from '../support/rulesClient';
import { seedPractice } from '../support/seedPractice';

let practice;
let adminClient;

beforeEach(async () => {
  practice = await seedPractice();
  adminClient = createMemberClient(practice.admin);
});

describe('therapists', () => {
  function createTherapist(fields) {
    return adminClient.createSynced(
      'therapists',
      buildTherapist({
        practiceId: practice.id,
        locationId: practice.location.id,
        ...fields,
      }),
    );
  }

  test.each([
    [{ weeklySlots: 0 }, 'allowed'],
    [{ weeklySlots: -1 }, 'denied'],
    [{ weeklySlots: 200 }, 'allowed'],
    [{ weeklySlots: 201 }, 'denied'],
    [{ specialties: ['voice', 'aphasia'] }, 'allowed'],
    [{ specialties: ['surgery'] }, 'denied'],
    [{ name: '' }, 'denied'],
    [{ active: null }, 'denied'],
    [{ salary: 1 }, 'denied'],
  ])('a therapist with %j is %s', async (fields, expectedDecision) => {
    expect(await createTherapist(fields)).toBe(expectedDecision);
  });

  test('a create is denied at an archived location', async () => {
    const location = await practice.addLocation({ archived: true });

    expect(await createTherapist({ locationId: location.id })).toBe('denied');
  });

  test('a link to a member of the practice is allowed', async () => {
    expect(await createTherapist({ memberId: practice.admin.id })).toBe(
      'allowed',
    );
  });

  test("a link to another practice's member is denied", async () => {
    const therapist = await practice.addTherapist();
    const otherPractice = await seedPractice();

    expect(
      await adminClient.updateSynced('therapists', therapist.id, {
        memberId: otherPractice.admin.id,
      }),
    ).toBe('denied');
  });
});

describe('practices', () => {
  test.each([
    [{ expiryWarnDays: 90 }, 'allowed'],
    [{ expiryWarnDays: 91 }, 'denied'],
    [{ expiryWarnDays: 0 }, 'denied'],
    [{ retentionMonths: 120 }, 'allowed'],
    [{ retentionMonths: 0 }, 'denied'],
    [{ name: ' ' }, 'denied'],
    [{ timeZone: 'Europe/Nowhere' }, 'denied'],
    [{ createdAt: 1700000000000 }, 'denied'],
    [{ plan: 'premium' }, 'denied'],
  ])('an update of %j by an admin is %s', async (fields, expectedDecision) => {
    expect(await adminClient.update('practices', practice.id, fields)).toBe(
      expectedDecision,
    );
  });
});

describe('members', () => {
  const ALL_OFF = {
    reminderDue: false,
    prescriptionExpiring: false,
    urgentPatientAdded: false,
  };

  test.each([
    [{ language: 'de' }, 'allowed'],
    [{ language: 'fr' }, 'denied'],
    [{ pushToken: 'token-1' }, 'allowed'],
    [{ pushToken: 1 }, 'denied'],
    [{ notificationSettings: ALL_OFF }, 'allowed'],
    [{ notificationSettings: { ...ALL_OFF, reminderDue: 'no' } }, 'denied'],
    [{ notificationSettings: {} }, 'denied'],
    [{ name: '' }, 'denied'],
    [{ role: 'admin' }, 'denied'],
    [{ status: 'disabled' }, 'denied'],
    [{ locationIds: ['other-location'] }, 'denied'],
    [{ practiceId: 'other-practice' }, 'denied'],
    [{ email: 'other@example.org' }, 'denied'],
    [{ authUserId: 'other-uid' }, 'denied'],
  ])(
    'an update of %j on the own document is %s',
    async (fields, expectedDecision) => {
      const staff = await practice.addStaff();

      expect(
        await createMemberClient(staff).update('members', staff.id, fields),
      ).toBe(expectedDecision);
    },
  );

  const ACCESS_CHANGES = [
    { role: 'staff' },
    { status: 'disabled' },
    { locationIds: ['other-location'] },
  ];

  test.each(ACCESS_CHANGES)(
    "an admin cannot write %j to a colleague's document",
    async fields => {
      const colleague = await practice.addMember();

      expect(await adminClient.update('members', colleague.id, fields)).toBe(
        'denied',
      );
    },
  );

  test.each(ACCESS_CHANGES)(
    'an admin cannot write %j to the own document',
    async fields => {
      expect(
        await adminClient.update('members', practice.admin.id, fields),
      ).toBe('denied');
    },
  );

  test('a disabled member can read the own document', async () => {
    const member = await practice.addStaff({ status: 'disabled' });

    expect(await createMemberClient(member).get('members', member.id)).toBe(
      'allowed',
    );
  });

  test.each([{ status: 'active' }, { name: 'Renamed' }])(
    'a disabled member cannot write %j to the own document',
    async fields => {
      const member = await practice.addStaff({ status: 'disabled' });

      expect(
        await createMemberClient(member).update('members', member.id, fields),
      ).toBe('denied');
    },
  );

  test("a token with a member's claims and another uid is denied", async () => {
    const client = createMemberClient({
      ...practice.admin,
      authUserId: 'other-uid',
    });

    expect(await client.get('practices', practice.id)).toBe('denied');
  });
});
