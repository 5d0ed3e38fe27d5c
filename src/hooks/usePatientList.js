import { summarizePrescriptions } from '@nextword/domain/prescriptions';
import { searchPatients } from '@nextword/domain/search';
import { useMemo } from 'react';
import { selectPrescriptionsByPatientId } from '../store/documentSelectors';
import { selectSortedPatients } from '../store/patientSelectors';
import { useCalendar, useSelector } from './useSync';

export const DEFAULT_FILTER = {
  tab: 'waiting',
  query: '',
  priorities: [],
  prescriptionStatuses: [],
};

/** Returns the patients that the waiting list shows. An empty list in `filter` matches everyone. */
export function usePatientList(
  locationId,
  sortOrder,
  { tab, query, priorities, prescriptionStatuses },
) {
  const calendar = useCalendar();
  const sortedPatients = useSelector(
    selectSortedPatients,
    locationId,
    tab,
    sortOrder,
  );
  const prescriptionsByPatientId = useSelector(selectPrescriptionsByPatientId);

  const filteredPatients = useMemo(() => {
    let patients = sortedPatients;
    if (priorities.length > 0) {
      patients = patients.filter(patient =>
        priorities.includes(patient.priority),
      );
    }
    if (prescriptionStatuses.length > 0) {
      patients = patients.filter(patient => {
        const summary = summarizePrescriptions(
          patient,
          prescriptionsByPatientId.get(patient.id) ?? [],
          calendar,
        );
        return prescriptionStatuses.includes(summary?.status);
      });
    }
    return patients;
  }, [
    sortedPatients,
    priorities,
    prescriptionStatuses,
    prescriptionsByPatientId,
    calendar,
  ]);

  return useMemo(
    () => searchPatients(filteredPatients, query),
    [filteredPatients, query],
  );
}
