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

// The timeout of a request that a test abandoned must not keep the worker process alive.
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...args) => nodeSetTimeout(...args).unref();
