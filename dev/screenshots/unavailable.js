import { getFullName } from '@nextword/domain/text';
import { deletePatientDocument } from '../browser/deletePatientDocument.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';
import { writeDocuments } from '../seed/writeDocuments.js';

async function captureDeletedPatient(
  preview,
  capture,
  { patients, locations },
) {
  const { t, press, fill, waitForText } = preview;
  const patient = patients.find(
    ({ state, locationId, phone }) =>
      state === 'waiting' && locationId === locations[0].id && phone !== null,
  );
  await press(t('titles.waitingList'), 'tab');
  await fill(t('common.search'), patient.phone);
  await press(new RegExp(getFullName(patient)));
  await deletePatientDocument(patient);
  await waitForText(t('recordGone.title'));
  await capture('deleted-patient');
  await press(t('recordGone.action'));
}

/** Opens a date picker that throws while rendering, which reaches the app's error boundary. */
async function captureCrash({ page, t, press, waitForText }, capture) {
  await page.evaluate(() => {
    window.previewDevice.DateTimePicker = () => {
      throw new Error('Intentional render error in DateTimePicker');
    };
  });
  await press(t('patientForm.addTitle'));
  await press(t('common.pickDate', { label: t('fields.addedAt') }));
  await waitForText(t('crash.title'));
  await capture('crash');
  await press(t('common.signOut'));
  await capture('crash-sign-out');
  await press(t('common.cancel'));
  await press(t('common.retry'));
  await waitForText(t('dashboard.utilisation'));
}

async function captureLostRole(preview, capture, { members, locations }) {
  const { t, press, waitForText } = preview;
  await press(t('titles.more'), 'tab');
  await press(t('titles.locations'));
  await writeDocuments({
    members: [{ ...members[0], role: 'staff', locationIds: [locations[0].id] }],
  });
  await waitForText(t('adminOnly.title'));
  await capture('admin-only');
}

/** Captures screens whose record or permission is removed while they are open, and a crash. */
export async function runScenario(preview, capture) {
  const documents = await signInToDemoPractice(preview);
  await captureDeletedPatient(preview, capture, documents);
  await captureCrash(preview, capture);
  await captureLostRole(preview, capture, documents);
}
