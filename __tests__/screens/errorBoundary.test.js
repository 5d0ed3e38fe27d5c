import { createPhone, createSignedInPhone } from '../support/createPhone';
import { renderApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

/** The first call of `hide` throws in an effect, which reaches the error boundary. */
function createFailingSplashScreen() {
  return {
    hide: jest.fn().mockImplementationOnce(() => {
      throw new Error('hide failed');
    }),
  };
}

async function renderCrashedApp(phone) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = renderApp(phone);
  await app.findByText('Something went wrong');
  return app;
}

test('an exception in a screen shows a message, and Retry recovers', async () => {
  const app = await renderCrashedApp(
    await createPhone({ splashScreen: createFailingSplashScreen() }),
  );

  await app.press('Retry');

  expect(
    await app.findByRole('button', { name: 'Send me a code' }),
  ).toBeOnTheScreen();
});

test('the message offers no sign-out to a user who is signed out', async () => {
  const app = await renderCrashedApp(
    await createPhone({ splashScreen: createFailingSplashScreen() }),
  );

  expect(app.queryByText('Sign out')).toBeNull();
});

test('signing out from the message opens the sign-in screen', async () => {
  const { admin } = await seedPractice();
  const app = await renderCrashedApp(
    await createSignedInPhone(admin, {
      splashScreen: createFailingSplashScreen(),
    }),
  );

  await app.press('Sign out');
  await app.press('Discard and sign out');

  expect(
    await app.findByRole('button', { name: 'Send me a code' }),
  ).toBeOnTheScreen();
});
