import { registerCleanup } from './registerCleanup';

/** Makes Date.now return `timestamp` until the test ends. Timers keep running. */
export function setCurrentTime(timestamp) {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(timestamp);
  registerCleanup(() => nowSpy.mockRestore());
}
