/** Opens the statistics from any tab. */
export async function openStatistics(app) {
  await app.press('More', 'tab');
  await app.press('Statistics');
}

/** `startText` and `endText` are dates as the user types them. */
export async function enterDateRange(app, startText, endText) {
  await app.press(/^Period:/);
  await app.press('Choose dates', 'radio');
  await app.fill('From', startText);
  await app.fill('To', endText);
  await app.press('Show statistics');
}
