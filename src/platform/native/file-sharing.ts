import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { FileSharing } from '../platform';

// On Android, the file provider of react-native-share exposes only the cache directory.
function getDirectory(): string {
  return `${Dirs.CacheDir}/shared`;
}

function readBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(new Error('cannot read the blob', { cause: reader.error }));
    reader.readAsDataURL(content);
  });
}

async function removeFiles(): Promise<void> {
  if (await FileSystem.exists(getDirectory())) {
    await FileSystem.unlink(getDirectory());
  }
}

export const fileSharing: FileSharing = {
  removeFiles,
  async shareFile({ fileName, mimeType, content }) {
    const path = `${getDirectory()}/${fileName}`;
    await removeFiles();
    await FileSystem.mkdir(getDirectory());
    await FileSystem.writeFile(path, await readBase64(content), 'base64');
    try {
      await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
    } finally {
      // Android can resolve before the chosen app has read the file.
      if (Platform.OS === 'ios') {
        await removeFiles();
      }
    }
  },
};
