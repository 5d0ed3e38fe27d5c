import { getReactNativePersistence } from 'firebase/auth';

/** Keeps the Firebase session in the secure storage adapter. */
export function createAuthPersistence(secureStorage) {
  return getReactNativePersistence(secureStorage);
}
