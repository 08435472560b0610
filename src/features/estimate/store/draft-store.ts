import type { StoreApi } from 'zustand';
import type { Schemas } from '../../../core/api/types';
import { loadPersistedStore } from '../../../core/storage/persisted-store';
import type { Platform } from '../../../platform/platform';
import {
  clearPhotoKey,
  getPhotoId,
  isLocalPhoto,
  replaceLocalPhoto,
  type DraftPhoto,
  type LocalPhoto,
} from '../../photos/domain/draft-photo';
import {
  convertRequestToDraft,
  listLocalPhotos,
  listUsablePhotos,
  type Draft,
  type DraftItem,
} from '../domain/draft';

interface DraftState {
  readonly draft: Draft | null;
}

/** The one estimate in progress. It is stored on the phone at each edit, with its photo files. */
export class DraftStore {
  readonly state: StoreApi<DraftState>;
  private readonly platform: Platform;

  private constructor(state: StoreApi<DraftState>, platform: Platform) {
    this.state = state;
    this.platform = platform;
  }

  static async load(platform: Platform, storage = platform.storage): Promise<DraftStore> {
    const state = await loadPersistedStore<DraftState>({
      storage,
      key: 'draft',
      initialState: { draft: null },
    });
    return new DraftStore(state, platform);
  }

  getDraft(): Draft | null {
    return this.state.getState().draft;
  }

  /** Creates the draft, or changes the reason of the existing one. */
  selectReason(reason: Schemas['Reason']): void {
    if (this.getDraft()) {
      this.updateDraft(() => ({ reason }));
    } else {
      this.replaceDraft({ id: this.platform.createUuid(), version: 1, reason, items: [] });
    }
  }

  discardDraft(): void {
    this.replaceDraft(null);
  }

  /** Discards the draft unless it is another estimate than the request `requestId`. */
  discardDraftOf(requestId: string): void {
    if (this.getDraft()?.id === requestId) {
      this.discardDraft();
    }
  }

  /** Flags the draft of the request `requestId`, in case the response to its submission is lost. */
  recordSubmissionAttempt(requestId: string): void {
    const draft = this.getDraft();
    if (draft?.id === requestId) {
      this.replaceDraft({ ...draft, isSubmissionAttempted: true });
    }
  }

  /** Makes `request` the draft. A draft of the same request with newer edits is kept. */
  loadRequest(request: Schemas['RepairRequest']): void {
    const draft = this.getDraft();
    if (draft?.id !== request.id || draft.version < request.version) {
      this.replaceDraft(convertRequestToDraft(request));
    }
  }

  /**
   * Makes the draft a new request, for when the server has closed the one with its id. The photos
   * that have no file stay with the closed request.
   */
  renewId(): void {
    this.updatePhotos((photos) => photos.filter(isLocalPhoto));
    this.updateDraft(() => ({ id: this.platform.createUuid() }));
  }

  /** Leaves the version as it is, because it only orders the reason and the items. */
  updateDetails(changes: Schemas['RequestDetails']): void {
    const draft = this.getDraft();
    if (draft) {
      const details = { ...draft.details, ...changes };
      this.replaceDraft({ ...draft, details, isSubmissionAttempted: false });
    }
  }

  addItem(selection: Pick<DraftItem, 'area' | 'panelId'>): void {
    const item = { ...selection, id: this.platform.createUuid(), note: '', photos: [] };
    this.updateDraft(({ items }) => ({ items: [...items, item] }));
  }

  removeItem(itemId: string): void {
    this.updateDraft(({ items }) => ({ items: items.filter((item) => item.id !== itemId) }));
  }

  setArea(itemId: string, area: DraftItem['area']): void {
    this.updateItem(itemId, () => ({ area, panelId: undefined }));
  }

  setNote(itemId: string, note: string): void {
    this.updateItem(itemId, () => ({ note }));
  }

  /** Copies a picked photo into the app's storage. It replaces the item's rejected photos. */
  async addPhoto(itemId: string, sourceUri: string): Promise<void> {
    await this.importPhoto(sourceUri, (photo) =>
      this.updateItem(itemId, (item) => ({ photos: [...listUsablePhotos(item), photo] })),
    );
  }

  /** Puts a picked photo at the index of the one that the server knows as `key`. */
  async replacePhoto(key: string, sourceUri: string): Promise<void> {
    await this.importPhoto(sourceUri, (replacement) =>
      this.updatePhotos((photos) =>
        photos.map((photo) => (photo.key === key ? replacement : photo)),
      ),
    );
  }

  removePhoto(photoId: string): void {
    this.updatePhotos((photos) => photos.filter((photo) => getPhotoId(photo) !== photoId));
  }

  recordUpload(photo: LocalPhoto): void {
    this.updatePhotos((photos) => replaceLocalPhoto(photos, photo));
  }

  /** Forgets the server's keys, so that the next analysis uploads the files again. */
  clearPhotoKeys(): void {
    this.updatePhotos((photos) => photos.map(clearPhotoKey));
  }

  private async importPhoto(
    sourceUri: string,
    attachPhoto: (photo: LocalPhoto) => void,
  ): Promise<void> {
    const fileName = `${this.platform.createUuid()}.jpg`;
    await this.platform.photoFiles.save(sourceUri, fileName);
    attachPhoto({ fileName });
    if (!listLocalPhotos(this.getDraft()).some((photo) => photo.fileName === fileName)) {
      // Its item was removed during the copy.
      await this.platform.photoFiles.remove(fileName);
    }
  }

  private updatePhotos(update: (photos: readonly DraftPhoto[]) => DraftPhoto[]): void {
    this.updateDraft(({ items }) => ({
      items: items.map((item) => ({ ...item, photos: update(item.photos) })),
    }));
  }

  private updateItem(itemId: string, getChanges: (item: DraftItem) => Partial<DraftItem>): void {
    this.updateDraft(({ items }) => ({
      items: items.map((item) => (item.id === itemId ? { ...item, ...getChanges(item) } : item)),
    }));
  }

  private updateDraft(getChanges: (draft: Draft) => Partial<Draft>): void {
    const draft = this.getDraft();
    if (draft) {
      this.replaceDraft({
        ...draft,
        ...getChanges(draft),
        version: draft.version + 1,
        isSubmissionAttempted: false,
      });
    }
  }

  /** Stores `draft`, and deletes the files of the photos that it no longer has. */
  private replaceDraft(draft: Draft | null): void {
    const previousPhotos = listLocalPhotos(this.getDraft());
    const keptFileNames = new Set(listLocalPhotos(draft).map((photo) => photo.fileName));
    this.state.setState({ draft });
    for (const { fileName } of previousPhotos) {
      if (!keptFileNames.has(fileName)) {
        void this.platform.photoFiles.remove(fileName);
      }
    }
  }
}
