import { PRIORITIES } from '@nextword/domain/constants';
import { useTranslation } from 'react-i18next';
import {
  FormCheckboxField,
  FormDateField,
  FormLayout,
  FormSegmentedField,
  FormTextField,
} from '../../components/forms';
import { RecordGoneLayout } from '../../components/layout';
import { LocationField } from '../../components/locations/LocationField';
import { DiagnosisField } from '../../components/patients/DiagnosisField';
import { DuplicateWarning } from '../../components/patients/DuplicateWarning';
import { PreferredTimesCard } from '../../components/patients/PreferredTimesCard';
import { Card, Row, TextColumn } from '../../components/ui';
import { usePatientForm } from '../../hooks/usePatientForm';
import { useCalendar, useDocument } from '../../hooks/useSync';

const MIN_NAME_FIELD_WIDTH = 120;

/** Edits the patient of the route parameter `patientId`, or adds one. */
export function PatientFormScreen({ route }) {
  const patientId = route.params?.patientId;
  const { t } = useTranslation();
  const { today } = useCalendar();
  const patient = useDocument('patients', patientId);
  const { form, isLocationLocked } = usePatientForm(patient);
  const title = t(patientId ? 'patientForm.editTitle' : 'patientForm.addTitle');
  const priorityOptions = PRIORITIES.map(value => ({
    value,
    label: t(`priorities.${value}`),
  })).reverse();

  // Saving another location can remove the patient from the cache for a moment.
  if (patientId && !patient && !form.isSaving) {
    return <RecordGoneLayout title={title} />;
  }
  return (
    <FormLayout title={title} form={form} saveLabel={t('patientForm.save')}>
      <Card>
        <Row wrap gap="md" align="flex-start">
          <TextColumn minWidth={MIN_NAME_FIELD_WIDTH}>
            <FormTextField
              form={form}
              name="firstName"
              type="name"
              nextName="lastName"
              label={t('fields.firstName')}
            />
          </TextColumn>
          <TextColumn minWidth={MIN_NAME_FIELD_WIDTH}>
            <FormTextField
              form={form}
              name="lastName"
              type="name"
              nextName="birthDate"
              label={t('fields.lastName')}
            />
          </TextColumn>
        </Row>
        <FormDateField
          form={form}
          name="birthDate"
          nextName="diagnosis"
          maximumDate={today}
          label={t('common.optional', { label: t('fields.birthDate') })}
        />
        {!form.isSaving && (
          <DuplicateWarning form={form} patientId={patientId} />
        )}
        <DiagnosisField form={form} />
        <FormSegmentedField
          form={form}
          name="priority"
          label={t('fields.priority')}
          options={priorityOptions}
        />
      </Card>
      <Card title={t('patientForm.contactSection')}>
        <FormTextField
          form={form}
          name="phone"
          type="phone"
          nextName="email"
          label={t('fields.phone')}
        />
        <FormTextField
          form={form}
          name="email"
          type="email"
          nextName="guardianName"
          label={t('fields.email')}
        />
        <FormTextField
          form={form}
          name="guardianName"
          type="name"
          enterKeyHint="done"
          label={t('fields.guardianName')}
        />
      </Card>
      <PreferredTimesCard form={form} />
      <Card title={t('titles.waitingList')}>
        <LocationField
          form={form}
          lockedHint={isLocationLocked && t('patientForm.locationLocked')}
        />
        <FormDateField
          form={form}
          name="addedDate"
          maximumDate={today}
          label={t('fields.addedAt')}
        />
        <FormTextField
          form={form}
          name="notes"
          multiline
          label={t('fields.notes')}
        />
        {!patientId && (
          <FormCheckboxField
            form={form}
            name="consent"
            label={t('patientForm.consent')}
          />
        )}
      </Card>
    </FormLayout>
  );
}
