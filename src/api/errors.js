import { AppError } from '../utils/AppError';

export const REQUEST_TIMEOUT_MS = 15000;

// `network` stands for every failure after which the same request can still succeed.
const ERROR_CODES = {
  aborted: 'network',
  'already-exists': 'network',
  cancelled: 'network',
  'deadline-exceeded': 'network',
  'failed-precondition': 'network',
  internal: 'network',
  'resource-exhausted': 'network',
  unauthenticated: 'network',
  unavailable: 'network',
  unknown: 'network',
  'auth/network-request-failed': 'network',
  'auth/internal-error': 'network',
  'auth/too-many-requests': 'network',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'permission-denied': 'permission_denied',
};

/** Converts an error of the Firebase SDK to an AppError. */
export function convertError(error) {
  if (error instanceof AppError) {
    return error;
  }
  // Every rejection by a handler has `details`. Without it, the request did not reach the handler.
  const code = error.code?.startsWith('functions/')
    ? (error.details?.code ?? 'network')
    : (ERROR_CODES[error.code] ?? 'server_error');
  return new AppError(code, error.message, {
    values: error.details?.values,
    cause: error,
  });
}

/** Runs `request` and rejects with an AppError. A timeout does not cancel the request. */
export async function sendRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(
          new AppError(
            'network',
            `No response within timeoutMs (${timeoutMs})`,
          ),
        ),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw convertError(error);
  } finally {
    clearTimeout(timer);
  }
}
