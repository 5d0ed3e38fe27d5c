import { Linking } from 'react-native';
import { links } from '../../src/device/links';

test('getInitialUrl returns the link of a cold start', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('nextword://invite');

  expect(await links.getInitialUrl()).toBe('nextword://invite');
});

test('subscribe passes the link of a warm start to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [eventName, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'nextword://invite' });

  expect(eventName).toBe('url');
  expect(listener.mock.calls).toEqual([['nextword://invite']]);
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('openUrl rejects if no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.openUrl('tel:0301234567')).rejects.toThrow(
    'Unable to open URL',
  );
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0301234567');
});
