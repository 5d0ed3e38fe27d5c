/** Returns the TextInput props that make the return key focus the field `nextName`, if given. */
export function getReturnKeyProps(form, nextName) {
  return (
    nextName && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    }
  );
}
