import { AppError } from '../utils/AppError';

export const REQUEST_TIMEOUT_MS = 15000;

// After `server_busy` or `network`, the same request can still succeed.
const ERROR_CODES = {
  aborted: 'server_busy',
  'already-exists': 'server_busy',
  'failed-precondition': 'server_busy',
  'resource-exhausted': 'server_busy',
  // The server refused the ID token, which is refreshed for the next request.
  unauthenticated: 'server_busy',
  cancelled: 'network',
  'deadline-exceeded': 'network',
  internal: 'network',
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
