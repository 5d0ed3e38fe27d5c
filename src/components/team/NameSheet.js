import { FormSheet, FormTextField } from '../forms';

/** A FormSheet whose only field is a name. The remaining props go to the FormTextField. */
export function NameSheet({ form, title, saveLabel, onClose, ...fieldProps }) {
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
        type="name"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...fieldProps}
      />
    </FormSheet>
  );
}
