import times from 'lodash/times';
import { handleDeleteDuePatients } from '../../../functions/src/privacy/deleteDuePatients';
import { handleDeletePatient } from '../../../functions/src/privacy/deletePatient';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import { findTextOnServer } from '../../support/findStoredText';
import {
  addArchivedPatient,
  addUniquePatient,
} from '../../support/privacyFixtures';
import { seedPractice } from '../../support/seedPractice';

function deletePatient(practice, patient) {
  return handleDeletePatient(createHandlerContext(practice.admin), {
    patientId: patient.id,
  });
}

function deleteDuePatients(practice, patients) {
  return handleDeleteDuePatients(createHandlerContext(practice.admin), {
    patientIds: patients.map(({ id }) => id),
  });
}

test('the id of a deleted patient remains only in an audit entry and a tombstone', async () => {
  const practice = await seedPractice();
  const { patient } = await addUniquePatient(practice);

  await deletePatient(practice, patient);

  const paths = await findTextOnServer([patient.id]);
  expect(paths.map(path => path.split('/')[0]).sort()).toEqual([
    'audit',
    'tombstones',
  ]);
});

test('deletePatient records who deleted the patient', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient();

  await deletePatient(practice, patient);

  expect(await practice.readCollection('audit')).toMatchObject([
    {
      action: 'patient_deleted',
      memberId: practice.admin.id,
      patientId: patient.id,
    },
  ]);
});

test('deletePatient keeps the documents of another patient', async () => {
  const practice = await seedPractice();
  const { patient: otherPatient } = await addUniquePatient(practice);

  await deletePatient(practice, await practice.addPatient());

  expect(await findTextOnServer([otherPatient.id])).toHaveLength(6);
});

test('deleteDuePatients deletes 50 patients with one audit entry each', async () => {
  const practice = await seedPractice();
  const patients = await Promise.all(
    times(50, () => addArchivedPatient(practice, 200)),
  );

  expect(await deleteDuePatients(practice, patients)).toEqual({
    deletedCount: 50,
  });
  expect(await practice.readCollection('patients')).toEqual([]);
  expect(await practice.readCollection('audit')).toHaveLength(50);
});

test('deleteDuePatients refuses 51 ids', async () => {
  const patients = times(51, index => ({ id: `patient-${index}` }));

  const call = deleteDuePatients(await seedPractice(), patients);

  expect(await getRejectionCode(call)).toBe('invalid_input');
});

test('deleteDuePatients counts a repeated id once', async () => {
  const practice = await seedPractice();
  const patient = await addArchivedPatient(practice, 200);

  expect(await deleteDuePatients(practice, [patient, patient])).toEqual({
    deletedCount: 1,
  });
});

test('deleteDuePatients keeps patients who are not due', async () => {
  const practice = await seedPractice({ retentionMonths: 12 });
  const treatedPatient = await addArchivedPatient(practice, 400);
  await practice.addPrescription(treatedPatient, { closedReason: 'started' });
  const patients = [
    treatedPatient,
    await practice.addPatient(),
    await addArchivedPatient(practice, 200),
  ];

  await deleteDuePatients(practice, patients);

  expect(await practice.readCollection('patients')).toHaveLength(3);
});

test('deleteDuePatients skips an unknown id and a patient of another practice', async () => {
  const otherPractice = await seedPractice();
  const patients = [
    { id: 'unknown' },
    await addArchivedPatient(otherPractice, 200),
  ];

  expect(await deleteDuePatients(await seedPractice(), patients)).toEqual({
    deletedCount: 0,
  });
  expect(await otherPractice.readCollection('patients')).toHaveLength(1);
});
