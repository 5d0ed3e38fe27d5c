import { XLSX_MIME_TYPE } from '@nextword/domain/spreadsheets';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { AppError } from '../utils/AppError';
import { checkImportSize } from '../utils/checkImportSize';

const { fs } = BlobUtil;
const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/exports`;

// On Android, Share.open resolves before the receiving app has read the file.
const EXPORT_LIFETIME_MS = 10 * 60 * 1000;

let deletionTimer;

// Every file type can be picked, so that a CSV or .xls file gets a message that says what to do.
async function pickDocument() {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw new AppError(
      'file_unreadable',
      `pick failed with code ${error.code}`,
    );
  }
}

async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.xlsx' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new AppError(
      'file_unreadable',
      `keepLocalCopy returned status ${copy.status}`,
    );
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
}

/** Resolves with `{ fileName, base64 }`, or with null if the user cancels the picker. */
async function pickWorkbook() {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  const path = await copyToCache(document.uri);
  try {
    // document.size can be null.
    const { size } = await fs.stat(path);
    checkImportSize(size);
    return {
      fileName: document.name ?? '',
      base64: await fs.readFile(path, 'base64'),
    };
  } finally {
    await fs.unlink(path);
  }
}

async function deleteTemporaryFiles() {
  clearTimeout(deletionTimer);
  if (await fs.exists(EXPORT_DIRECTORY)) {
    await fs.unlink(EXPORT_DIRECTORY);
  }
}

async function shareWorkbook({ fileName, base64 }) {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  clearTimeout(deletionTimer);
  try {
    await fs.writeFile(path, base64, 'base64');
    await Share.open({
      url: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: XLSX_MIME_TYPE,
      failOnCancel: false,
    });
  } finally {
    deletionTimer = setTimeout(deleteTemporaryFiles, EXPORT_LIFETIME_MS);
  }
}

export const files = { pickWorkbook, shareWorkbook, deleteTemporaryFiles };
