import { requireAdmin } from '../common/access.js';
import { saveAuditEntry } from '../common/audit.js';
import {
  queryPatientRecords,
  readDocuments,
  readPractice,
} from '../common/documents.js';
import { createFormatter, readNames, writeExportFile } from './dataExport.js';
import { buildPatientSheets } from './patientSheets.js';
import { requirePatient } from './requirePatient.js';

async function readPatientRecords(db, patient) {
  const [prescriptions, contacts, auditEntries] = await Promise.all(
    ['prescriptions', 'contacts', 'audit'].map(collectionName =>
      readDocuments(queryPatientRecords(db, collectionName, patient)),
    ),
  );
  const [memberNames, locationNames, therapistNames] = await Promise.all(
    ['members', 'locations', 'therapists'].map(collectionName =>
      readNames(db, collectionName, patient.practiceId),
    ),
  );
  return {
    patient,
    prescriptions,
    contacts,
    auditEntries,
    memberNames,
    locationNames,
    therapistNames,
  };
}

/** Returns a workbook with everything that is stored about one patient. */
export async function handleExportPatientData(context, input) {
  const { db, now } = context;
  const member = await requireAdmin(context);
  const patient = await requirePatient(db, member, input);
  const practice = await readPractice(db, member.practiceId);
  const formatter = createFormatter(member, practice);
  const sheets = buildPatientSheets(
    formatter,
    await readPatientRecords(db, patient),
  );
  const file = await writeExportFile(formatter, 'patientExport', sheets, now);
  await saveAuditEntry(context, {
    member,
    action: 'patient_exported',
    entityId: patient.id,
    patientId: patient.id,
  });
  return file;
}
