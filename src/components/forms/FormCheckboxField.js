import { CheckboxRow, Field } from '../ui';
import { FormController } from './FormController';

export function FormCheckboxField({ form, name, label }) {
  return (
    <FormController
      form={form}
      name={name}
      render={({ value, onChange, error }) => (
        <Field error={error}>
          <CheckboxRow label={label} checked={value} onChange={onChange} />
        </Field>
      )}
    />
  );
}
