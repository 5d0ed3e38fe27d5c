import { handleCreatePractice } from '../../functions/src/auth/createPractice';
import { createPhone } from '../support/createPhone';
import { renderApp } from '../support/renderApp';
import { createAccountContext, generateEmail } from '../support/seedInvite';
import { openFromMore } from '../support/teamActions';

async function renderFilledForm(email, deviceOptions) {
  const app = renderApp(await createPhone(deviceOptions));
  await app.signIn(email);
  await app.fill('Practice name', 'Park Practice');
  await app.fill('First location', 'Centre');
  await app.fill('Your name', 'Anna Roth');
  return app;
}

test.each([
  ['Europe/Vienna', 'Europe/Vienna'],
  ['GMT+01:00', 'Europe/Berlin'],
])(
  'a phone in the time zone %s creates a practice in %s',
  async (timeZone, expectedTimeZone) => {
    const app = await renderFilledForm(generateEmail(), { timeZone });

    await app.press('Create practice');

    await openFromMore(app, 'Settings');
    expect(await app.findByText(expectedTimeZone)).toBeOnTheScreen();
  },
);

test('a retry opens the practice that an earlier request created', async () => {
  const email = generateEmail();
  const app = await renderFilledForm(email);
  await handleCreatePractice(await createAccountContext(email), {
    practiceName: 'Park Practice',
    locationName: 'North',
    memberName: 'Anna Roth',
    language: 'en',
    timeZone: 'Europe/Berlin',
  });

  await app.press('Create practice');

  expect(await app.findByLabelText('Location: North')).toBeOnTheScreen();
});
