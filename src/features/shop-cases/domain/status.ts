import type { Schemas } from '../../../core/api/types';
import type { Tone } from '../../../theme/tokens';

export const STATUS_TONES: Record<Schemas['SubmissionStatus'], Tone> = {
  awaiting: 'warning',
  accepted: 'info',
  declined: 'danger',
  withdrawn: 'neutral',
  booked: 'info',
  in_repair: 'info',
  completed: 'success',
  cancelled: 'danger',
  expired: 'neutral',
};

type ExplanationKey =
  | Schemas['SubmissionStatus']
  | 'timeout'
  | 'suspended'
  | 'cancelledByDriver'
  | 'noShow'
  | `priceChanges.${Exclude<Schemas['PriceChangeStatus'], 'lapsed'>}`;

/** Returns the translation key that says why a case has its status. */
export function getExplanationKey({ submission, events }: Schemas['ShopCase']): ExplanationKey {
  const declineReason = submission.decline?.reason;
  if (declineReason === 'timeout' || declineReason === 'suspended') {
    return declineReason;
  }
  const changeStatus = submission.priceChanges.at(-1)?.status;
  if (submission.status === 'in_repair' && changeStatus && changeStatus !== 'lapsed') {
    return `priceChanges.${changeStatus}`;
  }
  const lastEvent = events.at(-1);
  if (lastEvent?.kind === 'no_show') {
    return 'noShow';
  }
  if (lastEvent?.kind === 'cancelled' && lastEvent.actor === 'driver') {
    return 'cancelledByDriver';
  }
  return submission.status;
}
