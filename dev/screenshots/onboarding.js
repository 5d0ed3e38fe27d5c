import { generateId } from '../seed/documentBuilders.js';
import { fetchSignInCode } from '../services/inbox.js';

export async function runScenario(
  { t, press, fill, waitForText, requestCode },
  capture,
) {
  const email = `anna@praxis-${generateId().slice(0, 6)}.test`;
  await waitForText(t('signIn.tagline'));
  await capture('sign-in');

  await requestCode(email);
  await fill(t('enterCode.code'), '123');
  await capture('enter-code');

  await fill(t('enterCode.code'), await fetchSignInCode(email));
  await fill(t('createPractice.practiceName'), 'Logopädie am Park');
  await fill(t('createPractice.locationName'), 'Centre');
  await fill(t('fields.memberName'), 'Anna Roth');
  await capture('create-practice');

  await press(t('createPractice.lookForInvites'));
  await waitForText(t('invites.emptyTitle'));
  await capture('no-invites');
  await press(t('invites.createPractice'));

  await press(t('createPractice.submit'));
  await waitForText(t('noPatients.title'));
  await capture('empty-dashboard');

  await press(t('titles.waitingList'), 'tab');
  await capture('empty-list');

  await press(t('titles.therapists'), 'tab');
  await capture('empty-therapists');

  await press(t('titles.more'), 'tab');
  await press(t('titles.staff'));
  await capture('empty-staff');
}
