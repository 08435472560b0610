import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../core/services';
import { useDraftStore } from '../store/draft-context';
import { analyseDraft, type AnalysisOutcome } from './analyse-draft';
import { storeRequest } from './request-queries';

export function useAnalysis(): UseMutationResult<AnalysisOutcome, Error, void> {
  const { api, platform } = useServices();
  const draftStore = useDraftStore();
  const queryClient = useQueryClient();
  return useMutation({
    // An analysis that the driver left by going back finishes before the next one starts.
    scope: { id: 'analysis' },
    mutationFn: () => analyseDraft({ api, platform, draftStore }),
    onSuccess: (outcome) => {
      if (outcome.status !== 'needs_photos') {
        storeRequest(queryClient, outcome.request);
      }
    },
  });
}
