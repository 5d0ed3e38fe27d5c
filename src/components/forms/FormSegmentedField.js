import { Field, SegmentedControl } from '../ui';
import { FormController } from './FormController';

export function FormSegmentedField({ form, name, label, hint, options }) {
  return (
    <FormController
      form={form}
      name={name}
      render={({ value, onChange, error }) => (
        <Field label={label} hint={hint} error={error}>
          <SegmentedControl
            role="radio"
            label={label}
            options={options}
            value={value}
            onChange={onChange}
          />
        </Field>
      )}
    />
  );
}
