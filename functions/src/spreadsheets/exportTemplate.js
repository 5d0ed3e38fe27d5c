import { PATIENT_COLUMN_FIELDS } from '@nextword/domain/spreadsheets';
import { requireAdmin } from '../common/access.js';
import { buildFileName } from './buildFileName.js';
import { LABELS } from './labels.js';
import { buildPatientColumns } from './patientColumns.js';
import { writeWorkbook } from './writeWorkbook.js';

/** Returns an empty workbook with the columns that an import reads. */
export async function handleExportTemplate(context) {
  const { language } = await requireAdmin(context);
  const labels = LABELS[language];
  const sheet = {
    name: labels.waitingList,
    columns: buildPatientColumns(PATIENT_COLUMN_FIELDS, language),
    rows: [],
  };
  return {
    fileName: buildFileName(labels.waitingList, labels.template),
    base64: await writeWorkbook([sheet], { language }),
  };
}
