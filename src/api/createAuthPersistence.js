import { redactError } from '@nextword/domain/redactError';
import { getReactNativePersistence } from 'firebase/auth';

const READ_RETRY_DELAY_MS = 1000;

/**
 * Keeps the Firebase session in the secure storage adapter. Firebase deletes the session when a
 * read or a write fails at start-up, so neither failure is passed on.
 */
export function createAuthPersistence(secureStorage) {
  async function getItem(key) {
    try {
      return await secureStorage.getItem(key);
    } catch {
      await new Promise(resolve => setTimeout(resolve, READ_RETRY_DELAY_MS));
      return getItem(key);
    }
  }

  async function setItem(key, value) {
    try {
      await secureStorage.setItem(key, value);
    } catch (error) {
      // The refresh token of the stored session stays valid.
      console.warn('Storing the Firebase session failed', redactError(error));
    }
  }

  return getReactNativePersistence({
    getItem,
    setItem,
    removeItem: key => secureStorage.removeItem(key),
  });
}
