import { getNextStates } from '@nextword/domain/patientStates';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactLogCard } from '../../components/contacts/ContactLogCard';
import {
  ContentArea,
  RecordGoneLayout,
  StackLayout,
} from '../../components/layout';
import { AssignedTherapistCard } from '../../components/patients/AssignedTherapistCard';
import { PatientDetailsCard } from '../../components/patients/PatientDetailsCard';
import { PatientHeaderCard } from '../../components/patients/PatientHeaderCard';
import { PatientMenu } from '../../components/patients/PatientMenu';
import { getStateActionKey } from '../../components/patients/stateAppearance';
import { StateChangeSheet } from '../../components/patients/StateChangeSheet';
import { StateSelector } from '../../components/patients/StateSelector';
import { WaitEstimateCard } from '../../components/planning/WaitEstimateCard';
import { PrescriptionsCard } from '../../components/prescriptions/PrescriptionsCard';
import { Button, IconButton } from '../../components/ui';
import { useDocument, useSync } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';

function useReadLog(patientId) {
  const sync = useSync();
  const toast = useToast();
  const logRead = useEffectEvent(id => sync.logRead(id).catch(toast.showError));
  // A move can remove the patient from the cache for a moment, which is not a second opening.
  const loggedPatientIdRef = useRef(null);
  useEffect(() => {
    if (patientId && patientId !== loggedPatientIdRef.current) {
      loggedPatientIdRef.current = patientId;
      logRead(patientId);
    }
  }, [patientId]);
}

export function PatientDetailScreen({ navigation, route }) {
  const { patientId } = route.params;
  const { t } = useTranslation();
  const patient = useDocument('patients', patientId);
  const [nextState, setNextState] = useState(null);
  useReadLog(patient?.id);

  if (!patient) {
    return <RecordGoneLayout title={t('patientDetail.title')} />;
  }
  const [mainNextState] = getNextStates(patient.state);
  return (
    <StackLayout
      title={t('patientDetail.title')}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('patientForm.editTitle')}
            onPress={() => navigation.navigate('PatientForm', { patientId })}
          />
          <PatientMenu patient={patient} onChangeState={setNextState} />
        </>
      }
      footer={
        <Button
          label={t(getStateActionKey(patient, mainNextState))}
          variant={mainNextState === 'archived' ? 'tonal' : 'primary'}
          onPress={() => setNextState(mainNextState)}
        />
      }
    >
      <ContentArea>
        <PatientHeaderCard patient={patient} />
        <StateSelector patient={patient} onChangeState={setNextState} />
        <PrescriptionsCard patient={patient} />
        <ContactLogCard patient={patient} />
        <AssignedTherapistCard patient={patient} />
        <WaitEstimateCard patient={patient} />
        <PatientDetailsCard patient={patient} />
      </ContentArea>
      {nextState && (
        <StateChangeSheet
          patient={patient}
          nextState={nextState}
          onClose={() => setNextState(null)}
        />
      )}
    </StackLayout>
  );
}
