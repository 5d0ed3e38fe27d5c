// react-native-keychain prompts only for a protected item, so each check stores one and reads it.
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { AppError } from '../utils/AppError';

const SERVICE = 'nextword.authenticationCheck';

async function isAvailable() {
  return (
    (await isPasscodeAuthAvailable()) ||
    Boolean(await getSupportedBiometryType())
  );
}

// Before Android 11, the prompt cannot accept the passcode.
async function getAccessControl() {
  return (await isPasscodeAuthAvailable())
    ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
    : ACCESS_CONTROL.BIOMETRY_ANY;
}

/** Shows the system prompt. Resolves with false if the user cancels it. */
async function authenticate({ title, cancelLabel }) {
  const options = {
    service: SERVICE,
    accessControl: await getAccessControl(),
    authenticationPrompt: { title, cancel: cancelLabel },
  };
  try {
    // A change of the screen lock can have invalidated the key of the previous check.
    await resetGenericPassword({ service: SERVICE });
    // Android prompts on the write, which authorises the key for 5 s. iOS prompts on the read.
    await setGenericPassword(SERVICE, SERVICE, {
      ...options,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
    return Boolean(await getGenericPassword(options));
  } catch (error) {
    if (error.code === ERROR_CODE.AUTH_CANCELED) {
      return false;
    }
    throw new AppError(
      'authentication_failed',
      `Authentication failed with code ${error.code}`,
    );
  }
}

export const biometrics = { isAvailable, authenticate };
