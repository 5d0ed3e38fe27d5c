// Runs NetInfo's own JavaScript on a mock of its native module.
import { DeviceEventEmitter } from 'react-native';
import { createConnectivity } from '../../src/device/connectivity';
import { waitUntil } from '../support/waitUntil';

jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue({ status: 204 });

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function subscribeToConnectivity() {
  const values = [];
  const unsubscribe = createConnectivity().subscribe(value =>
    values.push(value),
  );
  await waitUntil(() => values.length > 0);
  return { values, unsubscribe };
}

test('subscribe reports the current state without waiting for a change', async () => {
  const { values } = await subscribeToConnectivity();

  expect(values[0]).toBe(true);
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('the state %j is reported as %s', async (state, expectedValue) => {
  const { values } = await subscribeToConnectivity();
  emitNativeState({ type: 'other', isConnected: !expectedValue });

  emitNativeState(state);

  expect(values.at(-1)).toBe(expectedValue);
});

test('a listener receives no state after unsubscribing', async () => {
  const { values, unsubscribe } = await subscribeToConnectivity();

  unsubscribe();
  emitNativeState({ type: 'none', isConnected: false });

  expect(values).not.toContain(false);
});

test('no reachability request is sent', async () => {
  await subscribeToConnectivity();

  expect(fetchMock).not.toHaveBeenCalled();
});
