import type { PhotoFiles } from '../../src/platform/platform';

function readFile(files: Map<string, Blob>, name: string): Promise<Blob> {
  const file = files.get(name);
  return file ? Promise.resolve(file) : Promise.reject(new Error(`file "${name}" does not exist`));
}

export class FakePhotoFiles implements PhotoFiles {
  /** The picker's files by URI. Clear it to simulate the system's purge. */
  readonly temporaryFiles = new Map<string, Blob>();
  /** The app's files by name. */
  readonly files = new Map<string, Blob>();
  /** Change it to simulate the move of the app's directory in an update. */
  directory = '/app/documents';
  cacheClearCount = 0;
  private createdFileCount = 0;

  /** Creates a file as the picker does, and returns its URI. */
  createTemporaryFile(content: BlobPart = 'photo'): string {
    const uri = `file:///tmp/picked-${++this.createdFileCount}.jpg`;
    this.temporaryFiles.set(uri, new Blob([content], { type: 'image/jpeg' }));
    return uri;
  }

  async save(sourceUri: string, fileName: string): Promise<void> {
    this.files.set(fileName, await readFile(this.temporaryFiles, sourceUri));
  }

  remove(fileName: string): Promise<void> {
    this.files.delete(fileName);
    return Promise.resolve();
  }

  clearCache(): Promise<void> {
    this.cacheClearCount += 1;
    return Promise.resolve();
  }

  getUri(fileName: string): string {
    return `file://${this.directory}/${fileName}`;
  }

  async getByteSize(fileName: string): Promise<number> {
    return (await readFile(this.files, fileName)).size;
  }

  async appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void> {
    form.append(fieldName, await readFile(this.files, fileName), fileName);
  }
}
