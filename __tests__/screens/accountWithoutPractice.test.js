import { createPhone } from '../support/createPhone';
import { findTextOnServer } from '../support/findStoredText';
import { renderApp } from '../support/renderApp';
import { generateEmail } from '../support/seedInvite';
import { seedPractice } from '../support/seedPractice';

async function seedDisabledMemberEmail() {
  const practice = await seedPractice();
  const { email } = await practice.addStaff({ status: 'disabled' });
  return email;
}

describe.each([
  ['a user without a practice', generateEmail],
  ['a disabled member', seedDisabledMemberEmail],
])('%s', (description, createEmail) => {
  let app;
  let email;

  beforeEach(async () => {
    email = await createEmail();
    app = renderApp(await createPhone());
    await app.signIn(email);
    await app.press('Account and privacy');
  });

  test('can read the privacy notice', async () => {
    await app.press('Privacy notice');

    expect(await app.findByText('Your rights')).toBeOnTheScreen();
  });

  test('can delete their account', async () => {
    await app.press('Delete my account');
    await app.press('Delete permanently');

    await app.findByLabelText('Work e-mail');
    expect(await findTextOnServer([email])).toEqual([]);
  });
});
