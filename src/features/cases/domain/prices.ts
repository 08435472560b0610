import type { Schemas } from '../../../core/api/types';

type Submission = Schemas['Submission'];

/** Returns the total that the driver currently owes, excluding a pending price change. */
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
