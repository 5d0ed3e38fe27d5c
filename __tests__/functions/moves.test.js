import { handleMovePatient } from '../../functions/src/locations/movePatient';
import { handleMoveTherapist } from '../../functions/src/locations/moveTherapist';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { readServerDocument, seedPractice } from '../support/seedPractice';

let practice;
let north;

beforeEach(async () => {
  practice = await seedPractice();
  north = await practice.addLocation({ name: 'North' });
});

describe('movePatient', () => {
  function movePatient(
    patient,
    { caller = practice.admin, ...overrides } = {},
  ) {
    return handleMovePatient(createHandlerContext(caller), {
      mutationId: 'move',
      patientId: patient.id,
      locationId: north.id,
      baseUpdatedAt: patient.updatedAt,
      previousMutationIds: [],
      ...overrides,
    });
  }

  test('sets the location and the mutation id', async () => {
    const patient = await practice.addPatient();

    expect(await movePatient(patient)).toEqual({ status: 'committed' });
    expect(await readServerDocument('patients', patient.id)).toMatchObject({
      locationId: north.id,
      lastMutationId: 'move',
    });
  });

  test('changes only locationId and updatedAt of the children', async () => {
    const patient = await practice.addPatient();
    const prescription = await practice.addPrescription(patient, {
      updatedBy: 'colleague',
    });
    const contact = await practice.addContact(patient, {
      updatedBy: 'colleague',
    });

    await movePatient(patient);

    const { updatedAt } = await readServerDocument('patients', patient.id);
    const changes = { locationId: north.id, updatedAt };
    expect(await practice.readCollection('prescriptions')).toEqual([
      { ...prescription, ...changes },
    ]);
    expect(await practice.readCollection('contacts')).toEqual([
      { ...contact, ...changes },
    ]);
  });

  test('leaves another patient’s children where they are', async () => {
    const contact = await practice.addContact(await practice.addPatient());

    await movePatient(await practice.addPatient());

    expect(await practice.readCollection('contacts')).toEqual([contact]);
  });

  test('writes one tombstone and one audit entry when it is sent twice', async () => {
    const patient = await practice.addPatient();
    await movePatient(patient);

    expect(await movePatient(patient)).toEqual({ status: 'committed' });
    expect(await practice.readCollection('tombstones')).toMatchObject([
      { entityId: patient.id, locationId: practice.location.id },
    ]);
    expect(await practice.readCollection('audit')).toMatchObject([
      { action: 'patient_moved', patientId: patient.id },
    ]);
  });

  test('reports a conflict and keeps a patient who changed in the meantime', async () => {
    const patient = await practice.addPatient();

    const result = await movePatient(patient, {
      baseUpdatedAt: patient.updatedAt - 1,
    });

    expect(result).toEqual({ status: 'conflict' });
    expect(await readServerDocument('patients', patient.id)).toEqual(patient);
  });

  test.each([
    ['place_found', 'patient_assigned'],
    ['in_treatment', 'patient_assigned'],
    ['archived', null],
  ])('has for state %s the rejection code %s', async (state, expectedCode) => {
    const patient = await practice.addPatient({ state });

    expect(await getRejectionCode(movePatient(patient))).toBe(expectedCode);
  });

  test('rejects an archived target', async () => {
    const west = await practice.addLocation({ name: 'West', archived: true });

    const call = movePatient(await practice.addPatient(), {
      locationId: west.id,
    });

    expect(await getRejectionCode(call)).toBe('location_archived');
  });

  test.each([
    [['Centre', 'North'], null],
    [['Centre'], 'location_not_granted'],
    [['North'], 'not_found'],
  ])(
    'has for staff of %j the rejection code %s',
    async (locationNames, expectedCode) => {
      const locationIds = [practice.location, north]
        .filter(({ name }) => locationNames.includes(name))
        .map(({ id }) => id);
      const caller = await practice.addStaff({ locationIds });

      const call = movePatient(await practice.addPatient(), { caller });

      expect(await getRejectionCode(call)).toBe(expectedCode);
    },
  );
});

describe('moveTherapist', () => {
  let therapist;

  beforeEach(async () => {
    therapist = await practice.addTherapist();
  });

  function moveTherapist() {
    return handleMoveTherapist(createHandlerContext(practice.admin), {
      therapistId: therapist.id,
      locationId: north.id,
    });
  }

  test('sets the location and keeps lastMutationId', async () => {
    await moveTherapist();

    expect(await readServerDocument('therapists', therapist.id)).toMatchObject({
      locationId: north.id,
      lastMutationId: therapist.lastMutationId,
    });
  });

  test('leaves a tombstone only at the old location when it is sent twice', async () => {
    await moveTherapist();
    await moveTherapist();

    expect(await practice.readCollection('tombstones')).toMatchObject([
      { entityId: therapist.id, locationId: practice.location.id },
    ]);
  });

  test.each([
    ['place_found', 'therapist_has_patients'],
    ['in_treatment', 'therapist_has_patients'],
    ['archived', null],
  ])(
    'has with a patient in state %s the rejection code %s',
    async (state, expectedCode) => {
      await practice.addPatient({ state, therapistId: therapist.id });

      expect(await getRejectionCode(moveTherapist())).toBe(expectedCode);
    },
  );
});
