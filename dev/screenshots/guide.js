import { getFullName } from '@nextword/domain/text';
import some from 'lodash/some.js';
import { pickFile } from '../browser/pickFile.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';
import { buildWorkbook } from '../seed/buildWorkbook.js';

const IMPORT_ROWS = [
  'Last name;First name;Birth date;Phone;Diagnosis;Location;Added',
  'Albers;Jule;15.03.2021;0711 123456;Articulation;Centre;14.04.2026',
  'Demirci;Ela;02.11.2019;0171 5550123;Stuttering;Centre;05.06.2026',
  ';Jonas;09.01.2020;0711 654321;Lisp;North;18.06.2026',
  'Winter;Karl;02.11.1958;0711 246810;Aphasia;North;08.07.2026',
].map(line => line.split(';'));

function findPatientWithRecords({
  locations,
  patients,
  prescriptions,
  contacts,
}) {
  return patients.find(
    ({ id: patientId, state, locationId, phone }) =>
      state === 'waiting' &&
      locationId === locations[0].id &&
      phone !== null &&
      some(prescriptions, { patientId }) &&
      some(contacts, { patientId }),
  );
}

/** Captures the demo practice. The files in docs/images/ are scaled copies. */
export async function runScenario(preview, capture) {
  const { t, press, fill, waitForText } = preview;
  const documents = await signInToDemoPractice(preview);
  const patient = findPatientWithRecords(documents);
  await capture('dashboard');

  await press(new RegExp(t('fillSlot.title')));
  await press(/Lena Vogt/, 'radio');
  await press(t('weekdays.tue'), 'radio');
  await capture('fill-a-slot');
  await press(t('common.back'));

  await press(t('titles.waitingList'), 'tab');
  await capture('waiting-list');
  await fill(t('common.search'), patient.phone);
  await press(new RegExp(getFullName(patient)));
  await capture('patient');
  await press(t('common.back'));

  await press(new RegExp(t('titles.reminders')), 'tab');
  await capture('reminders');

  await press(t('titles.more'), 'tab');
  await press(t('titles.importExport'));
  await pickFile(preview, t('import.chooseFile'), {
    name: 'Waiting list.xlsx',
    buffer: await buildWorkbook({ Patients: IMPORT_ROWS }),
  });
  await waitForText(t('importRows.title'));
  await capture('import-check');
}
