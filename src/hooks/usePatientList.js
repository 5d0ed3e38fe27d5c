import { useEffect } from 'react';
import { selectListedPatients } from '../store/listSelectors';
import { selectLocationPatients } from '../store/patientSelectors';
import { prepareListKeys } from '../store/prepareListKeys';
import { useCalendar, useSelector } from './useSync';

export { DEFAULT_FILTER } from '../store/listSelectors';

/** Returns the patients that the waiting list shows. `filter` must keep its identity between renders. */
export function usePatientList(locationId, sortOrder, filter) {
  const calendar = useCalendar();
  const patients = useSelector(selectLocationPatients, locationId);

  useEffect(() => {
    const controller = new AbortController();
    prepareListKeys(patients, calendar, controller.signal);
    return () => controller.abort();
  }, [patients, calendar]);

  return useSelector(selectListedPatients, locationId, sortOrder, filter);
}
