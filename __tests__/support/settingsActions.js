export async function openSettings(app) {
  await app.press('More', 'tab');
  await app.press('Settings');
  await app.findByRole('heading', { name: 'Profile' });
}
