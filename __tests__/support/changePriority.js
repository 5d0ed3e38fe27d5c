/** Edits and saves the priority of the patient whose detail is open. */
export async function changePriority(app, priority) {
  await app.press('Edit patient');
  await app.press(priority, 'radio');
  await app.press('Save patient');
}
