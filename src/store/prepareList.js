import { getSearchText } from '@nextword/domain/search';
import { getSortKeyGetters, SORT_ORDERS } from '@nextword/domain/waitingList';
import chunk from 'lodash/chunk';
import { ALL_LOCATIONS } from './locationSelectors';
import {
  selectLocationPatients,
  selectSortedLocationPatients,
} from './patientSelectors';
import { selectCalendar } from './practiceSelectors';

const PATIENTS_PER_TASK = 100;

function createKeyTasks(patients, keyGetters) {
  return chunk(patients, PATIENTS_PER_TASK).map(
    taskPatients => () =>
      keyGetters.forEach(getKey => taskPatients.forEach(getKey)),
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
  const state = store.getState();
  const tasks = [
    // A search without a result also looks at the other locations.
    ...createKeyTasks(selectLocationPatients(state, ALL_LOCATIONS), [
      getSearchText,
    ]),
    ...createKeyTasks(
      selectLocationPatients(state, locationId),
      Object.values(getSortKeyGetters(selectCalendar(state))),
    ),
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
