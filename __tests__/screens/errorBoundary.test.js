import { createPhone } from '../support/createPhone';
import { renderApp } from '../support/renderApp';

test('an exception in a screen shows a message, and Retry recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const hide = jest.fn().mockImplementationOnce(() => {
    throw new Error('hide failed');
  });
  const app = renderApp(await createPhone({ splashScreen: { hide } }));
  await app.findByText('Something went wrong');

  await app.press('Retry');

  expect(
    await app.findByRole('button', { name: 'Send me a code' }),
  ).toBeOnTheScreen();
});
