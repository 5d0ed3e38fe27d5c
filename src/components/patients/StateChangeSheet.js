import { useState } from 'react';
import { ArchiveSheet } from './ArchiveSheet';
import { AssignTherapistSheet } from './AssignTherapistSheet';
import { ReturnToWaitingSheet } from './ReturnToWaitingSheet';
import { StartTreatmentSheet } from './StartTreatmentSheet';

const SHEETS = {
  waiting: ReturnToWaitingSheet,
  place_found: AssignTherapistSheet,
  in_treatment: StartTreatmentSheet,
  archived: ArchiveSheet,
};

export function StateChangeSheet({ patient, nextState, onClose }) {
  const [basePatient] = useState(patient);
  const StateSheet = SHEETS[nextState];
  return <StateSheet patient={basePatient} onClose={onClose} />;
}
