import { PATIENT_STATES } from '@nextword/domain/constants';
import { WAITING_STATE_FIELDS } from '@nextword/domain/patientStates';
import { SLOTS } from '@nextword/domain/slots';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { buildPatient } from '../../dev/seed/documentBuilders';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import {
  createMemberClient,
  createSignedOutClient,
} from '../support/rulesClient';
import { seedPractice } from '../support/seedPractice';

const OPTIONAL_FIELDS = {
  email: 'mia@logopädie.example',
  guardianName: 'Julia Müller',
  diagnosisGroup: 'myofunctional',
  preferredSlots: SLOTS,
};

let practice;
let staff;
let client;

beforeEach(async () => {
  practice = await seedPractice();
  staff = await practice.addStaff();
  client = createMemberClient(staff);
});

function buildNewPatient(fields) {
  return buildPatient({
    practiceId: practice.id,
    locationId: practice.location.id,
    consentRecordedBy: staff.id,
    ...fields,
  });
}

function createAsAdmin(fields) {
  const patient = buildNewPatient({
    consentRecordedBy: practice.admin.id,
    ...fields,
  });
  return createMemberClient(practice.admin).createSynced('patients', patient);
}

describe('creating a patient', () => {
  test('is allowed with every optional field', async () => {
    expect(
      await client.createSynced('patients', buildNewPatient(OPTIONAL_FIELDS)),
    ).toBe('allowed');
  });

  test.each([
    ['a blank firstName', { firstName: ' ' }],
    ['a lastName of 101 characters', { lastName: 'x'.repeat(101) }],
    ['a blank diagnosis', { diagnosis: '' }],
    ['a diagnosis of 501 characters', { diagnosis: 'x'.repeat(501) }],
    ['notes of 10,001 characters', { notes: 'x'.repeat(10001) }],
    ['a birthDate in another format', { birthDate: '15.03.2021' }],
    ['letters in the phone', { phone: 'call me' }],
    ['an email without a domain', { email: 'mia@' }],
    ['a numeric guardianName', { guardianName: 7 }],
    ['an unknown priority', { priority: 'highest' }],
    ['an unknown diagnosisGroup', { diagnosisGroup: 'other' }],
    ['an unknown slot', { preferredSlots: ['sun_morning'] }],
    ['two slots in one entry', { preferredSlots: ['mon_morning,tue_morning'] }],
    ['a text addedAt', { addedAt: '2026-01-01' }],
    ['no consent', { consent: false }],
    ["another member's consent record", { consentRecordedBy: 'other-member' }],
    ['an importId', { importId: 'import-1' }],
    ['a state other than waiting', { state: 'archived' }],
    ['a therapist while waiting', { therapistId: 'therapist-1' }],
    ['an unknown field', { isPremium: true }],
  ])('is denied with %s', async (description, fields) => {
    expect(await client.createSynced('patients', buildNewPatient(fields))).toBe(
      'denied',
    );
  });

  test('is denied with a missing field', async () => {
    expect(
      await client.createSynced('patients', omit(buildNewPatient(), 'notes')),
    ).toBe('denied');
  });

  test('is denied at an archived location', async () => {
    const location = await practice.addLocation({ archived: true });

    expect(await createAsAdmin({ locationId: location.id })).toBe('denied');
  });

  test("is denied at another practice's location", async () => {
    const otherPractice = await seedPractice();

    expect(await createAsAdmin({ locationId: otherPractice.location.id })).toBe(
      'denied',
    );
  });

  test('is denied when the id has a tombstone', async () => {
    const patient = buildNewPatient();
    await writeDocuments({
      tombstones: [{ id: `${patient.id}_${patient.locationId}` }],
    });

    expect(await client.createSynced('patients', patient)).toBe('denied');
  });

  test('a member can first get the missing document', async () => {
    expect(await client.get('patients', 'missing-patient')).toBe('allowed');
  });

  test('a signed-out client cannot get a missing document', async () => {
    expect(
      await createSignedOutClient().get('patients', 'missing-patient'),
    ).toBe('denied');
  });
});

describe('updating a patient', () => {
  test.each([
    ['a client-chosen updatedAt', { updatedAt: 1800000000000 }],
    ['another member as updatedBy', { updatedBy: 'other-member' }],
    ['a null lastMutationId', { lastMutationId: null }],
    ['another practiceId', { practiceId: 'other-practice' }],
    ['withdrawn consent', { consent: false }],
    ['another consentAt', { consentAt: 1700000000000 }],
    ['an importId', { importId: 'import-1' }],
    ['a blank diagnosis', { diagnosis: '' }],
    [
      'an archived state without a reason',
      { state: 'archived', archivedAt: 1800000000000 },
    ],
    [
      'place_found without a therapist',
      { state: 'place_found', placedAt: 1800000000000 },
    ],
  ])('is denied with %s', async (description, fields) => {
    const patient = await practice.addPatient();

    expect(await client.updateSynced('patients', patient.id, fields)).toBe(
      'denied',
    );
  });

  test('an admin cannot change locationId directly', async () => {
    const patient = await practice.addPatient();
    const location = await practice.addLocation({ name: 'North' });

    expect(
      await createMemberClient(practice.admin).updateSynced(
        'patients',
        patient.id,
        { locationId: location.id },
      ),
    ).toBe('denied');
  });

  test('is allowed for an imported patient who has no diagnosis', async () => {
    const patient = await practice.addPatient({
      diagnosis: '',
      importId: 'import-1',
    });

    expect(
      await client.updateSynced('patients', patient.id, { priority: 'high' }),
    ).toBe('allowed');
  });

  test("is denied with another location's therapist", async () => {
    const patient = await practice.addPatient({ state: 'place_found' });
    const location = await practice.addLocation({ name: 'North' });
    const therapist = await practice.addTherapist({ locationId: location.id });

    expect(
      await client.updateSynced('patients', patient.id, {
        therapistId: therapist.id,
      }),
    ).toBe('denied');
  });

  test('is denied with an unknown assignedSlot', async () => {
    const patient = await practice.addPatient({ state: 'place_found' });

    expect(
      await client.updateSynced('patients', patient.id, {
        assignedSlot: 'sun_night',
      }),
    ).toBe('denied');
  });

  test('restoring is denied at an archived location', async () => {
    const location = await practice.addLocation({ archived: true });
    const patient = await practice.addPatient({
      state: 'archived',
      locationId: location.id,
    });

    expect(
      await createMemberClient(practice.admin).updateSynced(
        'patients',
        patient.id,
        WAITING_STATE_FIELDS,
      ),
    ).toBe('denied');
  });

  test.each([
    ['waiting', ['waiting', 'place_found', 'archived']],
    ['place_found', ['waiting', 'place_found', 'in_treatment', 'archived']],
    ['in_treatment', ['in_treatment', 'archived']],
    ['archived', ['waiting', 'archived']],
  ])('state %s can be followed only by %j', async (state, expectedStates) => {
    const therapist = await practice.addTherapist();
    const placement = {
      therapistId: therapist.id,
      assignedSlot: 'sat_evening',
    };

    const allowedStates = [];
    for (const nextState of PATIENT_STATES) {
      const patient = await practice.addPatient({ ...OPTIONAL_FIELDS, state });
      const nextPatient = buildPatient({
        state: nextState,
        ...(nextState !== 'waiting' && placement),
      });
      const fields = pick(nextPatient, Object.keys(WAITING_STATE_FIELDS));
      if (
        (await client.updateSynced('patients', patient.id, fields)) ===
        'allowed'
      ) {
        allowedStates.push(nextState);
      }
    }

    expect(allowedStates).toEqual(expectedStates);
  });
});

test('staff cannot list patients without a location filter', async () => {
  expect(await client.list('patients', { practiceId: practice.id })).toBe(
    'denied',
  );
});
