// firestore.rules enforces the same transitions.
const NEXT_STATES = {
  waiting: ['place_found', 'archived'],
  place_found: ['in_treatment', 'waiting', 'archived'],
  in_treatment: ['archived'],
  archived: ['waiting'],
};

/** The state fields of a new patient and of one who returns to waiting. */
export const WAITING_STATE_FIELDS = {
  state: 'waiting',
  therapistId: null,
  assignedSlot: null,
  placedAt: null,
  treatmentStartAt: null,
  archivedAt: null,
  archiveReason: null,
};

export function getNextStates(state) {
  return NEXT_STATES[state];
}

export function isTransitionAllowed(state, nextState) {
  return NEXT_STATES[state].includes(nextState);
}

export function isArchived(patient) {
  return patient.state === 'archived';
}

/** Returns whether the patient occupies one of their therapist's weekly slots. */
export function isAssigned(patient) {
  return patient.state === 'place_found' || patient.state === 'in_treatment';
}

export function canChangeLocation(patient) {
  return !isAssigned(patient);
}

/**
 * Returns the fields that move `patient` to `nextState`.
 *
 * @param {object} options `now`, and per state: `therapistId` and an optional `assignedSlot`
 *   (place_found), `archiveReason` (archived), an optional `resetAddedAt` (waiting).
 */
export function buildStateChange(
  patient,
  nextState,
  {
    now,
    therapistId,
    assignedSlot = null,
    archiveReason,
    resetAddedAt = false,
  },
) {
  if (!isTransitionAllowed(patient.state, nextState)) {
    throw new Error(
      `Transition from state ${patient.state} to ${nextState} is not allowed`,
    );
  }
  switch (nextState) {
    case 'place_found':
      if (!therapistId) {
        throw new Error('therapistId is required for state place_found');
      }
      return { state: nextState, therapistId, assignedSlot, placedAt: now };
    case 'in_treatment':
      return { state: nextState, treatmentStartAt: now };
    case 'archived':
      if (!archiveReason) {
        throw new Error('archiveReason is required for state archived');
      }
      return { state: nextState, archivedAt: now, archiveReason };
    default:
      return resetAddedAt
        ? { ...WAITING_STATE_FIELDS, addedAt: now }
        : WAITING_STATE_FIELDS;
  }
}
