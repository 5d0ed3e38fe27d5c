/** Returns the user's text for an AppError, and a general one for any other error. */
export function formatError(t, { code, values }) {
  return t([`errors.${code}`, 'errors.unexpected'], values);
}
