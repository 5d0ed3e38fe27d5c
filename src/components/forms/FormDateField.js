import { DateField } from './DateField';
import { FormController } from './FormController';
import { getReturnKeyProps } from './getReturnKeyProps';

export function FormDateField({ form, name, nextName, ...props }) {
  return (
    <FormController
      form={form}
      name={name}
      render={({ inputRef, ...fieldProps }) => (
        <DateField
          ref={inputRef}
          {...fieldProps}
          {...getReturnKeyProps(form, nextName)}
          {...props}
        />
      )}
    />
  );
}
