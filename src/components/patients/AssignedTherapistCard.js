import { isAssigned } from '@nextword/domain/patientStates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../hooks/useSync';
import { formatSlot } from '../../utils/patientText';
import { formatSpecialties } from '../../utils/therapistText';
import { Avatar, Banner, Card, ListRow, Text } from '../ui';
import { AssignTherapistSheet } from './AssignTherapistSheet';

export function AssignedTherapistCard({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const therapist = useDocument('therapists', patient.therapistId);
  const [editedPatient, setEditedPatient] = useState(null);
  const changeAction = {
    label: t('common.change'),
    'aria-label': t('assignTherapist.changeTitle'),
    onPress: () => setEditedPatient(patient),
  };

  return (
    <Card
      title={t('fields.therapistId')}
      action={isAssigned(patient) && changeAction}
    >
      {therapist ? (
        <ListRow
          showChevron
          leading={<Avatar name={therapist.name} />}
          title={therapist.name}
          subtitle={
            isAssigned(patient) && patient.assignedSlot
              ? formatSlot(t, patient.assignedSlot)
              : formatSpecialties(t, therapist)
          }
          onPress={() =>
            navigation.navigate('TherapistDetail', {
              therapistId: therapist.id,
            })
          }
        />
      ) : (
        <Text color="secondaryText">{t('patientDetail.noTherapist')}</Text>
      )}
      {isAssigned(patient) && therapist?.active === false && (
        <Banner
          message={t('patientDetail.therapistInactive', {
            name: therapist.name,
          })}
        />
      )}
      {editedPatient && (
        <AssignTherapistSheet
          patient={editedPatient}
          onClose={() => setEditedPatient(null)}
        />
      )}
    </Card>
  );
}
