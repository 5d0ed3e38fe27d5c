import { getFullName } from '@nextword/domain/text';
import { openPatient } from './patientActions';
import { renderSignedInApp } from './renderApp';

export async function renderPatientDetail(member, patient) {
  const app = await renderSignedInApp(member);
  await openPatient(app, getFullName(patient));
  return app;
}
