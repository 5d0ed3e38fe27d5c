import { inMemoryPersistence } from 'firebase/auth';
import { generateId } from '../../dev/seed/documentBuilders';
import { auth } from '../../dev/services/adminSdk';
import { FIREBASE_CONFIG, PORTS } from '../../dev/services/settings';
import { createApi } from '../../src/api/createApi';
import { registerCleanup } from '../support/registerCleanup';
import { startProxy } from '../support/startProxy';
import { startWithPatient } from '../support/syncActions';

const TOKEN_LIFETIME_MS = 3600000;

/** Returns a signed-in API whose ID token has expired while Authentication is unreachable. */
async function createApiWithExpiredToken() {
  const authProxy = await startProxy(PORTS.auth);
  registerCleanup(authProxy.close);
  const api = createApi({
    appName: generateId(),
    authPersistence: inMemoryPersistence,
    options: FIREBASE_CONFIG.options,
    emulator: { ...FIREBASE_CONFIG.emulator, authPort: authProxy.port },
  });
  registerCleanup(api.dispose);
  await api.signIn(await auth.createCustomToken(generateId()));
  authProxy.setReachable(false);
  const expiredAt = Date.now() + TOKEN_LIFETIME_MS;
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(expiredAt);
  registerCleanup(() => dateNow.mockRestore());
  return api;
}

test('a call whose token cannot be refreshed fails as a network error, not as signed out', async () => {
  const api = await createApiWithExpiredToken();

  await expect(api.callFunction('renewToken')).rejects.toMatchObject({
    code: 'network',
  });
});

test.each([
  ['read', api => api.runTransaction(({ get }) => get('members', 'member-1'))],
  [
    'commit',
    api => api.updateDocument('members', 'member-1', { language: 'de' }),
  ],
])(
  "a failed token refresh before a transaction's %s rejects without the timeout",
  async (_stepName, startTransaction) => {
    const api = await createApiWithExpiredToken();

    await expect(startTransaction(api)).rejects.toMatchObject({
      code: 'network',
      cause: { code: 'auth/network-request-failed' },
    });
  },
);

test('a read that is refused for its ID token refreshes the token', async () => {
  const { patient, client } = await startWithPatient();
  const refusal = { error: { code: 401, status: 'UNAUTHENTICATED' } };
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(Response.json(refusal, { status: 401 }));
  registerCleanup(() => fetchSpy.mockRestore());

  await expect(
    client.api.getDocument('patients', patient.id),
  ).rejects.toMatchObject({ code: 'server_busy' });

  expect(fetchSpy).toHaveBeenLastCalledWith(
    expect.stringContaining('/v1/token'),
    expect.anything(),
  );
});

test("a handler's rejection keeps its code", async () => {
  const { client } = await startWithPatient();

  await expect(client.api.callFunction('logRead', {})).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test("getDocument never answers from the SDK's memory cache", async () => {
  const { practice, patient, client } = await startWithPatient();
  const querySpec = {
    collectionName: 'patients',
    filters: [['practiceId', '==', practice.id]],
  };
  // The listener keeps the patient in that cache.
  await new Promise((onData, onError) =>
    registerCleanup(client.api.listenToQuery(querySpec, { onData, onError })),
  );

  client.phone.setOnline(false);

  await expect(
    client.api.getDocument('patients', patient.id),
  ).rejects.toMatchObject({ code: 'network' });
});
