/** Opens an entry of the More tab. */
export async function openFromMore(app, title) {
  await app.press('More', 'tab');
  await app.press(title);
}

/** Chooses `actionLabel` in the menu of a member on the Staff screen or of a location. */
export async function chooseRowAction(app, rowName, actionLabel) {
  await app.press(rowName);
  await app.press(actionLabel);
}

export async function acceptInvite(app, memberName) {
  await app.press('Accept invite');
  await app.fill('Your name', memberName);
  await app.press('Join the practice');
}
