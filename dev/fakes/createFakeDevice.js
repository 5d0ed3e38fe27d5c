import { createFakeAppState } from './createFakeAppState.js';
import { createFakeBackButton } from './createFakeBackButton.js';
import { createFakeBiometrics } from './createFakeBiometrics.js';
import { createFakeConnectivity } from './createFakeConnectivity.js';
import { createFakeFiles } from './createFakeFiles.js';
import { createFakeLinks } from './createFakeLinks.js';
import { createFakeNotifications } from './createFakeNotifications.js';
import { createFakeSecureStorage } from './createFakeSecureStorage.js';

/** Returns the fake adapters that run both in Node and in the browser. The caller adds the rest. */
export function createFakeDevice({
  language = 'en',
  timeZone = 'Europe/Berlin',
  ...adapters
}) {
  return {
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    biometrics: createFakeBiometrics(),
    connectivity: createFakeConnectivity(),
    files: createFakeFiles(),
    links: createFakeLinks(),
    locale: { getLanguage: () => language, getTimeZone: () => timeZone },
    notifications: createFakeNotifications(),
    secureStorage: createFakeSecureStorage(),
    splashScreen: { hide() {} },
    ...adapters,
  };
}
