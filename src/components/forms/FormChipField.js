import { ChipGroup, Field } from '../ui';
import { FormController } from './FormController';

export function FormChipField({ form, name, label, hint, ...groupProps }) {
  return (
    <FormController
      form={form}
      name={name}
      render={({ value, onChange, error }) => (
        <Field label={label} hint={hint} error={error}>
          <ChipGroup value={value} onChange={onChange} {...groupProps} />
        </Field>
      )}
    />
  );
}
