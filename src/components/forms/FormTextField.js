import { TextField } from '../ui';
import { FormController } from './FormController';
import { getReturnKeyProps } from './getReturnKeyProps';

const KEYBOARD_PROPS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
};

/** `type` selects the keyboard. The return key moves the focus to the field `nextName`. */
export function FormTextField({
  form,
  name,
  type = 'text',
  nextName,
  onChangeText,
  ...props
}) {
  return (
    <FormController
      form={form}
      name={name}
      render={({ value, onChange, onBlur, error, inputRef }) => (
        <TextField
          ref={inputRef}
          value={value}
          onChangeText={text => {
            onChange(text);
            onChangeText?.(text);
          }}
          onBlur={onBlur}
          error={error}
          autoComplete="off"
          {...KEYBOARD_PROPS[type]}
          {...getReturnKeyProps(form, nextName)}
          {...props}
        />
      )}
    />
  );
}
