import { HttpsError } from 'firebase-functions/v2/https';
import { createRejection } from '../../common/errors.js';
import { enforceLimit, MEGABYTE } from './limits.js';
import { sanitizeWorkbook } from './sanitizeWorkbook.js';

const ZIP_SIGNATURE = '504b0304';
// The container of both .xls files and password-protected .xlsx files.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

function createFileRejection(code, message) {
  return createRejection('invalid-argument', code, message);
}

function checkSignature(buffer) {
  if (buffer.length === 0) {
    throw createFileRejection('file_empty', 'buffer has 0 bytes');
  }
  const signature = buffer.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw buffer.includes(Buffer.from('EncryptedPackage', 'utf16le'))
      ? createFileRejection(
          'file_encrypted',
          'buffer is a password-protected workbook',
        )
      : createFileRejection(
          'file_is_xls',
          'buffer is an .xls file, not an .xlsx file',
        );
  }
  if (signature !== ZIP_SIGNATURE) {
    throw createFileRejection('file_not_xlsx', 'buffer is not an .xlsx file');
  }
}

async function loadZipFile(buffer) {
  const sanitized = sanitizeWorkbook(buffer);
  if (!sanitized) {
    throw createFileRejection(
      'file_not_xlsx',
      'buffer is a zip file, but not an .xlsx file',
    );
  }
  const { default: ExcelJS } = await import('exceljs');
  const workbook = await new ExcelJS.Workbook().xlsx.load(sanitized.archive);
  return workbook.worksheets.map((worksheet, index) => ({
    ...sanitized.sheets[index],
    worksheet,
    isDate1904: workbook.properties.date1904,
  }));
}

/** Returns the sheets of an .xlsx file, or rejects with a code that names what is wrong with it. */
export async function loadSheets(buffer) {
  enforceLimit('file_too_large', buffer.length / MEGABYTE);
  checkSignature(buffer);
  try {
    return await loadZipFile(buffer);
  } catch (error) {
    // The message of a parser error can quote cell text, so only its name is passed on.
    throw error instanceof HttpsError
      ? error
      : createFileRejection(
          'file_damaged',
          `Loading buffer failed with ${error.name}`,
        );
  }
}
