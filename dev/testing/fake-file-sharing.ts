import type { FileSharing, SharedFile } from '../../src/platform/platform';

/** Like Android, it keeps each shared file until `removeFiles`. */
export class FakeFileSharing implements FileSharing {
  files: readonly SharedFile[] = [];

  shareFile(file: SharedFile): Promise<void> {
    this.files = [file];
    return Promise.resolve();
  }

  removeFiles(): Promise<void> {
    this.files = [];
    return Promise.resolve();
  }
}
