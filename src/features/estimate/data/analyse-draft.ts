import { unwrapResponse } from '../../../core/api/api-client';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import type { Services } from '../../../core/services';
import { sendWithPhotos } from '../../photos/data/send-with-photos';
import { getRejectionCode } from '../../photos/domain/draft-photo';
import { createRequestInput, isReadyForAnalysis, listLocalPhotos } from '../domain/draft';
import type { DraftStore } from '../store/draft-store';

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

/** Uploads the photos that have no key, then stores the request. Returns null if photos are needed. */
async function sendDraft(dependencies: Dependencies): Promise<Schemas['RepairRequest'] | null> {
  const { api, draftStore } = dependencies;

  async function sendRequest(): Promise<Schemas['RepairRequest'] | null> {
    const draft = draftStore.getDraft();
    return draft && isReadyForAnalysis(draft)
      ? unwrapResponse(api.POST('/requests', { body: createRequestInput(draft) }))
      : null;
  }

  try {
    return await sendWithPhotos(dependencies, {
      photos: listLocalPhotos(draftStore.getDraft()).filter((photo) => !photo.rejection),
      purpose: 'damage',
      onPhotoChange: (photo) => draftStore.recordUpload(photo),
      send: sendRequest,
    });
  } catch (error) {
    if (getRejectionCode(error)) {
      return null;
    }
    throw error;
  }
}

/** Sends the draft, and sends it again under a new id if the server has closed its request. */
async function saveDraft(dependencies: Dependencies): Promise<Schemas['RepairRequest'] | null> {
  try {
    return await sendDraft(dependencies);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_transition', 'version_conflict', 'not_found')) {
      throw error;
    }
    dependencies.draftStore.renewId();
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
