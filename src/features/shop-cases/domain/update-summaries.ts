import type { Schemas } from '../../../core/api/types';

type Summary = Schemas['ShopCaseSummary'];

const VIEW_BY_STATUS: Record<Schemas['SubmissionStatus'], Schemas['ShopCaseView']> = {
  awaiting: 'inbox',
  accepted: 'accepted',
  booked: 'jobs',
  in_repair: 'jobs',
  declined: 'past',
  withdrawn: 'past',
  completed: 'past',
  cancelled: 'past',
  expired: 'past',
};

/** Updates the row of a changed case in one view's list, or removes it if the case left that view. */
export function updateSummaries(
  summaries: readonly Summary[],
  { submission: { id, status }, actions }: Schemas['ShopCase'],
): Summary[] {
  return summaries
    .filter((row) => row.id !== id || VIEW_BY_STATUS[row.status] === VIEW_BY_STATUS[status])
    .map((row) => (row.id === id ? { ...row, status, actions } : row));
}
