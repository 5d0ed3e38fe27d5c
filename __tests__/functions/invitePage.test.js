import { DAY_MS } from '@nextword/domain/dates';
import { buildInviteUrl } from '@nextword/domain/invites';
import { seedInvite } from '../support/seedInvite';
import { seedPractice } from '../support/seedPractice';

async function fetchInvitePage(link, language = 'en') {
  const response = await fetch(
    buildInviteUrl(process.env.INVITE_PAGE_URL, link),
    {
      headers: { 'Accept-Language': language },
    },
  );
  return { statusCode: response.status, html: await response.text() };
}

test('the page of a valid invite links to the app', async () => {
  const { link } = await seedInvite(await seedPractice());

  const { statusCode, html } = await fetchInvitePage(link);

  expect(statusCode).toBe(200);
  expect(html).toContain(
    `href="nextword://invite?practiceId=${link.practiceId}&amp;inviteId=${link.inviteId}"`,
  );
});

test('the page escapes the practice’s name', async () => {
  const { link } = await seedInvite(
    await seedPractice({ name: '<b>Park</b>' }),
  );

  const { html } = await fetchInvitePage(link);

  expect(html).toContain('Join &lt;b&gt;Park&lt;/b&gt;');
});

test.each([
  ['de-AT,de;q=0.9,en;q=0.8', 'Nextword öffnen'],
  ['fr', 'Open Nextword'],
])(
  'the page for Accept-Language %s reads "%s"',
  async (language, expectedText) => {
    const { link } = await seedInvite(await seedPractice());

    const { html } = await fetchInvitePage(link, language);

    expect(html).toContain(expectedText);
  },
);

test('the page of an expired invite says so', async () => {
  const { link } = await seedInvite(await seedPractice(), {
    now: Date.now() - 8 * DAY_MS,
  });

  expect(await fetchInvitePage(link)).toEqual({
    statusCode: 410,
    html: expect.stringContaining('This invite has expired'),
  });
});

test('the page of a malformed link says so without repeating the link', async () => {
  const { statusCode, html } = await fetchInvitePage({
    practiceId: 'p1',
    inviteId: '<u>x</u>',
  });

  expect(statusCode).toBe(400);
  expect(html).toContain('This link is incomplete');
  expect(html).not.toContain('<u>');
});
