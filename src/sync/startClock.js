import { MINUTE_MS } from '@nextword/domain/dates';

/** Updates `now` in the store on each full minute and on return to the foreground. */
export function startClock(store, appState) {
  let timer;

  function updateTime() {
    const now = Date.now();
    store.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(updateTime, MINUTE_MS - (now % MINUTE_MS));
  }

  updateTime();
  const unsubscribe = appState.subscribe(
    status => status === 'active' && updateTime(),
  );

  return function stopClock() {
    unsubscribe();
    clearTimeout(timer);
  };
}
