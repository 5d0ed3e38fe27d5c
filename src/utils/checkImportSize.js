import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '@nextword/domain/spreadsheets';
import { AppError } from './AppError';

/** Throws for a file that the server would refuse, before it is read into memory and uploaded. */
export function checkImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new AppError(
      'file_too_large',
      `byteCount ${byteCount} exceeds MAX_IMPORT_BYTES (${MAX_IMPORT_BYTES})`,
      { values: { limit: MAX_IMPORT_MEGABYTES } },
    );
  }
}
