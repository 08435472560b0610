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
};
