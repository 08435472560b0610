import pMap from 'p-map';
import { unwrapResponse } from '../../../core/api/api-client';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { uploadPhoto } from '../../../core/api/upload-photo';
import type { Services } from '../../../core/services';
import {
  createRequestInput,
  isReadyForAnalysis,
  listLocalPhotos,
  REJECTION_CODES,
} from '../domain/draft';
import type { DraftStore } from '../store/draft-store';

const UPLOAD_CONCURRENCY = 2;

type Dependencies = Pick<Services, 'api' | 'platform'> & { readonly draftStore: DraftStore };

export type AnalysisOutcome =
  /** A photo was refused or is missing. The draft says which. */
  | { readonly status: 'needs_photos' }
  | { readonly status: 'analysed'; readonly request: Schemas['RepairRequest'] }
  /** The request is stored, so the driver can still describe the damage. */
  | {
      readonly status: 'failed';
      readonly request: Schemas['RepairRequest'];
      readonly error: unknown;
    };

/** Records the photo's key or rejection in the draft, and returns whether it was accepted. */
async function uploadDraftPhoto(dependencies: Dependencies, fileName: string): Promise<boolean> {
  try {
    const { key } = await uploadPhoto(dependencies, fileName, 'damage');
    dependencies.draftStore.recordUpload(fileName, { key });
    return true;
  } catch (error) {
    const rejection = REJECTION_CODES.find((code) => hasErrorCode(error, code));
    if (!rejection) {
      throw error;
    }
    dependencies.draftStore.recordUpload(fileName, { rejection });
    return false;
  }
}

/** Uploads the photos that have no key, then stores the request. Returns null if photos are needed. */
async function sendDraft(dependencies: Dependencies): Promise<Schemas['RepairRequest'] | null> {
  const { api, draftStore } = dependencies;
  const pendingPhotos = listLocalPhotos(draftStore.getDraft()).filter(
    (photo) => !photo.key && !photo.rejection,
  );
  const acceptances = await pMap(
    pendingPhotos,
    (photo) => uploadDraftPhoto(dependencies, photo.fileName),
    { concurrency: UPLOAD_CONCURRENCY },
  );

  const draft = draftStore.getDraft();
  if (acceptances.includes(false) || !draft || !isReadyForAnalysis(draft)) {
    return null;
  }
  return unwrapResponse(api.POST('/requests', { body: createRequestInput(draft) }));
}

/** Sends the draft, and starts again once if the server no longer has its request or its photos. */
async function saveDraft(dependencies: Dependencies): Promise<Schemas['RepairRequest'] | null> {
  try {
    return await sendDraft(dependencies);
  } catch (error) {
    if (hasErrorCode(error, 'invalid_transition', 'version_conflict', 'not_found')) {
      dependencies.draftStore.renewId();
    } else if (!hasErrorCode(error, 'media_not_found')) {
      throw error;
    }
    dependencies.draftStore.clearPhotoKeys();
    return sendDraft(dependencies);
  }
}

/** Uploads and analyses the draft. After a failure, the next call skips the completed uploads. */
export async function analyseDraft(dependencies: Dependencies): Promise<AnalysisOutcome> {
  const savedRequest = await saveDraft(dependencies);
  if (!savedRequest) {
    return { status: 'needs_photos' };
  }
  try {
    const request = await unwrapResponse(
      dependencies.api.POST('/requests/{requestId}/analyse', {
        params: { path: { requestId: savedRequest.id } },
      }),
    );
    return { status: 'analysed', request };
  } catch (error) {
    return { status: 'failed', request: savedRequest, error };
  }
}
