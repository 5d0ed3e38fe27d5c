import { getNextStates } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../ui';
import { getStateActionKey, STATE_APPEARANCES } from './stateAppearance';

export function PatientMenu({ patient, onChangeState }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const stateActions = getNextStates(patient.state).map(nextState => ({
    ...STATE_APPEARANCES[nextState],
    label: t(getStateActionKey(patient, nextState)),
    onPress: () => onChangeState(nextState),
  }));

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={getFullName(patient)}
          actions={stateActions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
