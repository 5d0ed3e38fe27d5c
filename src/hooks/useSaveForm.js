import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAsyncAction } from './useAsyncAction';

/**
 * Returns a react-hook-form form with `submit`, `isSaving` and `isDirty`. `submit` validates with
 * `schema`, awaits `save(values)` and passes its result to `onSaved`. If `save` rejects, a toast
 * gives the reason and the form stays filled.
 */
export function useSaveForm({ schema, defaultValues, save, onSaved }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  // Lets FormLayout allow the navigation in onSaved, which happens before the next render.
  const isSavedRef = useRef(false);

  const [submit, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async values => {
      Keyboard.dismiss();
      const result = await save(values);
      isSavedRef.current = true;
      onSaved?.(result, values);
    })(),
  );

  return {
    ...form,
    submit,
    isSaving,
    isSavedRef,
    isDirty: form.formState.isDirty,
  };
}
