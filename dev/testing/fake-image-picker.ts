import type { ImagePicker, PickerResult } from '../../src/platform/platform';
import type { FakePhotoFiles } from './fake-photo-files';

/** Returns the queued results in order, and one new photo when the queue is empty. */
export class FakeImagePicker implements ImagePicker {
  private readonly photoFiles: FakePhotoFiles;
  private readonly results: PickerResult[] = [];

  constructor(photoFiles: FakePhotoFiles) {
    this.photoFiles = photoFiles;
  }

  queueResult(result: PickerResult): void {
    this.results.push(result);
  }

  /** Like older Android pickers, the result ignores the selection limit. */
  queuePhotos(photoCount: number): void {
    this.queueResult(this.createPhotos(photoCount));
  }

  takePhoto(): Promise<PickerResult> {
    return Promise.resolve(this.results.shift() ?? this.createPhotos(1));
  }

  choosePhotos(): Promise<PickerResult> {
    return this.takePhoto();
  }

  private createPhotos(photoCount: number): PickerResult {
    const uris = Array.from({ length: photoCount }, () => this.photoFiles.createTemporaryFile());
    return { status: 'picked', uris };
  }
}
