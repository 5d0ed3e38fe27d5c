import { XLSX_MIME_TYPE } from '@nextword/domain/spreadsheets';
import { checkImportSize } from '../../src/utils/checkImportSize';

function pickFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readBase64(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** The browser's file dialog stands in for the document picker, and a download for the share sheet. */
export const browserFiles = {
  async pickWorkbook() {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    checkImportSize(file.size);
    return { fileName: file.name, base64: await readBase64(file) };
  },
  async shareWorkbook({ fileName, base64 }) {
    const link = document.createElement('a');
    link.href = `data:${XLSX_MIME_TYPE};base64,${base64}`;
    link.download = fileName;
    link.click();
  },
  async deleteTemporaryFiles() {},
};
