import type { Schemas } from '../../../core/api/types';
import { convertAreaToZone, convertZoneToArea, type Area } from '../../damage/domain/area';
import { isLocalPhoto, type DraftPhoto, type LocalPhoto } from '../../photos/domain/draft-photo';
import type { PanelId } from './car-panels';

export const MAX_ITEM_COUNT = 6;
export const MAX_PHOTOS_PER_ITEM = 3;
export const MAX_NOTE_LENGTH = 500;

export interface DraftItem {
  readonly id: string;
  readonly area: Area;
  /** The panel tapped on the diagram, for the areas that have several. */
  readonly panelId?: PanelId;
  readonly note: string;
  readonly photos: readonly DraftPhoto[];
}

/** This shape is stored on the phone. A change to it needs a migration. */
export interface Draft {
  /** Also the id of the request on the server. */
  readonly id: string;
  /** Is incremented at each edit, so that the server can refuse a delayed older copy. */
  readonly version: number;
  readonly reason: Schemas['Reason'];
  readonly items: readonly DraftItem[];
  /** As typed. They are sent apart from the items, when the driver asks for prices. */
  readonly details?: Schemas['RequestDetails'];
  /** True from an attempt to submit the request until the next edit. */
  readonly isSubmissionAttempted?: boolean;
}

export function listUsablePhotos(item: DraftItem): DraftPhoto[] {
  return item.photos.filter((photo) => !photo.rejection);
}

export function listLocalPhotos(draft: Draft | null): LocalPhoto[] {
  return draft?.items.flatMap((item) => item.photos).filter(isLocalPhoto) ?? [];
}

export function hasUserContent(item: DraftItem): boolean {
  return item.photos.length > 0 || item.note.trim() !== '';
}

export function isReadyForAnalysis(draft: Draft): boolean {
  return draft.items.length > 0 && draft.items.every((item) => listUsablePhotos(item).length > 0);
}

export function convertRequestToDraft(request: Schemas['RepairRequest']): Draft {
  return {
    id: request.id,
    version: request.version,
    reason: request.reason,
    details: request.details,
    items: request.items.map((item) => ({
      id: item.id,
      area: convertZoneToArea(item),
      note: item.note,
      photos: item.photos.map(({ key, url }) => ({ key, url })),
    })),
  };
}

export function createRequestInput(draft: Draft): Schemas['RequestInput'] {
  return {
    id: draft.id,
    version: draft.version,
    reason: draft.reason,
    items: draft.items.map((item) => ({
      id: item.id,
      ...convertAreaToZone(item.area),
      note: item.note.trim(),
      photoKeys: item.photos.flatMap((photo) => photo.key ?? []),
    })),
  };
}
