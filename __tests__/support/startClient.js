import once from 'lodash/once';
import { createSession } from '../../src/session/createSession';
import { ALL_LOCATIONS } from '../../src/store/locationSelectors';
import { selectIsPracticeLoaded } from '../../src/store/practiceSelectors';
import { selectIsLocationLoaded } from '../../src/store/syncSelectors';
import { createSignedInPhone } from './createPhone';
import { registerCleanup } from './registerCleanup';
import { runAndWaitForListeners } from './runAndWaitForListeners';
import { waitUntil } from './waitUntil';

/** Runs the production session and sync on `phone`, without the user interface. */
export async function startClient(phone, api = phone.createApi()) {
  const session = createSession({ api, device: phone.device });
  const stop = once(async () => {
    await session.stop();
    await api.dispose();
  });
  registerCleanup(stop);
  await session.start();

  const { sync } = session.store.getState();
  return {
    phone,
    api,
    session,
    sync,
    stop,
    select: (selector, ...args) => selector(sync.store.getState(), ...args),
  };
}

export function waitForFirstSync(client) {
  return waitUntil(
    () =>
      client.select(selectIsPracticeLoaded) &&
      client.select(selectIsLocationLoaded, ALL_LOCATIONS),
  );
}

/** Starts a client for `member` on a new phone and waits until its listeners have caught up. */
export async function startSyncedClient(member, wrapApi = api => api) {
  const phone = await createSignedInPhone(member);
  return runAndWaitForListeners(phone, () =>
    startClient(phone, wrapApi(phone.createApi())),
  );
}
