import { renderSignedInApp } from './renderApp';

/** Launches the app for `member` and opens More, then Data protection. */
export async function renderDataProtection(member) {
  const app = await renderSignedInApp(member);
  await app.press('More', 'tab');
  await app.press('Data protection');
  await app.findByText('My privacy');
  return app;
}
