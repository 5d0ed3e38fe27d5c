import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

/** A FormSheet with one text field. The remaining props go to the FormTextField. */
export function TextFieldSheet({
  form,
  title,
  saveLabel,
  onClose,
  ...fieldProps
}) {
  return (
    <FormSheet
      form={form}
      title={title}
      saveLabel={saveLabel}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        form={form}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...fieldProps}
      />
    </FormSheet>
  );
}
