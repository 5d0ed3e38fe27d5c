import { generateId } from '../../dev/seed/documentBuilders';
import { fetchSignInCode } from '../../dev/services/inbox';
import { createPhone, createSignedInPhone } from '../support/createPhone';
import { renderApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';
import { setCurrentTime } from '../support/setCurrentTime';

function generateEmail() {
  return `${generateId()}@nextword.test`;
}

async function submitEmail(app, email) {
  await app.fill('Work e-mail', email);
  await app.press('Send me a code');
}

async function enterIncorrectCode(app, email = generateEmail()) {
  await submitEmail(app, email);
  await app.findByText('Check your e-mail');
  const incorrectCode =
    (await fetchSignInCode(email)) === '000000' ? '111111' : '000000';
  await app.fill('Six-digit code', incorrectCode);
  return incorrectCode;
}

test('an invalid address marks the field', async () => {
  const app = renderApp(await createPhone());

  await submitEmail(app, 'anna@example');

  expect(
    await app.findByText('Enter an e-mail address such as anna@example.org.'),
  ).toBeOnTheScreen();
});

test('an unreachable server shows a retry message and keeps the address', async () => {
  const app = renderApp(await createPhone());
  app.phone.setServerReachable(false);

  await submitEmail(app, 'anna@nextword.test');

  expect(
    await app.findByText(/Check your connection and try again/),
  ).toBeOnTheScreen();
  expect(app.getByLabelText('Work e-mail')).toHaveDisplayValue(
    'anna@nextword.test',
  );
});

test('a wrong code shows a toast and stays in the field', async () => {
  const app = renderApp(await createPhone());

  const incorrectCode = await enterIncorrectCode(app);

  expect(await app.findByText(/That code is not correct/)).toBeOnTheScreen();
  expect(app.getByLabelText('Six-digit code')).toHaveDisplayValue(
    incorrectCode,
  );
});

test('a seventh digit does not submit a wrong code again', async () => {
  const app = renderApp(await createPhone());
  const incorrectCode = await enterIncorrectCode(app);
  await app.findByText(/That code is not correct/);
  const callFunction = jest.spyOn(app.api, 'callFunction');

  await app.fill('Six-digit code', `${incorrectCode}7`);

  expect(callFunction).not.toHaveBeenCalled();
});

test('a code that is pasted after a wrong one replaces it', async () => {
  const app = renderApp(await createPhone());
  const email = generateEmail();
  const incorrectCode = await enterIncorrectCode(app, email);
  await app.findByText(/That code is not correct/);

  await app.fill(
    'Six-digit code',
    incorrectCode + (await fetchSignInCode(email)),
  );

  expect(await app.findByLabelText('Practice name')).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds, which empties the field', async () => {
  const app = renderApp(await createPhone());
  await enterIncorrectCode(app);
  await app.findByText(/That code is not correct/);
  setCurrentTime(Date.now() + 30000);

  await app.press('Send a new code');
  await app.findByText('A new code is on its way.');

  expect(app.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a member stays signed in after a restart', async () => {
  const practice = await seedPractice();
  const firstLaunch = renderApp(await createPhone());
  await firstLaunch.signIn(practice.admin.email);
  await firstLaunch.findByText('No patients yet');
  await firstLaunch.quit();
  await practice.addPatient();

  const app = renderApp(firstLaunch.phone);

  expect(
    await app.findByRole('button', { name: 'Waiting: 1' }),
  ).toBeOnTheScreen();
});

test('the first screen is in German on a German phone', async () => {
  const app = renderApp(await createPhone({ language: 'de' }));

  expect(
    await app.findByRole('button', { name: 'Code anfordern' }),
  ).toBeOnTheScreen();
});

test("after sign-in the app uses the member's language", async () => {
  const member = await (await seedPractice()).addStaff({ language: 'de' });
  const app = renderApp(await createPhone({ language: 'en' }));

  await app.signIn(member.email);

  expect(await app.findByText('Noch keine Patienten')).toBeOnTheScreen();
});

test('a member whose database cannot be opened can sign out', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const phone = await createSignedInPhone((await seedPractice()).admin);
  jest
    .spyOn(phone.device.database, 'open')
    .mockRejectedValue(new Error('file is not a database'));
  const app = renderApp(phone);

  await app.press('Sign out');
  await app.press('Discard and sign out');

  expect(await app.findByLabelText('Work e-mail')).toBeOnTheScreen();
});
