import { getFullName } from '@nextword/domain/text';
import { useTranslation } from 'react-i18next';
import { usePrescriptionForm } from '../../hooks/usePrescriptionForm';
import { FormController, FormLayout, FormTextField } from '../forms';
import { Card, Field } from '../ui';
import { PrescriptionChecklist } from './PrescriptionChecklist';
import { SuggestedTextField } from './SuggestedTextField';
import { ValidityFields } from './ValidityFields';

export function PrescriptionForm({ title, patient, prescription }) {
  const { t } = useTranslation();
  const { form, replaceablePrescriptions } = usePrescriptionForm(
    patient,
    prescription,
  );
  return (
    <FormLayout
      title={title}
      form={form}
      saveLabel={t('prescriptionForm.save')}
    >
      <Card title={getFullName(patient)}>
        <ValidityFields form={form} />
      </Card>
      {replaceablePrescriptions.length > 0 && (
        <Card title={t('prescriptionForm.replaces')}>
          <FormController
            form={form}
            name="replacedIds"
            render={({ value, onChange }) => (
              <Field hint={t('prescriptions.closeHint')}>
                <PrescriptionChecklist
                  prescriptions={replaceablePrescriptions}
                  checkedIds={value}
                  onChange={onChange}
                />
              </Field>
            )}
          />
        </Card>
      )}
      <Card>
        <SuggestedTextField
          form={form}
          name="doctor"
          type="name"
          nextName="therapyType"
        />
        <SuggestedTextField
          form={form}
          name="therapyType"
          nextName="sessions"
        />
        <FormTextField
          form={form}
          name="sessions"
          type="integer"
          enterKeyHint="done"
          label={t('fields.sessions')}
        />
      </Card>
    </FormLayout>
  );
}
