import { DAY_MS } from '@nextword/domain/dates';
import { INVITE_APP_URL } from '@nextword/domain/invites';
import { renderEmail } from '../../functions/src/mail/renderEmail.js';
import { buildInviteEmail } from '../../functions/src/members/inviteEmail.js';
import {
  buildLocation,
  buildMember,
  buildPractice,
  generateId,
} from '../seed/documentBuilders.js';
import { writeDocuments } from '../seed/writeDocuments.js';
import { SERVER_ENVIRONMENT } from '../services/settings.js';

async function seedInvitingPractice({ name, email, language, invitedAt }) {
  const practice = buildPractice({ name });
  const practiceId = practice.id;
  const location = buildLocation({ practiceId });
  const inviter = buildMember({ practiceId, language });
  const member = buildMember({
    practiceId,
    email,
    invitedAt,
    authUserId: null,
    role: 'staff',
    locationIds: [location.id],
    status: 'invited',
  });
  await writeDocuments({
    practices: [practice],
    locations: [location],
    members: [inviter, member],
  });
  const pageUrl = SERVER_ENVIRONMENT.INVITE_PAGE_URL;
  return {
    member,
    message: buildInviteEmail({ inviter, practice, member, pageUrl }),
  };
}

export async function runScenario(
  { page, t, language, press, fill, waitForText, signIn },
  capture,
) {
  const email = `sara@praxis-${generateId().slice(0, 6)}.test`;
  const now = Date.now();
  await seedInvitingPractice({
    name: 'Sprachraum Nord',
    email,
    language,
    invitedAt: now - 9 * DAY_MS,
  });
  const { member, message } = await seedInvitingPractice({
    name: 'Logopädie am Park',
    email,
    language,
    invitedAt: now,
  });
  const pageUrl = message.button.url;

  await waitForText(t('signIn.tagline'));
  await page.evaluate(
    url => window.previewDevice.links.receiveUrl(url),
    INVITE_APP_URL + new URL(pageUrl).search,
  );
  await waitForText('Logopädie am Park');
  await capture('sign-in');

  await signIn(email);
  await waitForText(t('invites.accept'));
  await capture('list');

  await press(t('invites.accept'));
  await fill(t('createPractice.memberName'), 'Sara Haas');
  await capture('accept');
  await press(t('invites.join'));
  await waitForText(t('noPatients.title'));

  await writeDocuments({ members: [{ ...member, status: 'disabled' }] });
  await waitForText(t('disabledMember.title'));
  await capture('disabled');
  await press(t('account.title'));
  await capture('account');

  await page.goto(pageUrl);
  await capture('page-revoked');
  await writeDocuments({ members: [member] });
  await page.goto(pageUrl);
  await capture('page');

  await page.goto('about:blank');
  await page.setContent(renderEmail(message).html);
  await capture('email');
}
