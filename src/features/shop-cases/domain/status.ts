import type { Schemas } from '../../../core/api/types';
import type { Tone } from '../../../theme/tokens';
import { findPendingChange } from '../../cases/domain/prices';

export const STATUS_TONES: Record<Schemas['SubmissionStatus'], Tone> = {
  awaiting: 'warning',
  accepted: 'info',
  declined: 'danger',
  withdrawn: 'neutral',
  booked: 'info',
  in_repair: 'warning',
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
  | 'priceChangePending';

/** Returns the translation key that says why a case has its status. */
export function getExplanationKey({ submission, events }: Schemas['ShopCase']): ExplanationKey {
  const declineReason = submission.decline?.reason;
  if (declineReason === 'timeout' || declineReason === 'suspended') {
    return declineReason;
  }
  if (findPendingChange(submission)) {
    return 'priceChangePending';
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
