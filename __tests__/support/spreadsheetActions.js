import { waitFor } from '@testing-library/react-native';

export async function openImportExport(app) {
  await app.press('More', 'tab');
  await app.press('Import and export');
}

export function setPickedFile(app, buffer) {
  app.device.files.pickedFile = {
    fileName: 'List.xlsx',
    base64: buffer.toString('base64'),
  };
}

export async function startImport(app, buffer) {
  setPickedFile(app, buffer);
  await openImportExport(app);
  await app.press('Choose file');
}

export async function confirmImport(app) {
  await app.press(/have agreed/, 'checkbox');
  await app.press(/^Add \d+ patient/);
}

export async function waitForSharedFile(app) {
  await waitFor(() => expect(app.device.files.sharedFiles).toHaveLength(1));
  return app.device.files.sharedFiles[0];
}
