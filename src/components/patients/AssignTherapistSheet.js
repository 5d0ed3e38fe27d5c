import { buildStateChange, isAssigned } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientUpdate } from '../../hooks/usePatientUpdate';
import { useSelector } from '../../hooks/useSync';
import { selectActiveCapacities } from '../../store/therapistSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { NoTherapistsMessage } from '../therapists/NoTherapistsMessage';
import { TherapistOptionList } from '../therapists/TherapistOptionList';
import { Banner, Button, Sheet } from '../ui';

/** Places a waiting patient, or changes the therapist of a placed one. */
export function AssignTherapistSheet({ patient, onClose }) {
  const { t } = useTranslation();
  const capacities = useSelector(
    selectActiveCapacities,
    patient.locationId,
  ).filter(({ therapist }) => therapist.id !== patient.therapistId);
  const [therapistId, setTherapistId] = useState(
    capacities.length === 1 ? capacities[0].therapist.id : null,
  );
  const [savePatient, isSaving] = usePatientUpdate(patient, onClose);
  const selected = capacities.find(
    ({ therapist }) => therapist.id === therapistId,
  );

  function assignTherapist() {
    const fields = isAssigned(patient)
      ? { therapistId, assignedSlot: null }
      : buildStateChange(patient, 'place_found', {
          now: Date.now(),
          therapistId,
        });
    savePatient(
      fields,
      t('assignTherapist.done', { name: selected.therapist.name }),
    );
  }

  const footer = (
    <>
      {selected?.freeSlots <= 0 && !isSaving && (
        <Banner
          message={t('assignTherapist.overbooked', {
            name: selected.therapist.name,
          })}
        />
      )}
      <Button
        label={t('assignTherapist.submit')}
        disabled={!selected}
        loading={isSaving}
        onPress={assignTherapist}
      />
    </>
  );
  return (
    <Sheet
      title={t(
        isAssigned(patient)
          ? 'assignTherapist.changeTitle'
          : 'stateActions.place_found',
      )}
      subtitle={joinDetails(getFullName(patient), patient.diagnosis)}
      footer={capacities.length > 0 && footer}
      onClose={onClose}
    >
      {capacities.length === 0 && (
        <NoTherapistsMessage
          locationId={patient.locationId}
          title={t('assignTherapist.noneTitle')}
        />
      )}
      <TherapistOptionList
        capacities={capacities}
        value={therapistId}
        onChange={setTherapistId}
      />
    </Sheet>
  );
}
