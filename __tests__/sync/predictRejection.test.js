import {
  buildLocation,
  buildMember,
  buildPatient,
  buildPrescription,
  buildTherapist,
} from '../../dev/seed/documentBuilders';
import { buildMutation } from '../../src/sync/mutations';
import { predictRejection } from '../../src/sync/predictRejection';

const STAFF = buildMember({
  role: 'staff',
  locationIds: ['location-1', 'archived-location'],
});

function buildTable(...records) {
  return new Map(records.map(record => [record.id, record]));
}

function predictEdit({
  type = 'update',
  collectionName = 'patients',
  document,
  fields,
}) {
  const tables = {
    locations: buildTable(
      buildLocation({ id: 'location-1' }),
      buildLocation({ id: 'archived-location', archived: true }),
    ),
    therapists: buildTable(buildTherapist({ id: 'therapist-2' })),
    [collectionName]: buildTable(document),
  };
  return predictRejection(
    buildMutation({ type, collectionName, document, fields }),
    tables,
    STAFF,
  );
}

test.each([
  [
    { state: 'place_found' },
    { state: 'place_found', therapistId: 'therapist-2' },
    null,
  ],
  [{ state: 'in_treatment' }, { state: 'waiting' }, 'state_changed'],
  [{ state: 'waiting' }, { therapistId: 'therapist-2' }, 'state_changed'],
  [
    { state: 'place_found' },
    { therapistId: 'therapist-3' },
    'therapist_unavailable',
  ],
  [
    { state: 'archived', locationId: 'archived-location' },
    { state: 'waiting' },
    'location_archived',
  ],
  [
    { state: 'archived', locationId: 'archived-location' },
    { notes: 'Called' },
    null,
  ],
])(
  'updating the patient %j with %j gives %s',
  (overrides, fields, expected) => {
    expect(predictEdit({ document: buildPatient(overrides), fields })).toBe(
      expected,
    );
  },
);

test.each([
  ['place_found', 'location-1', 'patient_assigned'],
  ['waiting', 'archived-location', 'location_archived'],
  ['waiting', 'other-location', 'location_not_granted'],
])(
  'moving a patient in state %s to %s gives %s',
  (state, locationId, expected) => {
    expect(
      predictEdit({
        type: 'move',
        document: buildPatient({ state }),
        fields: { locationId },
      }),
    ).toBe(expected);
  },
);

test("a latest start date before the prescription's current issue date is refused", () => {
  const errorCode = predictEdit({
    collectionName: 'prescriptions',
    document: buildPrescription({ issueDate: '2027-03-15' }),
    fields: { validUntil: '2027-03-14' },
  });

  expect(errorCode).toBe('prescription_dates_changed');
});
