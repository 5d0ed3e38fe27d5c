import { getCalendarDate } from '@nextword/domain/dates';
import {
  buildNewPatientFields,
  buildPatientUpdateFields,
  createPatientSchema,
} from '@nextword/domain/patientSchema';
import { canChangeLocation } from '@nextword/domain/patientStates';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDocument } from '../store/documentSelectors';
import { selectDefaultLocationId } from '../store/locationSelectors';
import { selectMember } from '../store/practiceSelectors';
import { useSaveFeedback } from './useSaveFeedback';
import { useSaveForm } from './useSaveForm';
import { useCalendar, useSelector, useSync } from './useSync';

function buildFormValues(patient = {}, { today, timeZone, defaultLocationId }) {
  return {
    firstName: patient.firstName ?? '',
    lastName: patient.lastName ?? '',
    birthDate: patient.birthDate ?? '',
    diagnosis: patient.diagnosis ?? '',
    diagnosisGroup: patient.diagnosisGroup ?? null,
    priority: patient.priority ?? 'normal',
    phone: patient.phone ?? '',
    email: patient.email ?? '',
    guardianName: patient.guardianName ?? '',
    preferredSlots: patient.preferredSlots ?? [],
    locationId: patient.locationId ?? defaultLocationId,
    addedDate: patient.addedAt
      ? getCalendarDate(patient.addedAt, timeZone)
      : today,
    notes: patient.notes ?? '',
    consent: patient.consent ?? false,
  };
}

/** Returns the form that edits `patient`, or that adds a patient if it is undefined. */
export function usePatientForm(patient) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showSaveFeedback = useSaveFeedback();
  const { today, timeZone } = useCalendar();
  const member = useSelector(selectMember);
  const defaultLocationId = useSelector(selectDefaultLocationId);
  const [basePatient] = useState(patient);
  const isDiagnosisOptional = basePatient?.diagnosis === '';
  const schema = useMemo(
    () => createPatientSchema(today, { isDiagnosisOptional }),
    [today, isDiagnosisOptional],
  );

  function addPatient(values) {
    const fields = buildNewPatientFields(values, {
      now: Date.now(),
      timeZone,
      memberId: member.id,
    });
    return sync.createDocument('patients', fields, { waitForServer: true });
  }

  async function updatePatient({ locationId, ...values }) {
    const fields = buildPatientUpdateFields(basePatient, values, {
      now: Date.now(),
      timeZone,
    });
    const result = await sync.updateDocument('patients', basePatient, fields, {
      waitForServer: true,
    });
    if (locationId === basePatient.locationId) {
      return result;
    }
    const updatedPatient =
      selectDocument(sync.store.getState(), 'patients', basePatient.id) ??
      basePatient;
    const moveResult = await sync.movePatient(updatedPatient, locationId, {
      waitForServer: result.status !== 'queued',
    });
    return result.status === 'conflict' ? result : moveResult;
  }

  function closeForm(result) {
    showSaveFeedback(
      result,
      t(basePatient ? 'common.saved' : 'patientForm.added'),
    );
    if (basePatient) {
      navigation.goBack();
    } else {
      navigation.replace('PatientDetail', { patientId: result.documentId });
    }
  }

  const form = useSaveForm({
    schema,
    defaultValues: buildFormValues(basePatient, {
      today,
      timeZone,
      defaultLocationId,
    }),
    save: basePatient ? updatePatient : addPatient,
    onSaved: closeForm,
  });
  return {
    form,
    isLocationLocked: Boolean(basePatient) && !canChangeLocation(basePatient),
  };
}
