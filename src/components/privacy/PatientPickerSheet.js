import { useSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { selectIsLocationLoaded } from '../../store/syncSelectors';
import { PlaceholderList, Sheet } from '../ui';
import { PatientSearch } from './PatientSearch';

/** Picks a patient of any location and state, and closes. */
export function PatientPickerSheet({ title, onSelect, onClose }) {
  const isLoaded = useSelector(selectIsLocationLoaded, ALL_LOCATIONS);

  function selectPatient(patient) {
    onClose();
    onSelect(patient);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isLoaded ? (
        <PatientSearch onSelect={selectPatient} />
      ) : (
        <PlaceholderList count={3} />
      )}
    </Sheet>
  );
}
