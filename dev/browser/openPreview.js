import { readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import merge from 'lodash/merge.js';
import { fetchSignInCode } from '../services/inbox.js';
import { PREVIEW_URL } from '../services/settings.js';

// The first load waits for Vite to bundle the dependencies.
const LOAD_TIMEOUT_MS = 120000;
const ACTION_TIMEOUT_MS = 45000;

function readTranslation(language) {
  const directory = `src/assets/locale/${language}`;
  const files = readdirSync(directory).filter(fileName =>
    fileName.endsWith('.json'),
  );
  return merge(
    {},
    ...files.map(fileName =>
      JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')),
    ),
  );
}

function createTranslator(language, translation) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Opens the preview in a new browser profile and returns the actions of its user. */
export async function openPreview(
  browser,
  {
    language = 'en',
    colorScheme = 'light',
    width = 390,
    height = 844,
    deviceScaleFactor = 1,
    fontScale = 1,
  } = {},
) {
  const page = await browser.newPage({
    locale: language,
    timezoneId: 'Europe/Berlin',
    colorScheme,
    viewport: { width, height },
    deviceScaleFactor,
  });
  const consoleErrors = [];
  page.on(
    'console',
    message => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(`${PREVIEW_URL}app.html`, { timeout: LOAD_TIMEOUT_MS });
  if (fontScale !== 1) {
    await page.evaluate(
      `import('/scaleText.js').then(({ scaleText }) => scaleText(${fontScale}))`,
    );
  }

  const translation = readTranslation(language);
  const t = createTranslator(language, translation);
  const app = page.locator('#app');
  const findByRole = (role, name) =>
    app.getByRole(role, { name, exact: true }).first();
  const press = (name, role = 'button') => findByRole(role, name).click();
  const fill = (label, text) =>
    app
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .last()
      .fill(text);
  const waitForText = text =>
    app.getByText(text).filter({ visible: true }).first().waitFor();

  async function requestCode(email) {
    await fill(t('signIn.email'), email);
    await press(t('signIn.submit'));
    await waitForText(t('enterCode.changeEmail'));
  }

  async function signIn(email) {
    await requestCode(email);
    await fill(t('enterCode.code'), await fetchSignInCode(email));
  }

  return {
    page,
    app,
    t,
    language,
    localeGroups: Object.keys(translation),
    consoleErrors,
    findByRole,
    press,
    fill,
    waitForText,
    requestCode,
    signIn,
  };
}
