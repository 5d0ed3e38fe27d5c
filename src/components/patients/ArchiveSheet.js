import { ARCHIVE_REASONS } from '@nextword/domain/constants';
import { buildStateChange } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientUpdate } from '../../hooks/usePatientUpdate';
import { Button, Field, RadioRow, Sheet } from '../ui';

export function ArchiveSheet({ patient, onClose }) {
  const { t } = useTranslation();
  const [archiveReason, setArchiveReason] = useState(
    patient.state === 'in_treatment' ? 'treatment_completed' : null,
  );
  const [savePatient, isSaving] = usePatientUpdate(patient, onClose);

  function archivePatient() {
    savePatient(
      buildStateChange(patient, 'archived', { now: Date.now(), archiveReason }),
      t('archivePatient.done'),
    );
  }

  return (
    <Sheet
      title={t('archivePatient.title')}
      subtitle={getFullName(patient)}
      footer={
        <Button
          label={t('stateActions.archived')}
          disabled={!archiveReason}
          loading={isSaving}
          onPress={archivePatient}
        />
      }
      onClose={onClose}
    >
      <Field label={t('fields.archiveReason')}>
        {ARCHIVE_REASONS.map(reason => (
          <RadioRow
            key={reason}
            title={t(`archiveReasons.${reason}`)}
            selected={reason === archiveReason}
            onPress={() => setArchiveReason(reason)}
          />
        ))}
      </Field>
    </Sheet>
  );
}
