// A frame as V8 and Hermes print it: `    at name (file:line:column)`.
const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

function getStackFrames({ stack, message }) {
  // The stack starts with the message, in which a line can look like a frame.
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a copy of `error` for a log, with only its name, code, stack frames and redacted cause.
 * A library's message and other properties can quote its input, such as a patient's name.
 */
export function redactError(error) {
  if (typeof error?.stack !== 'string') {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const { name, code, cause } = error;
  const summary = code === undefined ? name : `${name} with code ${code}`;
  const redactedError = new Error(
    summary,
    cause ? { cause: redactError(cause) } : {},
  );
  redactedError.stack = [summary, ...getStackFrames(error)].join('\n');
  return redactedError;
}
