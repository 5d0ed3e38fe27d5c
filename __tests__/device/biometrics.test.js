import * as keychain from 'react-native-keychain';
import { biometrics } from '../../src/device/biometrics';

jest.mock('react-native-keychain', () => ({
  ...require('../support/createKeychainMock').createKeychainMock(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
}));

const PROMPT = { title: 'Confirm', cancelLabel: 'Cancel' };

function setScreenLock({ hasPasscode, biometryType }) {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
  keychain.getSupportedBiometryType.mockResolvedValue(biometryType);
}

beforeEach(() => {
  jest.clearAllMocks();
  setScreenLock({ hasPasscode: true, biometryType: 'FaceID' });
});

test.each([
  [{ hasPasscode: true, biometryType: null }, true],
  [{ hasPasscode: false, biometryType: 'Fingerprint' }, true],
  [{ hasPasscode: false, biometryType: null }, false],
])('with %j, isAvailable returns %s', async (screenLock, expected) => {
  setScreenLock(screenLock);

  expect(await biometrics.isAvailable()).toBe(expected);
});

test('authenticate returns true when the protected item can be read', async () => {
  expect(await biometrics.authenticate(PROMPT)).toBe(true);
});

test('authenticate protects the item with biometrics or the passcode', async () => {
  await biometrics.authenticate(PROMPT);

  expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: { title: 'Confirm', cancel: 'Cancel' },
  });
});

test('authenticate asks only for biometrics where the prompt cannot accept the passcode', async () => {
  setScreenLock({ hasPasscode: false, biometryType: 'Fingerprint' });

  await biometrics.authenticate(PROMPT);

  expect(keychain.setGenericPassword.mock.lastCall[2].accessControl).toBe(
    'BiometryAny',
  );
});

test('authenticate returns false when the item is missing', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce(false);

  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});

test.each(['setGenericPassword', 'getGenericPassword'])(
  'authenticate returns false when the prompt of %s is cancelled',
  async functionName => {
    keychain[functionName].mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });

    expect(await biometrics.authenticate(PROMPT)).toBe(false);
  },
);

test('authenticate rejects after a lockout', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce({
    code: 'E_BIOMETRIC_LOCKOUT',
  });

  await expect(biometrics.authenticate(PROMPT)).rejects.toMatchObject({
    code: 'authentication_failed',
  });
});
