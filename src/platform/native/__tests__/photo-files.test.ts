import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { photoFiles } from '../photo-files';

jest.mock('react-native-file-access', () => ({
  Dirs: {},
  FileSystem: {
    ls: jest.fn(),
    mv: jest.fn(),
    exists: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  Dirs.DocumentDir = '/documents';
  Dirs.CacheDir = '/cache';
});

test('a picked file is moved to the document directory', async () => {
  await photoFiles.save('file:///tmp/picked.jpg', 'a.jpg');

  expect(FileSystem.mv).toHaveBeenCalledWith('file:///tmp/picked.jpg', '/documents/a.jpg');
});

test('a failed move rejects', async () => {
  FileSystem.mv.mockRejectedValue(new Error('ENOSPC'));

  await expect(photoFiles.save('file:///tmp/picked.jpg', 'a.jpg')).rejects.toThrow('ENOSPC');
});

test('a URI follows the document directory when it moves', () => {
  Dirs.DocumentDir = '/moved';

  expect(photoFiles.getUri('a.jpg')).toBe('file:///moved/a.jpg');
});

test('removing a file deletes it', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await photoFiles.remove('a.jpg');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/documents/a.jpg');
});

test('removing a missing file succeeds', async () => {
  FileSystem.exists.mockResolvedValue(false);
  FileSystem.unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(photoFiles.remove('a.jpg')).resolves.toBeUndefined();
});

test('the byte size is that of the stored file', async () => {
  FileSystem.stat.mockResolvedValue({ size: 2048 });

  expect(await photoFiles.getByteSize('a.jpg')).toBe(2048);
  expect(FileSystem.stat).toHaveBeenCalledWith('/documents/a.jpg');
});

test('a form part has the URI, name and type that Android requires', async () => {
  const form = { append: jest.fn() };

  await photoFiles.appendToForm(form, 'file', 'a.jpg');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('clearing the cache empties the cache directory on Android only', async () => {
  FileSystem.ls.mockResolvedValue(['images', 'picked.jpg']);

  await photoFiles.clearCache();

  expect(FileSystem.unlink.mock.calls.flat()).toEqual(
    Platform.OS === 'android' ? ['/cache/images', '/cache/picked.jpg'] : [],
  );
});

test('a cache entry that cannot be deleted does not fail the clearing', async () => {
  FileSystem.ls.mockResolvedValue(['images']);
  FileSystem.unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(photoFiles.clearCache()).resolves.toBeUndefined();
});
