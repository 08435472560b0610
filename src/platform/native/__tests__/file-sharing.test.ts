import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { fileSharing } from '../file-sharing';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { exists: jest.fn(), mkdir: jest.fn(), unlink: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PATH = '/cache/shared/a.pdf';
const FILE = { fileName: 'a.pdf', mimeType: 'application/pdf', content: new Blob(['%PDF']) };
const files = new Map();

globalThis.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:application/pdf;base64,${btoa(await blob.text())}`;
    this.onload();
  }
};

beforeEach(() => {
  jest.resetAllMocks();
  files.clear();
  FileSystem.exists.mockImplementation(async () => files.size > 0);
  FileSystem.unlink.mockImplementation(async () => files.clear());
  FileSystem.writeFile.mockImplementation(async (path, data, encoding) =>
    files.set(path, Buffer.from(data, encoding).toString()),
  );
});

afterEach(() => jest.restoreAllMocks());

test('the sheet receives the file, and treats a dismissal as a success', async () => {
  await fileSharing.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${PATH}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('the file holds the content while the sheet is open', async () => {
  let actualContent;
  Share.open.mockImplementation(async () => (actualContent = files.get(PATH)));

  await fileSharing.shareFile(FILE);

  expect(actualContent).toBe('%PDF');
});

test('on iOS the file is removed once the sheet has closed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await fileSharing.shareFile(FILE);

  expect(files.size).toBe(0);
});

test('on Android only the latest file is kept for the receiving app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await fileSharing.shareFile({ ...FILE, fileName: 'earlier.pdf' });
  await fileSharing.shareFile(FILE);

  expect([...files.keys()]).toEqual([PATH]);
});

test('a failure of the sheet rejects', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(fileSharing.shareFile(FILE)).rejects.toThrow('not_available');
});
