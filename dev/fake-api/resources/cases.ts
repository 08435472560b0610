import type { Schemas } from '../../../src/core/api/types';
import type { Database, TableFactory } from '../database';
import type { Handlers } from '../operation';
import { ProblemError, requireRow } from '../problem';
import { createPhoto } from './media';
import { LYON } from './postcodes';
import { BEST_RATED_QUOTE, CHEAPEST_QUOTE, CLOSEST_QUOTE } from './quotes';
import { ASSESSMENT, createRequestTable, getRequest } from './requests';

type Case = Schemas['Case'];

const QUOTES = [CLOSEST_QUOTE, CHEAPEST_QUOTE, BEST_RATED_QUOTE];
const SUBMITTED_AT = '2027-01-11T08:00:00Z';

export const AWAITING_CASE: Case = {
  reference: 'G-4F7K2M',
  request: {
    id: '0d000000-0000-4000-8000-000000000001',
    version: 4,
    reason: 'impact',
    status: 'awaiting_repairer',
    location: LYON,
    items: [
      {
        id: '0d000000-0000-4000-8000-000000000002',
        zone: 'left_door',
        note: 'Hit in a car park',
        photos: [
          createPhoto('0d000000-0000-4000-8000-000000000003'),
          createPhoto('0d000000-0000-4000-8000-000000000004'),
        ],
        assessment: ASSESSMENT,
      },
    ],
    createdAt: SUBMITTED_AT,
    expiresAt: '2027-01-18T08:00:00Z',
    details: {},
    search: { sort: 'closest', services: [], radiusKm: 30 },
  },
  submission: {
    id: '0d000000-0000-4000-8000-000000000005',
    status: 'awaiting',
    quote: CLOSEST_QUOTE,
    submittedAt: SUBMITTED_AT,
    responseDeadline: '2027-01-13T08:00:00Z',
    isThreadOpen: true,
    unreadMessageCount: 0,
    priceChanges: [],
    afterPhotos: [],
  },
  events: [{ kind: 'submitted', actor: 'driver', occurredAt: SUBMITTED_AT }],
  actions: ['withdraw', 'cancel'],
};

export const createCaseTable: TableFactory<Case> = () => new Map();

/** Stores a copy of a case and of its request, and returns that copy. */
export function saveCase(database: Database, repairCase: Case): Case {
  const copy = structuredClone(repairCase);
  database.getTable(createRequestTable).set(copy.request.id, copy.request);
  database.getTable(createCaseTable).set(copy.request.id, copy);
  return copy;
}

export function getCase(database: Database, requestId: string): Case {
  const repairCase = requireRow(database.getTable(createCaseTable).get(requestId));
  return { ...repairCase, request: getRequest(database, requestId) };
}

function changeStatus(
  database: Database,
  requestId: string,
  status: Schemas['RequestStatus'],
  actions: Schemas['CaseAction'][],
): Case {
  const repairCase = getCase(database, requestId);
  return saveCase(database, { ...repairCase, request: { ...repairCase.request, status }, actions });
}

function summariseCase({ reference, request, submission, booking }: Case): Schemas['CaseSummary'] {
  return {
    id: request.id,
    reference,
    status: request.status,
    zones: request.items.map(({ zone, glassPanel }) => ({ zone, glassPanel })),
    photo: request.items[0]?.photos[0],
    repairerName: submission.quote.repairer.businessName,
    totalCents: submission.agreedTotalCents ?? submission.quote.totalCents,
    submittedAt: submission.submittedAt,
    slotStart: booking?.slotStart,
    unreadMessageCount: submission.unreadMessageCount,
    updatedAt: submission.submittedAt,
  };
}

export const handlers: Handlers = {
  'GET /cases': (_call, database) => ({
    items: [...database.getTable(createCaseTable).values()].map(summariseCase),
  }),

  'GET /cases/{requestId}': ({ params }, database) => getCase(database, params.requestId),

  'POST /requests/{requestId}/submit': ({ params, body }, database) =>
    saveCase(database, {
      ...AWAITING_CASE,
      request: { ...getRequest(database, params.requestId), status: 'awaiting_repairer' },
      submission: {
        ...AWAITING_CASE.submission,
        quote: QUOTES.find(({ id }) => id === body.quoteId) ?? CLOSEST_QUOTE,
      },
    }),

  'PUT /requests/{requestId}/notification-email': ({ params, body }, database) =>
    saveCase(database, { ...getCase(database, params.requestId), notificationEmail: body.email }),

  'POST /requests/{requestId}/withdraw': ({ params }, database) =>
    changeStatus(database, params.requestId, 'quoted', ['choose_repairer', 'edit_items', 'cancel']),

  'POST /requests/{requestId}/cancel': ({ params }, database) =>
    changeStatus(database, params.requestId, 'cancelled', []),

  'POST /requests/{requestId}/close': ({ params, body: { outcome } }, database) =>
    changeStatus(database, params.requestId, outcome, outcome === 'completed' ? ['review'] : []),

  'POST /price-changes/{priceChangeId}/answer': ({ params, body }, database) => {
    const isAnswered = ({ id }: Schemas['PriceChange']): boolean => id === params.priceChangeId;
    const repairCase = requireRow(
      [...database.getTable(createCaseTable).values()].find(({ submission }) =>
        submission.priceChanges.some(isAnswered),
      ),
    );
    const { submission } = repairCase;
    const change = requireRow(submission.priceChanges.find(isAnswered));
    if (change.status === 'withdrawn') {
      throw new ProblemError({ status: 409, code: 'invalid_transition' });
    }
    change.status = body.approved ? 'approved' : 'refused';
    submission.maximumFinalTotalCents =
      (submission.maximumFinalTotalCents ?? 0) + (body.approved ? change.amountCents : 0);
    return changeStatus(database, repairCase.request.id, 'in_repair', []);
  },

  'GET /cases/{requestId}/summary': () =>
    new Response('%PDF-1.4', { headers: { 'Content-Type': 'application/pdf' } }),
};
