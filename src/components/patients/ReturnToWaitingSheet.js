import { buildStateChange, isArchived } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePatientUpdate } from '../../hooks/usePatientUpdate';
import { Button, Field, RadioRow, Sheet, Text } from '../ui';
import { getStateActionKey } from './stateAppearance';

export function ReturnToWaitingSheet({ patient, onClose }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useDateFormatter();
  const [resetAddedAt, setResetAddedAt] = useState(false);
  const [savePatient, isSaving] = usePatientUpdate(patient, onClose);
  const actionLabel = t(getStateActionKey(patient, 'waiting'));
  const date = formatTimestampDate(patient.addedAt);

  function returnToWaiting() {
    savePatient(
      buildStateChange(patient, 'waiting', { now: Date.now(), resetAddedAt }),
      t('returnToWaiting.done'),
    );
  }

  return (
    <Sheet
      title={actionLabel}
      subtitle={getFullName(patient)}
      footer={
        <Button
          label={actionLabel}
          loading={isSaving}
          onPress={returnToWaiting}
        />
      }
      onClose={onClose}
    >
      {isArchived(patient) ? (
        <Field label={t('fields.addedAt')}>
          <RadioRow
            title={t('returnToWaiting.keepDate')}
            subtitle={date}
            selected={!resetAddedAt}
            onPress={() => setResetAddedAt(false)}
          />
          <RadioRow
            title={t('returnToWaiting.resetDate')}
            selected={resetAddedAt}
            onPress={() => setResetAddedAt(true)}
          />
        </Field>
      ) : (
        <Text>{t('returnToWaiting.message', { date })}</Text>
      )}
    </Sheet>
  );
}
