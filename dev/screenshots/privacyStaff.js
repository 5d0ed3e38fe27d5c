import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';

export async function runScenario(preview, capture) {
  const { t, press, findByRole } = preview;
  await signInToDemoPractice(preview, { role: 'staff' });
  await press(t('titles.more'), 'tab');
  await press(t('titles.dataProtection'));
  await capture('overview');
  await press(t('common.back'));
  await press(t('titles.settings'));
  await findByRole('button', t('common.signOut')).scrollIntoViewIfNeeded();
  await capture('settings');
}
