import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { PhotoFiles } from '../platform';

function getPath(fileName: string): string {
  return `${Dirs.DocumentDir}/${fileName}`;
}

function getUri(fileName: string): string {
  return `file://${getPath(fileName)}`;
}

export const photoFiles: PhotoFiles = {
  getUri,
  save(sourceUri, fileName) {
    // A copy would leave the picker's file on the phone after the photo is removed.
    return FileSystem.mv(sourceUri, getPath(fileName));
  },
  async remove(fileName) {
    if (await FileSystem.exists(getPath(fileName))) {
      await FileSystem.unlink(getPath(fileName));
    }
  },
  async getByteSize(fileName) {
    return (await FileSystem.stat(getPath(fileName))).size;
  },
  appendToForm(form, fieldName, fileName) {
    // Android requires a type. The server ignores it and detects the format from the content.
    form.append(fieldName, { uri: getUri(fileName), name: fileName, type: 'image/jpeg' });
    return Promise.resolve();
  },
  // Android's image loader writes to the cache directory whatever Cache-Control says, and React
  // Native has no call to clear it. The system can empty that directory at any time, so its users
  // tolerate this. On iOS, AppDelegate keeps downloads in memory.
  async clearCache() {
    if (Platform.OS === 'android') {
      const names = await FileSystem.ls(Dirs.CacheDir);
      await Promise.allSettled(names.map((name) => FileSystem.unlink(`${Dirs.CacheDir}/${name}`)));
    }
  },
};
