import { getCalendarDate } from '@nextword/domain/dates';
import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import {
  EXPORT_TABS,
  PATIENT_COLUMN_FIELDS,
} from '@nextword/domain/spreadsheets';
import {
  calculateWaitingDays,
  filterPatientsByTab,
  sortPatients,
} from '@nextword/domain/waitingList';
import { z } from 'zod';
import { requireAdmin, requireDocument } from '../common/access.js';
import { saveAuditEntry } from '../common/audit.js';
import { queryPractice, readDocuments } from '../common/documents.js';
import { parseInput } from '../common/errors.js';
import { buildFileName } from './buildFileName.js';
import { LABELS } from './labels.js';
import { buildPatientColumns } from './patientColumns.js';
import { readCalendar } from './practiceData.js';
import { writeWorkbook } from './writeWorkbook.js';

const EXPORT_FIELDS = [
  ...PATIENT_COLUMN_FIELDS,
  'state',
  'therapistName',
  'waitingDays',
];

// What the columns and the sort order need of a patient document.
const DOCUMENT_FIELDS = [
  'lastName',
  'firstName',
  'birthDate',
  'phone',
  'email',
  'diagnosis',
  'priority',
  'locationId',
  'addedAt',
  'guardianName',
  'notes',
  'state',
  'therapistId',
  'placedAt',
  'archivedAt',
  'archiveReason',
];

const inputSchema = z.object({
  locationId: documentIdSchema.nullable(),
  tab: z.enum(EXPORT_TABS),
});

async function readNamesById(db, collectionName, practiceId) {
  const documents = await readDocuments(
    queryPractice(db, collectionName, practiceId),
  );
  return new Map(documents.map(({ id, name }) => [id, name]));
}

async function readPatients(db, practiceId, { locationId, tab }) {
  let query = queryPractice(db, 'patients', practiceId).select(
    ...DOCUMENT_FIELDS,
  );
  if (locationId) {
    query = query.where('locationId', '==', locationId);
  }
  if (tab !== 'all') {
    query = query.where('state', '==', tab);
  }
  return filterPatientsByTab(await readDocuments(query), tab);
}

function buildRow(
  patient,
  fields,
  { labels, calendar, locationNames, therapistNames },
) {
  const derivedValues = {
    priority: labels.priorities[patient.priority],
    locationName: locationNames.get(patient.locationId),
    addedDate: getCalendarDate(patient.addedAt, calendar.timeZone),
    state: labels.states[patient.state],
    therapistName: therapistNames.get(patient.therapistId),
    waitingDays: calculateWaitingDays(patient, calendar),
    archiveReason: labels.archiveReasons[patient.archiveReason],
  };
  return fields.map(field => derivedValues[field] ?? patient[field]);
}

/** Returns `{ fileName, base64 }` for one tab of the list. A null `locationId` exports all locations. */
export async function handleExportPatients(context, input) {
  const { db } = context;
  const admin = await requireAdmin(context);
  const { practiceId, language } = admin;
  const { locationId, tab } = parseInput(inputSchema, input);
  const location =
    locationId &&
    (await requireDocument(admin, db.doc(`locations/${locationId}`)));

  const [patients, calendar, locationNames, therapistNames] = await Promise.all(
    [
      readPatients(db, practiceId, { locationId, tab }),
      readCalendar(context, practiceId),
      readNamesById(db, 'locations', practiceId),
      readNamesById(db, 'therapists', practiceId),
    ],
  );

  const labels = LABELS[language];
  const fields =
    tab === 'archived' ? [...EXPORT_FIELDS, 'archiveReason'] : EXPORT_FIELDS;
  const sheet = {
    name: labels.states[tab],
    columns: buildPatientColumns(fields, language),
    rows: sortPatients(patients, 'priority', calendar).map(patient =>
      buildRow(patient, fields, {
        labels,
        calendar,
        locationNames,
        therapistNames,
      }),
    ),
  };
  const base64 = await writeWorkbook([sheet], { language });

  await saveAuditEntry(context, {
    member: admin,
    action: 'patients_exported',
    entityId: locationId ?? practiceId,
  });
  return {
    fileName: buildFileName(
      labels.waitingList,
      location?.name,
      sheet.name,
      calendar.today,
    ),
    base64,
  };
}
