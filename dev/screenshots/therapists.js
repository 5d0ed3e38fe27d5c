import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';

export async function runScenario(preview, capture) {
  const { t, press } = preview;
  await signInToDemoPractice(preview);
  await press(t('titles.therapists'), 'tab');
  await capture('list');
  await press(/Lena Vogt/);
  await capture('detail');
  await press(t('therapistForm.editTitle'));
  await capture('form');
}
