import type { Schemas } from '../../../core/api/types';

type Submission = Schemas['Submission'];

/** Returns what the driver pays as the case stands. A pending change is not part of it. */
export function getCurrentTotalCents(submission: Submission): number {
  return (
    submission.finalTotalCents ??
    submission.maximumFinalTotalCents ??
    submission.agreedTotalCents ??
    submission.quote.totalCents
  );
}

export function findPendingChange(submission: Submission): Schemas['PriceChange'] | undefined {
  return submission.priceChanges.find(({ status }) => status === 'pending');
}
