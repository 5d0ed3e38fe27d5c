import { useTranslation } from 'react-i18next';
import {
  ContentArea,
  RecordGoneLayout,
  StackLayout,
} from '../../components/layout';
import { AssignedPatientList } from '../../components/therapists/AssignedPatientList';
import { TherapistHeaderCard } from '../../components/therapists/TherapistHeaderCard';
import { Button, IconButton } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { selectTherapistCapacity } from '../../store/therapistSelectors';

export function TherapistDetailScreen({ navigation, route }) {
  const { therapistId } = route.params;
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const capacity = useSelector(selectTherapistCapacity, therapistId);

  if (!capacity) {
    return <RecordGoneLayout title={t('fields.therapistId')} />;
  }
  return (
    <StackLayout
      title={t('fields.therapistId')}
      actions={
        isAdmin && (
          <IconButton
            icon="pencil-outline"
            label={t('therapistForm.editTitle')}
            onPress={() =>
              navigation.navigate('TherapistForm', { therapistId })
            }
          />
        )
      }
      footer={
        capacity.therapist.active && (
          <Button
            label={t('fillSlot.title')}
            onPress={() => navigation.navigate('FillSlot', { therapistId })}
          />
        )
      }
    >
      <ContentArea>
        <TherapistHeaderCard capacity={capacity} />
        <AssignedPatientList therapistId={therapistId} />
      </ContentArea>
    </StackLayout>
  );
}
