import { getSearchText } from '@nextword/domain/search';
import { getSortKeyGetters } from '@nextword/domain/waitingList';
import chunk from 'lodash/chunk';

const PATIENTS_PER_TASK = 100;

/** Fills the caches of search texts and sort keys in short tasks, so that no keystroke has to. */
export async function prepareListKeys(patients, calendar, signal) {
  const keyGetters = [
    getSearchText,
    ...Object.values(getSortKeyGetters(calendar)),
  ];
  for (const taskPatients of chunk(patients, PATIENTS_PER_TASK)) {
    await new Promise(resolve => setTimeout(resolve));
    if (signal.aborted) {
      return;
    }
    keyGetters.forEach(getKey => taskPatients.forEach(getKey));
  }
}
