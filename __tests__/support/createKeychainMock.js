import { NativeModules } from 'react-native';

/** Returns react-native-keychain with its generic password functions backed by a Map. */
export function createKeychainMock() {
  NativeModules.RNKeychainManager = {};
  const items = new Map();
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { service, username, password });
      return { service, storage: 'keychain' };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => {
      items.delete(service);
      return true;
    }),
  };
}
