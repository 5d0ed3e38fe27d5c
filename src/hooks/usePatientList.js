import { useEffect } from 'react';
import { selectListedPatients } from '../store/listSelectors';
import { selectLocationPatients } from '../store/patientSelectors';
import { prepareList } from '../store/prepareList';
import { useCalendar, useSelector, useSync } from './useSync';

export { DEFAULT_FILTER } from '../store/listSelectors';

/** Returns the patients that the waiting list shows. `filter` must keep its identity between renders. */
export function usePatientList(locationId, sortOrder, filter) {
  const { store } = useSync();
  const calendar = useCalendar();
  const patients = useSelector(selectLocationPatients, locationId);

  useEffect(() => {
    const controller = new AbortController();
    prepareList(store, locationId, controller.signal);
    return () => controller.abort();
  }, [store, locationId, patients, calendar]);

  return useSelector(selectListedPatients, locationId, sortOrder, filter);
}
