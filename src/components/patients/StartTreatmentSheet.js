import { buildStateChange } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useTranslation } from 'react-i18next';
import { usePatientUpdate } from '../../hooks/usePatientUpdate';
import { Button, Sheet, Text } from '../ui';

export function StartTreatmentSheet({ patient, onClose }) {
  const { t } = useTranslation();
  const [savePatient, isSaving] = usePatientUpdate(patient, onClose);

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
    </Sheet>
  );
}
