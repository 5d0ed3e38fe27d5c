import { selectLocationTherapists } from '../store/therapistSelectors';
import { useLocationOptions } from './useLocationOptions';
import { useDocument, useSelector } from './useSync';

const FIELD_NAMES_BY_ERROR_CODE = {
  location_archived: 'locationId',
  location_not_granted: 'locationId',
  therapist_unavailable: 'therapistId',
};

/** Returns the `fieldName` and the `options` that would resolve `errorCode`, or null. */
export function useCorrection(reviewItem, errorCode) {
  const patient = useDocument('patients', reviewItem.patientId);
  const therapists = useSelector(selectLocationTherapists, patient?.locationId);
  const locationOptions = useLocationOptions({ includeAll: false });

  const fieldName = FIELD_NAMES_BY_ERROR_CODE[errorCode];
  if (!reviewItem.fields[fieldName]) {
    return null;
  }
  const options =
    fieldName === 'locationId'
      ? locationOptions
      : therapists
          .filter(therapist => therapist.active)
          .map(({ id, name }) => ({ value: id, label: name }));
  return options.length > 0 ? { fieldName, options } : null;
}
