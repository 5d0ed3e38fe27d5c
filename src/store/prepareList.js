import { getSearchText } from '@nextword/domain/search';
import { getSortKeyGetters, SORT_ORDERS } from '@nextword/domain/waitingList';
import chunk from 'lodash/chunk';
import {
  selectLocationPatients,
  selectSortedLocationPatients,
} from './patientSelectors';
import { selectCalendar } from './practiceSelectors';

const PATIENTS_PER_TASK = 100;

function createKeyTasks(state, locationId) {
  const keyGetters = [
    getSearchText,
    ...Object.values(getSortKeyGetters(selectCalendar(state))),
  ];
  return chunk(
    selectLocationPatients(state, locationId),
    PATIENTS_PER_TASK,
  ).map(
    patients => () => keyGetters.forEach(getKey => patients.forEach(getKey)),
  );
}

function createSortTasks(store, locationId) {
  return SORT_ORDERS.map(
    sortOrder => () =>
      selectSortedLocationPatients(store.getState(), locationId, sortOrder),
  );
}

/** Caches the search texts and each sort order in short tasks, so that no keystroke or tap has to. */
export async function prepareList(store, locationId, signal) {
  const tasks = [
    ...createKeyTasks(store.getState(), locationId),
    ...createSortTasks(store, locationId),
  ];
  for (const runTask of tasks) {
    await new Promise(resolve => setTimeout(resolve));
    if (signal.aborted) {
      return;
    }
    runTask();
  }
}
