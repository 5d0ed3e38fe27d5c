import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker.js';
import { browserDatabase } from './browserDatabase.js';
import { browserFiles } from './browserFiles.js';

const browserStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export function createPreviewDevice() {
  const device = createFakeDevice({
    language: navigator.language.startsWith('de') ? 'de' : 'en',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    database: browserDatabase,
    DateTimePicker: FakeDateTimePicker,
    files: browserFiles,
    secureStorage: browserStorage,
  });

  // A phone leaves the app for a call or an e-mail, and then returns to it.
  const recordUrl = device.links.openUrl;
  device.links.openUrl = async url => {
    await recordUrl(url);
    setTimeout(() => device.appState.setStatus('background'), 100);
    setTimeout(() => device.appState.setStatus('active'), 600);
  };
  return device;
}
