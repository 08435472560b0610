import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Schemas } from '../../../core/api/types';
import { useDraft, useDraftStore } from '../../estimate/store/draft-context';
import { isAssignedStatus } from '../domain/case-status';

/**
 * Discards an unedited draft once `cases` shows that its submission succeeded without a response.
 * It waits for the calling screen's focus, because the estimate's screens read the draft.
 */
export function useDiscardSubmittedDraft(cases: readonly Schemas['CaseSummary'][]): void {
  const draftStore = useDraftStore();
  const draft = useDraft();
  const isFocused = useIsFocused();
  const isSubmitted =
    draft?.isSubmissionAttempted &&
    cases.some(({ id, status }) => id === draft.id && isAssignedStatus(status));

  useEffect(() => {
    if (isFocused && isSubmitted) {
      draftStore.discardDraft();
    }
  }, [draftStore, isFocused, isSubmitted]);
}
