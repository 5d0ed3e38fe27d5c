// Each key is one item in the iOS keychain, or one value encrypted by the Android Keystore.
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export const secureStorage = {
  /** Resolves with null only if the item does not exist. A failed read rejects. */
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Firebase can store a refreshed token after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for key "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
