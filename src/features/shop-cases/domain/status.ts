import type { Schemas } from '../../../core/api/types';
import type { Tone } from '../../../theme/tokens';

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
  Schemas['SubmissionStatus'] | 'timeout' | 'suspended' | 'cancelledByDriver' | 'noShow';

/** Returns the translation key that says why a case has its status. */
export function getExplanationKey({ submission, events }: Schemas['ShopCase']): ExplanationKey {
  const declineReason = submission.decline?.reason;
  if (declineReason === 'timeout' || declineReason === 'suspended') {
    return declineReason;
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

/** Stands in for `isThreadOpen` in a list, whose rows do not carry it. The server checks it. */
export function isThreadOpen(status: Schemas['SubmissionStatus']): boolean {
  return ['awaiting', 'accepted', 'booked', 'in_repair', 'completed'].includes(status);
}
