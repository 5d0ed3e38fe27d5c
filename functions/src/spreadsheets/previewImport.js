import { getDuplicateKey } from '@nextword/domain/duplicates';
import {
  DATE_ORDERS,
  getLocationKey,
  IMPORT_FIELDS,
} from '@nextword/domain/importMapping';
import { z } from 'zod';
import { requireAdmin } from '../common/access.js';
import { parseInput } from '../common/errors.js';
import { parseWorkbook } from './parseWorkbook.js';
import {
  readCalendar,
  readLocationNames,
  readPatientIdentities,
} from './practiceData.js';

const columnLetterSchema = z.string().regex(/^[A-Z]{1,3}$/);

const inputSchema = z.object({
  base64: z.string(),
  sheetName: z.string().optional(),
  headerRowNumber: z.int().min(0).optional(),
  columnFields: z
    .record(columnLetterSchema, z.enum(IMPORT_FIELDS).nullable())
    .optional(),
  dateOrders: z.record(columnLetterSchema, z.enum(DATE_ORDERS)).optional(),
});

/** Returns the result of parseWorkbook. Neither the file nor its content is stored. */
export async function handlePreviewImport(context, input) {
  const { practiceId } = await requireAdmin(context);
  const { base64, ...layout } = parseInput(inputSchema, input);
  const [{ today }, storedPatients, locationNames] = await Promise.all([
    readCalendar(context, practiceId),
    readPatientIdentities(context, practiceId),
    readLocationNames(context, practiceId),
  ]);
  return parseWorkbook(Buffer.from(base64, 'base64'), {
    ...layout,
    today,
    storedKeys: new Set(storedPatients.map(getDuplicateKey)),
    locationKeys: new Set(locationNames.map(getLocationKey)),
  });
}
