import { DIAGNOSIS_GROUPS } from '@nextword/domain/constants';
import { useTranslation } from 'react-i18next';
import {
  FormChipField,
  FormLayout,
  FormTextField,
} from '../../components/forms';
import { AdminOnly, RecordGoneLayout } from '../../components/layout';
import { LocationField } from '../../components/locations/LocationField';
import { ActiveField } from '../../components/therapists/ActiveField';
import { Card } from '../../components/ui';
import { useDocument, useSelector } from '../../hooks/useSync';
import { useTherapistForm } from '../../hooks/useTherapistForm';
import { selectActiveMembers } from '../../store/practiceSelectors';
import { selectAssignedPatients } from '../../store/therapistSelectors';

/** Edits the therapist of the route parameter `therapistId`, or adds one at `locationId`. */
export function TherapistFormScreen({ route }) {
  const therapistId = route.params?.therapistId;
  const { t } = useTranslation();
  const therapist = useDocument('therapists', therapistId);
  const assignedPatients = useSelector(selectAssignedPatients, therapistId);
  const members = useSelector(selectActiveMembers);
  const form = useTherapistForm(therapist, route.params?.locationId);

  const title = t(
    therapistId ? 'therapistForm.editTitle' : 'therapistForm.addTitle',
  );
  const specialtyOptions = DIAGNOSIS_GROUPS.map(value => ({
    value,
    label: t(`diagnosisGroups.${value}`),
  }));
  const memberOptions = [
    { value: null, label: t('therapistForm.noStaffLink') },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];

  // Saving another location can remove the therapist from the cache for a moment.
  if (therapistId && !therapist && !form.isSaving) {
    return <RecordGoneLayout title={title} />;
  }
  return (
    <AdminOnly title={title}>
      <FormLayout title={title} form={form} saveLabel={t('therapistForm.save')}>
        <Card>
          <FormTextField
            form={form}
            name="name"
            type="name"
            nextName="weeklySlots"
            label={t('fields.name')}
          />
          <FormTextField
            form={form}
            name="weeklySlots"
            type="integer"
            label={t('fields.weeklySlots')}
            hint={t('therapistForm.weeklySlotsHint')}
          />
          <LocationField
            form={form}
            lockedHint={
              assignedPatients.length > 0 && t('therapistForm.locationLocked')
            }
          />
        </Card>
        <Card title={t('fields.specialties')}>
          <FormChipField
            form={form}
            name="specialties"
            multiple
            options={specialtyOptions}
          />
        </Card>
        <Card title={t('fields.memberId')}>
          <FormChipField form={form} name="memberId" options={memberOptions} />
        </Card>
        <ActiveField form={form} assignedPatients={assignedPatients} />
      </FormLayout>
    </AdminOnly>
  );
}
