import type { Schemas } from '../../src/core/api/types';
import { AWAITING_CASE } from '../fake-api/resources/cases';
import { createPhoto } from '../fake-api/resources/media';
import { CHEAPEST_QUOTE } from '../fake-api/resources/quotes';

// The dates suit the tests' clock, Monday 11 January 2027 at 10:00 in Paris.

type Case = Schemas['Case'];

type CaseChanges = Partial<Omit<Case, 'request' | 'submission' | 'events'>> & {
  readonly request?: Partial<Case['request']>;
  readonly submission?: Partial<Case['submission']>;
  /** Appended to the timeline. */
  readonly event?: Omit<Schemas['CaseEvent'], 'occurredAt'>;
};

export function changeCase(
  original: Case,
  { request, submission, event, ...changes }: CaseChanges,
): Case {
  return {
    ...original,
    ...changes,
    request: { ...original.request, ...request },
    submission: { ...original.submission, ...submission },
    events: [
      ...original.events,
      ...(event ? [{ ...event, occurredAt: '2027-01-11T08:30:00Z' }] : []),
    ],
  };
}

export { AWAITING_CASE };

export const ACCEPTED_CASE = changeCase(AWAITING_CASE, {
  request: { status: 'accepted' },
  submission: {
    status: 'accepted',
    agreedTotalCents: 48000,
    maximumFinalTotalCents: 48000,
    repairDays: 2,
  },
  shopContact: {
    address: '18 rue des Tuiliers',
    postcode: '69008',
    city: 'Lyon',
    phone: '+33478000001',
  },
  event: { kind: 'accepted', actor: 'repairer', totalCents: 48000 },
  actions: ['book', 'withdraw', 'cancel'],
});

export function createDeclinedCase(decline: Partial<Schemas['Decline']> = {}): Case {
  const { reason = 'no_capacity', text = '', proposals = [] } = decline;
  return changeCase(AWAITING_CASE, {
    request: { status: 'declined' },
    submission: { status: 'declined', decline: { reason, text, proposals }, isThreadOpen: false },
    nextQuote: CHEAPEST_QUOTE,
    event: { kind: 'declined', actor: 'repairer', declineReason: reason },
    actions: ['choose_repairer', 'edit_items', 'cancel'],
  });
}

const BOOKING: Schemas['Booking'] = {
  id: '0d000000-0000-4000-8000-000000000006',
  requestId: AWAITING_CASE.request.id,
  quoteId: AWAITING_CASE.submission.quote.id,
  status: 'booked',
  slotStart: '2027-01-13T07:30:00Z',
  slotEnd: '2027-01-13T08:00:00Z',
  changeDeadline: '2027-01-12T07:30:00Z',
  expectedReadyDate: '2027-01-15',
  vehicle: { plate: 'AB-123-CD', make: 'Renault', model: 'Clio', year: 2019 },
};

export const BOOKED_CASE = changeCase(ACCEPTED_CASE, {
  request: { status: 'booked' },
  submission: { status: 'booked' },
  booking: BOOKING,
  event: { kind: 'booked', actor: 'driver', slotStart: BOOKING.slotStart },
  actions: ['reschedule', 'cancel'],
});

export const IN_REPAIR_CASE = changeCase(BOOKED_CASE, {
  request: { status: 'in_repair' },
  submission: { status: 'in_repair' },
  event: { kind: 'vehicle_received', actor: 'repairer' },
  actions: [],
});

export const PENDING_CHANGE: Schemas['PriceChange'] = {
  id: '0d000000-0000-4000-8000-000000000007',
  status: 'pending',
  amountCents: 12000,
  reason: 'The hinge is bent.',
  photos: [createPhoto('0d000000-0000-4000-8000-000000000008')],
  createdAt: '2027-01-11T08:30:00Z',
};

export const COMPLETED_CASE = changeCase(IN_REPAIR_CASE, {
  request: { status: 'completed' },
  submission: { status: 'completed', finalTotalCents: 48000 },
  booking: { ...BOOKING, status: 'done' },
  event: { kind: 'completed', actor: 'repairer' },
  actions: ['review', 'share_summary'],
});

export const EXPIRED_CASE = changeCase(ACCEPTED_CASE, {
  request: { status: 'expired' },
  submission: { status: 'expired', isThreadOpen: false },
  event: { kind: 'expired', actor: 'system' },
  actions: [],
});
