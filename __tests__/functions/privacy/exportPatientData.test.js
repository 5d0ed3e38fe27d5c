import { handleExportPatientData } from '../../../functions/src/privacy/exportPatientData';
import { createHandlerContext } from '../../support/createHandlerContext';
import {
  addAuditEntries,
  addUniquePatient,
} from '../../support/privacyFixtures';
import { readWorkbook } from '../../support/readWorkbook';
import { seedPractice } from '../../support/seedPractice';

// 11 March, 00:30 in the practice's time zone.
const TIMESTAMP = Date.parse('2026-03-10T23:30Z');
const TIMESTAMP_TEXT = '11/03/2026, 00:30';
const TIMESTAMP_CELL = new Date('2026-03-11T00:30Z');

async function exportPatient(member, patient) {
  const context = createHandlerContext(member, { now: TIMESTAMP });
  const { fileName, base64 } = await handleExportPatientData(context, {
    patientId: patient.id,
  });
  return { fileName, sheets: await readWorkbook(base64) };
}

test('the export has every detail of the patient in readable form', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient({
    state: 'archived',
    email: 'mueller@example.org',
    guardianName: 'Eva Müller',
    diagnosisGroup: 'language_development',
    preferredSlots: ['mon_morning', 'tue_afternoon'],
    notes: '=1+1',
    therapistId: (await practice.addTherapist()).id,
    assignedSlot: 'mon_morning',
    addedAt: TIMESTAMP,
    placedAt: TIMESTAMP,
    treatmentStartAt: TIMESTAMP,
    archivedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  });

  const { sheets } = await exportPatient(practice.admin, patient);

  expect(Object.fromEntries(sheets.Patient.slice(1))).toEqual({
    'First name': 'Mia',
    'Last name': 'Müller',
    'Birth date': '15/03/2021',
    Phone: '0171 3920012',
    'E-mail': 'mueller@example.org',
    'Parent or guardian': 'Eva Müller',
    Diagnosis: 'Articulation',
    'Diagnosis group': 'Language development',
    'Preferred times': 'Mon mornings, Tue afternoons',
    Priority: 'Normal',
    Notes: '=1+1',
    Location: 'Centre',
    Status: 'Archived',
    Therapist: 'Lena Vogt',
    'Assigned time': 'Mon mornings',
    'On the list since': TIMESTAMP_TEXT,
    'Place found on': TIMESTAMP_TEXT,
    'Treatment started on': TIMESTAMP_TEXT,
    'Archived on': TIMESTAMP_TEXT,
    'Archive reason': 'Withdrew',
    'Last changed on': TIMESTAMP_TEXT,
    'Last changed by': 'Anna Roth',
    'Patient ID': patient.id,
  });
});

test('the export has the consent, also if a former member recorded it', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient({
    consentAt: TIMESTAMP,
    consentRecordedBy: 'deleted-member',
  });

  const { sheets } = await exportPatient(practice.admin, patient);

  expect(sheets.Consent.slice(1)).toEqual([
    ['Consent given', 'Yes'],
    ['Recorded on', TIMESTAMP_TEXT],
    ['Recorded by', 'Former team member'],
    ['Confirmed at an import', 'No'],
  ]);
});

describe('for a patient with default values', () => {
  let practice;
  let patient;

  beforeEach(async () => {
    practice = await seedPractice();
    patient = await practice.addPatient();
  });

  test('the export lists the prescriptions', async () => {
    await practice.addPrescription(patient, {
      closedReason: 'started',
      updatedAt: TIMESTAMP,
    });

    const { sheets } = await exportPatient(practice.admin, patient);

    expect(sheets.Prescriptions.slice(1)).toEqual([
      [
        new Date('2026-01-05'),
        'Dr. Keller',
        'Speech therapy, 45 min',
        10,
        new Date('2099-12-31'),
        'Started',
        TIMESTAMP_CELL,
        'Anna Roth',
      ],
    ]);
  });

  test('the export lists the contacts', async () => {
    await practice.addContact(patient, {
      at: TIMESTAMP,
      reminderAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      note: 'Call back',
    });

    const { sheets } = await exportPatient(practice.admin, patient);

    expect(sheets.Contacts.slice(1)).toEqual([
      [
        TIMESTAMP_CELL,
        'Anna Roth',
        'Phone',
        'Reached',
        TIMESTAMP_CELL,
        'No',
        TIMESTAMP_CELL,
        'Call back',
      ],
    ]);
  });

  test('the export lists the access history of this patient only', async () => {
    await addAuditEntries(await practice.addStaff(), [
      { patientId: patient.id, at: TIMESTAMP },
      { patientId: 'other-patient' },
    ]);

    const { sheets } = await exportPatient(practice.admin, patient);

    expect(sheets['Access history'].slice(1)).toEqual([
      [TIMESTAMP_CELL, 'Tim Berger', 'Patient opened'],
    ]);
  });

  test('the export holds nothing of another patient', async () => {
    const { uniqueTexts } = await addUniquePatient(practice);

    const { sheets } = await exportPatient(practice.admin, patient);

    expect(JSON.stringify(sheets)).not.toMatch(
      new RegExp(uniqueTexts.join('|')),
    );
  });

  test('the export is in the language of the admin', async () => {
    const admin = await practice.addMember({ language: 'de' });

    const { fileName, sheets } = await exportPatient(admin, patient);

    expect(fileName).toBe('Patientendaten 2026-03-11.xlsx');
    expect(sheets.Patient).toContainEqual(['Geburtsdatum', '15.03.2021']);
  });

  test('the export writes an audit entry', async () => {
    await exportPatient(practice.admin, patient);

    expect(await practice.readCollection('audit')).toMatchObject([
      { action: 'patient_exported', patientId: patient.id },
    ]);
  });
});
