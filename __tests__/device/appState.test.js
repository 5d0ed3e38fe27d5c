import { AppState } from 'react-native';
import { appState } from '../../src/device/appState';

test('subscribe passes each status change to the listener', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [eventName, emitStatus] = AppState.addEventListener.mock.lastCall;

  emitStatus('background');

  expect(eventName).toBe('change');
  expect(listener.mock.calls).toEqual([['background']]);
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
