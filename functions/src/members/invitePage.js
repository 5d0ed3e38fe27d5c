// Mail clients do not open custom URL schemes, so the e-mail links to this page.
import { LANGUAGES } from '@nextword/domain/constants';
import {
  buildInviteUrl,
  INVITE_APP_URL,
  inviteLinkSchema,
} from '@nextword/domain/invites';
import { renderEmail } from '../mail/renderEmail.js';
import { INVITE_PAGE_TEXTS } from './invitePageTexts.js';
import { handleGetInvite } from './readInvites.js';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

/** Returns `{ statusCode, html }` for the query parameters of an invite link. */
async function renderInvitePage(context, query, language) {
  const texts = INVITE_PAGE_TEXTS[language];
  const renderPage = (statusCode, content) => ({
    statusCode,
    html: renderEmail({ language, footer: texts.about, ...content }).html,
  });

  const { data: link } = inviteLinkSchema.safeParse(query);
  if (!link) {
    return renderPage(400, texts.malformed);
  }
  const { status, practiceName } = await handleGetInvite(context, link);
  const button = {
    label: texts.openApp,
    url: buildInviteUrl(INVITE_APP_URL, link),
  };
  switch (status) {
    case 'valid':
      return renderPage(200, {
        ...texts.buildValidTexts(practiceName),
        button,
      });
    case 'accepted':
      return renderPage(200, { ...texts.accepted, button });
    default:
      return renderPage(410, texts[status]);
  }
}

export async function sendInvitePage(context, request, response) {
  const language = request.acceptsLanguages(LANGUAGES) || 'en';
  const { statusCode, html } = await renderInvitePage(
    context,
    request.query,
    language,
  );
  response.status(statusCode).set(RESPONSE_HEADERS).send(html);
}
