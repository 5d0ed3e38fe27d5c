import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@nextword/domain/spreadsheets';
import { createRejection } from '../../common/errors.js';

export const MEGABYTE = 1024 * 1024;

/** The number of filled rows at the top of a sheet in which the header row is searched. */
export const HEADER_SEARCH_ROW_COUNT = 30;

// By rejection code, with sizes in megabytes. They keep parsing within the function's 512 MB.
const LIMITS = {
  file_too_large: MAX_IMPORT_MEGABYTES,
  inflated_too_large: 50,
  cell_data_too_large: 20,
  too_many_sheets: 100,
  too_many_cells: 200000,
  too_many_rows: MAX_IMPORT_ROWS,
  too_many_columns: 200,
  too_much_text: 8000000,
};

export function enforceLimit(code, value) {
  const limit = LIMITS[code];
  if (value > limit) {
    throw createRejection(
      'invalid-argument',
      code,
      `${code}: value ${value} exceeds limit (${limit})`,
      { limit },
    );
  }
}
