import { DateField } from './DateField';
import { FormController } from './FormController';

export function FormDateField({ form, name, ...props }) {
  return (
    <FormController
      form={form}
      name={name}
      render={({ inputRef, ...fieldProps }) => (
        <DateField ref={inputRef} {...fieldProps} {...props} />
      )}
    />
  );
}
