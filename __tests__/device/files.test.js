import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from '../../src/device/files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' } },
}));

const COPY_PATH = '/cache/local copy/import.xlsx';
const WORKBOOK = { fileName: 'Süd.xlsx', base64: 'UEsDBA==' };
const contentsByPath = new Map();

function findPaths(prefix) {
  return [...contentsByPath.keys()].filter(path => path.startsWith(prefix));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  contentsByPath.clear();
  Object.assign(BlobUtil.fs, {
    exists: async path => findPaths(path).length > 0,
    stat: async () => ({ size: 4 }),
    readFile: async path => contentsByPath.get(path),
    writeFile: async (path, content) => contentsByPath.set(path, content),
    unlink: async prefix =>
      findPaths(prefix).forEach(path => contentsByPath.delete(path)),
  });
  pick.mockResolvedValue([
    { uri: 'content://documents/1', name: WORKBOOK.fileName, size: null },
  ]);
  keepLocalCopy.mockImplementation(async () => {
    contentsByPath.set(COPY_PATH, WORKBOOK.base64);
    return [{ status: 'success', localUri: `file://${encodeURI(COPY_PATH)}` }];
  });
});

afterEach(() => jest.useRealTimers());

test('pickWorkbook returns the picked file and deletes its local copy', async () => {
  expect(await files.pickWorkbook()).toEqual(WORKBOOK);
  expect(findPaths('/')).toEqual([]);
});

test('pickWorkbook returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickWorkbook()).toBeNull();
});

test('pickWorkbook rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(files.pickWorkbook()).rejects.toMatchObject({
    code: 'file_unreadable',
  });
});

test('pickWorkbook rejects when the file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'Not downloaded' },
  ]);

  await expect(files.pickWorkbook()).rejects.toMatchObject({
    code: 'file_unreadable',
  });
});

test('pickWorkbook refuses a file above 10 MB and deletes its local copy', async () => {
  BlobUtil.fs.stat = async () => ({ size: 10 * 1024 * 1024 + 1 });

  await expect(files.pickWorkbook()).rejects.toMatchObject({
    code: 'file_too_large',
    values: { limit: 10 },
  });
  expect(findPaths('/')).toEqual([]);
});

test('shareWorkbook opens the share sheet for a file in the cache', async () => {
  await files.shareWorkbook(WORKBOOK);

  expect(contentsByPath.get('/cache/exports/Süd.xlsx')).toBe(WORKBOOK.base64);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/S%C3%BCd.xlsx',
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    failOnCancel: false,
  });
});

test('a shared file is deleted after 10 minutes', async () => {
  await files.shareWorkbook(WORKBOOK);

  await jest.advanceTimersByTimeAsync(10 * 60 * 1000);

  expect(findPaths('/')).toEqual([]);
});

test('a file that could not be shared is deleted after 10 minutes', async () => {
  Share.open.mockRejectedValue(new Error('No activity found'));
  await expect(files.shareWorkbook(WORKBOOK)).rejects.toThrow(
    'No activity found',
  );

  await jest.advanceTimersByTimeAsync(10 * 60 * 1000);

  expect(findPaths('/')).toEqual([]);
});

test('a second export restarts the 10 minutes', async () => {
  await files.shareWorkbook(WORKBOOK);
  await jest.advanceTimersByTimeAsync(9 * 60 * 1000);

  await files.shareWorkbook(WORKBOOK);
  await jest.advanceTimersByTimeAsync(9 * 60 * 1000);

  expect(findPaths('/')).toEqual(['/cache/exports/Süd.xlsx']);
});

test('deleteTemporaryFiles deletes a shared file at once', async () => {
  await files.shareWorkbook(WORKBOOK);

  await files.deleteTemporaryFiles();

  expect(findPaths('/')).toEqual([]);
});
