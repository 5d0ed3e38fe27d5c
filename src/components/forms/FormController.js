import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContext } from '../ui/ScrollArea';

function translateError(t, { message }) {
  const [key, limit] = message.split(':');
  return t(key, { limit: Number(limit) });
}

/**
 * Connects a control to the field `name` of a form, and scrolls to it when it has the first error.
 * `render` receives `{ value, onChange, onBlur, error, inputRef }`.
 */
export function FormController({ form, name, render }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const scrollToView = useContext(ScrollContext);
  const containerRef = useRef(null);
  const inputRef = useRef(null);

  useImperativeHandle(
    field.ref,
    () => ({
      focus() {
        inputRef.current?.focus();
        scrollToView(containerRef.current);
      },
    }),
    [scrollToView],
  );

  const { value, onChange, onBlur } = field;
  const error = fieldState.error && translateError(t, fieldState.error);
  return (
    <View ref={containerRef} collapsable={false}>
      {render({ value, onChange, onBlur, error, inputRef })}
    </View>
  );
}
