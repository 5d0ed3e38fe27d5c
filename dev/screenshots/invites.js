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

function openInviteLink(page, { message }) {
  return page.evaluate(
    url => window.previewDevice.links.receiveUrl(url),
    INVITE_APP_URL + new URL(message.button.url).search,
  );
}

async function captureWebPages(preview, capture, { member, message }) {
  const { page } = preview;
  const pageUrl = message.button.url;
  // capture() inspects preview.app, whose element does not exist on these pages.
  preview.app = page.locator('body');

  await page.goto(pageUrl);
  await capture('page-revoked');
  await writeDocuments({ members: [member] });
  await page.goto(pageUrl);
  await capture('page');

  await page.goto('about:blank');
  await page.setContent(renderEmail(message).html);
  await capture('email');
}

export async function runScenario(preview, capture) {
  const { page, t, language, press, fill, waitForText, signIn } = preview;
  const email = `sara@praxis-${generateId().slice(0, 6)}.test`;
  const fields = {
    name: 'Logopädie am Park',
    email,
    language,
    invitedAt: Date.now(),
  };
  const invite = await seedInvitingPractice(fields);
  const otherAddressInvite = await seedInvitingPractice({
    ...fields,
    email: 'david.kern@praxis.test',
  });
  await seedInvitingPractice({
    ...fields,
    name: 'Sprachraum Nord',
    invitedAt: Date.now() - 9 * DAY_MS,
  });

  await waitForText(t('signIn.tagline'));
  await openInviteLink(page, invite);
  await waitForText('Logopädie am Park');
  await capture('sign-in');

  await signIn(email);
  await waitForText(t('invites.accept'));
  await capture('list');

  await openInviteLink(page, otherAddressInvite);
  await waitForText(t('errors.invite_wrong_address'));
  await capture('wrong-address');

  await press(t('invites.accept'));
  await fill(t('fields.memberName'), 'Sara Haas');
  await capture('accept');
  await press(t('invites.join'));
  await waitForText(t('noPatients.title'));

  await writeDocuments({ members: [{ ...invite.member, status: 'disabled' }] });
  await waitForText(t('disabledMember.title'));
  await capture('disabled');
  await press(t('account.title'));
  await capture('account');

  await captureWebPages(preview, capture, invite);
}
