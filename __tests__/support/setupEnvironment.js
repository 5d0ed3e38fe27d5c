import { setMaxListeners } from 'node:events';
import { SERVER_ENVIRONMENT } from '../../dev/services/settings';

Object.assign(process.env, SERVER_ENVIRONMENT);

// A long Babel transform outlasts the emulators' keep-alive, and a reused socket then fails.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, {
    ...options,
    headers: { ...options?.headers, Connection: 'close' },
  });

// A connection's AbortSignal has one listener per Firestore listener. Node warns above 10.
setMaxListeners(100);
