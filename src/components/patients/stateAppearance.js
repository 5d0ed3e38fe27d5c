import { isArchived } from '@nextword/domain/patientStates';

export const STATE_APPEARANCES = {
  waiting: { icon: 'timer-sand', tone: 'primary' },
  place_found: { icon: 'calendar-check-outline', tone: 'info' },
  in_treatment: { icon: 'account-voice', tone: 'success' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
};

/** Returns the locale key of the action that moves `patient` to `nextState`. */
export function getStateActionKey(patient, nextState) {
  return isArchived(patient)
    ? 'stateActions.restore'
    : `stateActions.${nextState}`;
}
