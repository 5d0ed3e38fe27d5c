import { within } from '@testing-library/react-native';
import { changePriority } from '../support/changePriority';
import { openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

test('acceptance 12: a priority that was changed offline shows on a second device', async () => {
  const practice = await seedPractice();
  await practice.addPatient({ firstName: 'Anton', lastName: 'Adler' });
  const app = await renderSignedInApp(practice.admin);
  const secondApp = await renderSignedInApp(await practice.addStaff());
  await secondApp.press('Waiting list', 'tab');
  const secondRow = await secondApp.findByTestId('patient-row');

  app.phone.setOnline(false);
  await openPatient(app, 'Anton Adler');
  await changePriority(app, 'High');
  await app.findByText('1 change to send');
  expect(secondRow).toHaveTextContent(/Normal/);
  app.phone.setOnline(true);

  expect(await within(secondRow).findByText('High')).toBeOnTheScreen();
});
