// Runs the production index.js with its real adapters. Only the native libraries are mocks.
import notifee from '@notifee/react-native';
import { open } from '@op-engineering/op-sqlite';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getGenericPassword } from 'react-native-keychain';
import { fetchSignInCode } from '../../dev/services/inbox';
import { seedPractice } from '../support/seedPractice';

jest.mock('../../src/config/firebaseConfig', () => ({
  firebaseConfig: require('../../dev/services/settings').FIREBASE_CONFIG,
}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@op-engineering/op-sqlite', () =>
  require('../support/createOpSqliteMock').createOpSqliteMock(),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: true });
    return () => {};
  },
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => false },
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-keychain', () =>
  require('../support/createKeychainMock').createKeychainMock(),
);
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en' }),
}));
jest.mock('react-native-share', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  require('../../index');
});

afterAll(() => deleteApp(getApp()));

function renderRegisteredComponent() {
  const [, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  render(<Root />);
}

async function signIn(email) {
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  fireEvent.changeText(
    await screen.findByLabelText('Six-digit code'),
    await fetchSignInCode(email),
  );
  await screen.findByText('Utilisation');
}

test('index.js registers the component that the native projects start', () => {
  expect(registerComponent).toHaveBeenCalledWith(
    'Nextword',
    expect.any(Function),
  );
});

test('a first start replaces the splash screen with the sign-in screen', async () => {
  renderRegisteredComponent();

  await screen.findByLabelText('Work e-mail');

  await waitFor(() =>
    expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true }),
  );
});

test('signing in stores the session and the database key in the keychain', async () => {
  const { admin } = await seedPractice();
  renderRegisteredComponent();

  await signIn(admin.email);

  const session = await getGenericPassword({
    service: 'firebase:authUser:demo-api-key:[DEFAULT]',
  });
  const databaseRecord = await getGenericPassword({ service: 'database' });
  expect(session.password).toContain('refreshToken');
  expect(databaseRecord.password).toContain(
    open.mock.lastCall[0].encryptionKey,
  );
});
