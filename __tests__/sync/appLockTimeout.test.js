import { MINUTE_MS } from '@nextword/domain/dates';
import { createFakeAppState } from '../../dev/fakes/createFakeAppState';
import { createFakeBiometrics } from '../../dev/fakes/createFakeBiometrics';
import { createAppLock } from '../../src/session/createAppLock';

jest.useFakeTimers();

let appState;
let appLock;

function changeClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

function isAuthenticated() {
  return appLock.store.getState().isAuthenticated;
}

beforeEach(async () => {
  appState = createFakeAppState();
  appLock = createAppLock({ appState, biometrics: createFakeBiometrics() });
  appLock.watchAppState();
  await appLock.authenticate();
});

test.each([
  [5 * MINUTE_MS - 1, 'background', true],
  [5 * MINUTE_MS, 'background', false],
  [-1, 'background', false],
  [5 * MINUTE_MS, 'inactive', true],
])(
  'after %i ms in status %s, isAuthenticated is %s',
  (durationMs, status, expected) => {
    appState.setStatus(status);
    changeClock(durationMs);
    appState.setStatus('active');

    expect(isAuthenticated()).toBe(expected);
  },
);

test('a repeated background status does not restart the timeout', () => {
  appState.setStatus('background');
  changeClock(5 * MINUTE_MS);
  appState.setStatus('inactive');
  appState.setStatus('background');
  appState.setStatus('active');

  expect(isAuthenticated()).toBe(false);
});

test('a short time in the background does not unlock a locked app', () => {
  appState.setStatus('background');
  changeClock(5 * MINUTE_MS);
  appState.setStatus('active');

  appState.setStatus('background');
  appState.setStatus('active');

  expect(isAuthenticated()).toBe(false);
});

test('the time in a passcode prompt does not lock the app again', async () => {
  appState.setStatus('background');
  changeClock(5 * MINUTE_MS);
  await appLock.authenticate();
  appState.setStatus('active');

  expect(isAuthenticated()).toBe(true);
});
