import { BackHandler } from 'react-native';
import { backButton } from '../../src/device/backButton';

const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

test('a press calls the listener and does not reach earlier handlers', () => {
  const listener = jest.fn();
  backButton.subscribe(listener);
  const [eventName, handlePress] = addEventListener.mock.lastCall;

  const isHandled = handlePress();

  expect(eventName).toBe('hardwareBackPress');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test('unsubscribing removes the handler', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = backButton.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
