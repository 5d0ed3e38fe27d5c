import { buildStateChange } from '@nextword/domain/patientStates';
import { isPrescriptionUsable } from '@nextword/domain/prescriptions';
import { getFullName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPrescriptions } from '../../hooks/useOpenPrescriptions';
import { usePatientUpdate } from '../../hooks/usePatientUpdate';
import { useCalendar } from '../../hooks/useSync';
import { PrescriptionChecklist } from '../prescriptions/PrescriptionChecklist';
import { Banner, Button, Field, Sheet, Text } from '../ui';

export function StartTreatmentSheet({ patient, onClose }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { openPrescriptions, closePrescriptions } = useOpenPrescriptions(
    patient.id,
  );
  const nextPrescription = openPrescriptions.find(prescription =>
    isPrescriptionUsable(prescription, today),
  );
  const [startedIds, setStartedIds] = useState(
    nextPrescription ? [nextPrescription.id] : [],
  );

  const [savePatient, isSaving] = usePatientUpdate(
    patient,
    async ({ status }) => {
      onClose();
      if (status !== 'conflict') {
        await closePrescriptions(startedIds, 'started');
      }
    },
  );

  function startTreatment() {
    savePatient(
      buildStateChange(patient, 'in_treatment', { now: Date.now() }),
      t('startTreatment.done'),
    );
  }

  return (
    <Sheet
      title={t('stateActions.in_treatment')}
      subtitle={getFullName(patient)}
      footer={
        <Button
          label={t('stateActions.in_treatment')}
          loading={isSaving}
          onPress={startTreatment}
        />
      }
      onClose={onClose}
    >
      <Text>{t('startTreatment.message')}</Text>
      {!nextPrescription && (
        <Banner message={t('startTreatment.noPrescription')} />
      )}
      {openPrescriptions.length > 0 && (
        <Field
          label={t('startTreatment.markStarted')}
          hint={t('prescriptions.closeHint')}
        >
          <PrescriptionChecklist
            prescriptions={openPrescriptions}
            checkedIds={startedIds}
            onChange={setStartedIds}
          />
        </Field>
      )}
    </Sheet>
  );
}
