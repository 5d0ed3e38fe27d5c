import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from '../../src/device/secureStorage';

jest.mock('react-native-keychain', () =>
  require('../support/createKeychainMock').createKeychainMock(),
);

test('each key keeps its own value', async () => {
  await secureStorage.setItem('account', 'first');
  await secureStorage.setItem('database', 'second');

  expect(await secureStorage.getItem('account')).toBe('first');
  expect(await secureStorage.getItem('database')).toBe('second');
});

test('getItem returns null for a removed item', async () => {
  await secureStorage.setItem('account', 'value');

  await secureStorage.removeItem('account');

  expect(await secureStorage.getItem('account')).toBeNull();
});

test('getItem rejects if the keychain cannot be read', async () => {
  getGenericPassword.mockRejectedValueOnce(
    new Error('Keystore is unavailable'),
  );

  await expect(secureStorage.getItem('database')).rejects.toThrow(
    'Keystore is unavailable',
  );
});

test('setItem stores an item that stays on this device and needs no prompt', async () => {
  await secureStorage.setItem('database', 'value');

  expect(setGenericPassword).toHaveBeenLastCalledWith('database', 'value', {
    service: 'database',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setItem rejects if the keychain reports a failed write as false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('database', 'value')).rejects.toThrow(
    'setGenericPassword returned false for key "database"',
  );
});
