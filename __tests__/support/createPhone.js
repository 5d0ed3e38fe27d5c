import { buildClaims } from '@nextword/domain/access';
import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { generateId } from '../../dev/seed/documentBuilders';
import { auth } from '../../dev/services/adminSdk';
import { FIREBASE_CONFIG, HOST, PORTS } from '../../dev/services/settings';
import { createApi } from '../../src/api/createApi';
import { createAuthPersistence } from '../../src/api/createAuthPersistence';
import { writeSecureRecord } from '../../src/session/secureRecords';
import './recordFirestoreErrors';
import { registerCleanup } from './registerCleanup';
import { startProxy } from './startProxy';

/** Returns a simulated phone: fake adapters whose data outlasts the app, and its own network. */
export async function createPhone(deviceOptions) {
  const proxies = await Promise.all(
    [PORTS.auth, PORTS.firestore, PORTS.functions].map(startProxy),
  );
  const [authPort, firestorePort, functionsPort] = proxies.map(
    proxy => proxy.port,
  );
  const device = createFakeDevice({
    database: createFakeDatabase(),
    ...deviceOptions,
  });
  // Firebase stores the session under the app's name, so each launch uses the same one.
  const appName = generateId();
  registerCleanup(() => proxies.forEach(proxy => proxy.close()));

  /** Cuts or restores the route to the server, while the phone still reports a network. */
  function setServerReachable(isReachable) {
    proxies.forEach(proxy => proxy.setReachable(isReachable));
  }

  return {
    device,
    setServerReachable,
    /** Makes every request hang instead of fail. */
    setStalled: isStalled =>
      proxies.forEach(proxy => proxy.setStalled(isStalled)),
    setOnline(isOnline) {
      setServerReachable(isOnline);
      device.connectivity.setConnected(isOnline);
    },
    createApi: () =>
      createApi({
        appName,
        options: FIREBASE_CONFIG.options,
        emulator: { host: HOST, authPort, firestorePort, functionsPort },
        authPersistence: createAuthPersistence(device.secureStorage),
      }),
  };
}

/** Leaves `phone` as a completed sign-in of `member` does. */
export async function storeSignIn(phone, member) {
  const api = phone.createApi();
  await api.signIn(
    await auth.createCustomToken(member.authUserId, buildClaims(member)),
  );
  await api.dispose();
  await writeSecureRecord(phone.device.secureStorage, 'account', {
    email: member.email,
    memberId: member.id,
    memberStatus: 'active',
  });
}

export async function createSignedInPhone(member, deviceOptions) {
  const phone = await createPhone(deviceOptions);
  await storeSignIn(phone, member);
  return phone;
}
