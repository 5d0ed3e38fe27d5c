/** Opens a patient's detail from any tab. */
export async function openPatient(app, fullName) {
  await app.press('Waiting list', 'tab');
  await app.press('All', 'tab');
  await app.press(fullName);
  await app.findByRole('heading', { name: fullName });
}

export async function fillPatientForm(
  app,
  {
    firstName = 'Mia',
    lastName = 'Müller',
    diagnosis = 'Lisp',
    priority = 'Normal',
  } = {},
) {
  await app.fill('First name', firstName);
  await app.fill('Last name', lastName);
  await app.fill('Diagnosis', diagnosis);
  await app.press(priority, 'radio');
  await app.press(/agrees that we store/, 'checkbox');
}
