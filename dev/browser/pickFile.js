import { XLSX_MIME_TYPE } from '@nextword/domain/spreadsheets';

/** Presses the button that opens the file dialog, and picks `file`, a `{ name, buffer }`. */
export async function pickFile({ page, press }, buttonLabel, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(buttonLabel),
  ]);
  await fileChooser.setFiles({ ...file, mimeType: XLSX_MIME_TYPE });
}
