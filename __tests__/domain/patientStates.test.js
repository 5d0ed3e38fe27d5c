import {
  buildStateChange,
  canChangeLocation,
} from '@nextword/domain/patientStates';

const now = 1800000000000;
const CLEARED_FIELDS = {
  state: 'waiting',
  therapistId: null,
  assignedSlot: null,
  placedAt: null,
  treatmentStartAt: null,
  archivedAt: null,
  archiveReason: null,
};

test('waiting to place_found records the therapist, the slot and the time', () => {
  const fields = buildStateChange({ state: 'waiting' }, 'place_found', {
    now,
    therapistId: 'therapist-1',
    assignedSlot: 'tue_afternoon',
  });

  expect(fields).toEqual({
    state: 'place_found',
    therapistId: 'therapist-1',
    assignedSlot: 'tue_afternoon',
    placedAt: now,
  });
});

test('waiting to place_found requires a therapist', () => {
  expect(() =>
    buildStateChange({ state: 'waiting' }, 'place_found', { now }),
  ).toThrow('therapistId is required');
});

test('place_found to in_treatment sets treatmentStartAt', () => {
  expect(
    buildStateChange({ state: 'place_found' }, 'in_treatment', { now }),
  ).toEqual({ state: 'in_treatment', treatmentStartAt: now });
});

test.each(['waiting', 'place_found', 'in_treatment'])(
  '%s to archived records the reason and the time',
  state => {
    const fields = buildStateChange({ state }, 'archived', {
      now,
      archiveReason: 'withdrew',
    });

    expect(fields).toEqual({
      state: 'archived',
      archivedAt: now,
      archiveReason: 'withdrew',
    });
  },
);

test('archiving requires a reason', () => {
  expect(() =>
    buildStateChange({ state: 'waiting' }, 'archived', { now }),
  ).toThrow('archiveReason is required');
});

test.each(['place_found', 'archived'])(
  '%s to waiting clears the placement and keeps addedAt',
  state => {
    expect(buildStateChange({ state }, 'waiting', { now })).toEqual(
      CLEARED_FIELDS,
    );
  },
);

test('restoring can restart the waiting time', () => {
  expect(
    buildStateChange({ state: 'archived' }, 'waiting', {
      now,
      resetAddedAt: true,
    }),
  ).toEqual({ ...CLEARED_FIELDS, addedAt: now });
});

test.each([
  ['waiting', 'in_treatment'],
  ['in_treatment', 'waiting'],
  ['in_treatment', 'place_found'],
  ['archived', 'place_found'],
  ['archived', 'in_treatment'],
])('%s to %s is not allowed', (state, nextState) => {
  expect(() =>
    buildStateChange({ state }, nextState, { now, therapistId: 'therapist-1' }),
  ).toThrow('is not allowed');
});

test.each([
  ['waiting', true],
  ['place_found', false],
  ['in_treatment', false],
  ['archived', true],
])('canChangeLocation in state %s is %s', (state, expected) => {
  expect(canChangeLocation({ state })).toBe(expected);
});
