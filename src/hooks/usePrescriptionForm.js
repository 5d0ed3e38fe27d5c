import { addDays } from '@nextword/domain/dates';
import {
  createPrescriptionSchema,
  findValidityPreset,
  VALIDITY_PRESET_DAYS,
} from '@nextword/domain/prescriptionSchema';
import { isPrescriptionUsable } from '@nextword/domain/prescriptions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPrescriptions } from './useOpenPrescriptions';
import { useSaveFeedback } from './useSaveFeedback';
import { useSaveForm } from './useSaveForm';
import { useCalendar, useSync } from './useSync';

const DEFAULT_SESSIONS = 10;

function buildFormValues(prescription = {}, { today, openPrescriptions }) {
  const dates = {
    issueDate: prescription.issueDate ?? today,
    validUntil:
      prescription.validUntil ?? addDays(today, VALIDITY_PRESET_DAYS.standard),
  };
  return {
    ...dates,
    validityPreset: findValidityPreset(dates),
    doctor: prescription.doctor ?? '',
    therapyType: prescription.therapyType ?? '',
    sessions: String(prescription.sessions ?? DEFAULT_SESSIONS),
    // A usable prescription is not preselected: closing it by oversight would hide its warning.
    replacedIds: openPrescriptions
      .filter(older => !isPrescriptionUsable(older, today))
      .map(({ id }) => id),
  };
}

/** Returns the form that edits `prescription`, or that adds one for `patient` if it is undefined. */
export function usePrescriptionForm(patient, prescription) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showSaveFeedback = useSaveFeedback();
  const { today } = useCalendar();
  const { openPrescriptions, closePrescriptions } = useOpenPrescriptions(
    patient.id,
  );
  const [basePrescription] = useState(prescription);

  async function addPrescription({ replacedIds, ...values }) {
    const fields = {
      ...values,
      patientId: patient.id,
      locationId: patient.locationId,
      closedReason: null,
    };
    const result = await sync.createDocument('prescriptions', fields, {
      waitForServer: true,
    });
    await closePrescriptions(replacedIds, 'replaced');
    return result;
  }

  function updatePrescription({ replacedIds, ...values }) {
    return sync.updateDocument('prescriptions', basePrescription, values, {
      waitForServer: true,
    });
  }

  // Fixed when the form opens, so that the new prescription does not join the list during its save.
  const [replaceablePrescriptions] = useState(
    prescription ? [] : openPrescriptions,
  );
  const form = useSaveForm({
    schema: createPrescriptionSchema(today),
    defaultValues: buildFormValues(basePrescription, {
      today,
      openPrescriptions: replaceablePrescriptions,
    }),
    save: basePrescription ? updatePrescription : addPrescription,
    onSaved(result) {
      showSaveFeedback(
        result,
        t(basePrescription ? 'common.saved' : 'prescriptionForm.added'),
      );
      navigation.goBack();
    },
  });
  return { form, replaceablePrescriptions };
}
