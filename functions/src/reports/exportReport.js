import { dateRangeSchema } from '@nextword/domain/dateRanges';
import { getCalendarDate } from '@nextword/domain/dates';
import {
  documentIdSchema,
  languageSchema,
} from '@nextword/domain/fieldSchemas';
import { calculateStatistics } from '@nextword/domain/statistics';
import { z } from 'zod';
import { requireAdmin, requireDocument } from '../common/access.js';
import { saveAuditEntry } from '../common/audit.js';
import {
  queryPractice,
  readDocuments,
  readPractice,
} from '../common/documents.js';
import { parseInput } from '../common/errors.js';
import { buildFileName } from '../spreadsheets/buildFileName.js';
import { writeWorkbook } from '../spreadsheets/writeWorkbook.js';
import { buildReportSheets } from './buildReportSheets.js';
import { REPORT_LABELS } from './reportLabels.js';

const inputSchema = z.object({
  range: dateRangeSchema,
  locationId: documentIdSchema.nullable(),
  language: languageSchema,
});

function readPatients(db, practiceId, locationId) {
  const query = queryPractice(db, 'patients', practiceId);
  return readDocuments(
    locationId ? query.where('locationId', '==', locationId) : query,
  );
}

/** Returns the statistics as `{ fileName, base64 }`. A `locationId` of null selects all locations. */
export async function handleExportReport(context, input) {
  const { db, now } = context;
  const member = await requireAdmin(context);
  const { range, locationId, language } = parseInput(inputSchema, input);
  const location =
    locationId &&
    (await requireDocument(member, db.doc(`locations/${locationId}`)));
  const [{ timeZone }, patients] = await Promise.all([
    readPractice(db, member.practiceId),
    readPatients(db, member.practiceId, locationId),
  ]);

  const today = getCalendarDate(now, timeZone);
  const sheets = buildReportSheets(
    calculateStatistics(patients, range, { today, timeZone }),
    {
      range,
      locationName: location?.name,
      today,
      language,
    },
  );
  const base64 = await writeWorkbook(sheets, { language, timeZone });

  await saveAuditEntry(context, {
    member,
    action: 'report_exported',
    entityId: locationId ?? member.practiceId,
  });
  return {
    fileName: buildFileName(
      REPORT_LABELS[language].statistics,
      location?.name,
      range.startDate,
      range.endDate,
    ),
    base64,
  };
}
