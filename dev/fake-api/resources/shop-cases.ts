import type { Schemas } from '../../../src/core/api/types';
import type { Database, TableFactory } from '../database';
import type { Handlers } from '../operation';
import { ProblemError, requireRow } from '../problem';
import { DRIVER } from './accounts';
import { createPhoto } from './media';
import { CLOSEST_QUOTE } from './quotes';
import { ASSESSMENT } from './requests';

type ShopCase = Schemas['ShopCase'];
type Submission = Schemas['Submission'];

const HOUR_MS = 3_600_000;

const ACTIONS: Partial<Record<Submission['status'], ShopCase['actions']>> = {
  awaiting: ['accept', 'decline'],
  accepted: ['decline'],
  booked: ['receive', 'release', 'no_show'],
  in_repair: ['finish', 'request_price_change', 'cancel'],
};

const VIEWS: Partial<Record<Submission['status'], Schemas['ShopCaseView']>> = {
  awaiting: 'inbox',
  accepted: 'accepted',
  booked: 'jobs',
  in_repair: 'jobs',
};

function listActions({ status, priceChanges }: Submission): ShopCase['actions'] {
  return priceChanges.some((change) => change.status === 'pending')
    ? ['withdraw_price_change', 'cancel']
    : (ACTIONS[status] ?? []);
}

export const SUBMITTED_ITEM: Schemas['DamageItem'] = {
  id: '0e000000-0000-4000-8000-000000000001',
  zone: 'left_door',
  note: 'A trolley hit it in a car park.',
  photos: [createPhoto('0e000000-0000-4000-8000-000000000002')],
  assessment: ASSESSMENT,
};

/** Creates a request for €480 that arrived now, with `changes` applied to its submission. */
export function createShopCase(changes: Partial<Submission> = {}): ShopCase {
  const submittedAt = new Date().toISOString();
  const submission: Submission = {
    id: crypto.randomUUID(),
    status: 'awaiting',
    quote: CLOSEST_QUOTE,
    submittedAt,
    responseDeadline: new Date(Date.now() + 48 * HOUR_MS).toISOString(),
    isThreadOpen: true,
    unreadMessageCount: 0,
    priceChanges: [],
    afterPhotos: [],
    ...changes,
  };
  return {
    reference: 'G-4F7K2M',
    submission,
    reason: 'impact',
    city: 'Lyon',
    items: [SUBMITTED_ITEM],
    events: [{ kind: 'submitted', actor: 'driver', occurredAt: submittedAt }],
    actions: listActions(submission),
    details: {},
  };
}

export function createBookedShopCase(
  slotStart: string,
  status: Submission['status'] = 'booked',
): ShopCase {
  const slotStartMs = Date.parse(slotStart);
  return {
    ...createShopCase({
      status,
      agreedTotalCents: CLOSEST_QUOTE.totalCents,
      maximumFinalTotalCents: CLOSEST_QUOTE.totalCents,
      repairDays: 1,
    }),
    customer: { name: DRIVER.name, phone: DRIVER.phone, email: DRIVER.email },
    booking: {
      id: crypto.randomUUID(),
      requestId: crypto.randomUUID(),
      quoteId: CLOSEST_QUOTE.id,
      status: 'booked',
      slotStart,
      slotEnd: new Date(slotStartMs + HOUR_MS).toISOString(),
      changeDeadline: new Date(slotStartMs - 24 * HOUR_MS).toISOString(),
      expectedReadyDate: slotStart.slice(0, 10),
      vehicle: { plate: 'AB-123-CD', make: 'Renault', model: 'Clio', year: 2019 },
    },
  };
}

/** Cases by submission id. */
export const createShopCaseTable: TableFactory<ShopCase> = () => {
  const shopCase = createShopCase();
  return new Map([[shopCase.submission.id, shopCase]]);
};

export function summariseShopCase(shopCase: ShopCase): Schemas['ShopCaseSummary'] {
  const { submission, items, booking } = shopCase;
  return {
    id: submission.id,
    reference: shopCase.reference,
    status: submission.status,
    reason: shopCase.reason,
    zones: items.map(({ zone, glassPanel }) => ({ zone, glassPanel })),
    photo: items[0]?.photos[0],
    city: shopCase.city,
    distanceKm: submission.quote.distanceKm,
    totalCents: submission.agreedTotalCents ?? submission.quote.totalCents,
    needsCheck: items.some(({ assessment }) => assessment?.needsCheck),
    responseDeadline: submission.responseDeadline,
    customerName: shopCase.customer?.name,
    vehicle: booking?.vehicle,
    slotStart: booking?.slotStart,
    unreadMessageCount: submission.unreadMessageCount,
    updatedAt: submission.submittedAt,
    actions: shopCase.actions,
  };
}

export function updateShopCase(
  database: Database,
  submissionId: string,
  changes: Partial<Submission>,
): ShopCase {
  const shopCase = requireRow(database.getTable(createShopCaseTable).get(submissionId));
  const submission = { ...shopCase.submission, ...changes };
  return Object.assign(shopCase, { submission, actions: listActions(submission) });
}

function applyAction(
  database: Database,
  { submissionId }: { readonly submissionId: string },
  action: Schemas['ShopCaseAction'],
  changes: Partial<Submission>,
): ShopCase {
  if (!database.getTable(createShopCaseTable).get(submissionId)?.actions.includes(action)) {
    throw new ProblemError({ status: 409, code: 'invalid_transition' });
  }
  return updateShopCase(database, submissionId, changes);
}

export const handlers: Handlers = {
  'GET /shop/cases': ({ query }, database) => ({
    items: [...database.getTable(createShopCaseTable).values()]
      .filter(({ submission }) => (VIEWS[submission.status] ?? 'past') === query.get('view'))
      .map(summariseShopCase),
  }),
  'GET /shop/threads': () => ({ items: [] }),
  'GET /submissions/{submissionId}': ({ params }, database) =>
    requireRow(database.getTable(createShopCaseTable).get(params.submissionId)),

  'POST /submissions/{submissionId}/accept': ({ params, body }, database) =>
    applyAction(database, params, 'accept', {
      status: 'accepted',
      agreedTotalCents: body.adjustedTotalCents ?? CLOSEST_QUOTE.totalCents,
      adjustmentReason: body.adjustmentReason,
      repairDays: body.repairDays,
    }),
  'POST /submissions/{submissionId}/decline': ({ params, body }, database) =>
    applyAction(database, params, 'decline', {
      status: 'declined',
      decline: { text: '', proposals: [], ...body },
    }),
  'POST /submissions/{submissionId}/release': ({ params }, database) =>
    applyAction(database, params, 'release', { status: 'accepted' }),
  'POST /submissions/{submissionId}/receive': ({ params }, database) =>
    applyAction(database, params, 'receive', { status: 'in_repair' }),
  'POST /submissions/{submissionId}/price-changes': (
    { params, body: { photoKeys, ...fields } },
    database,
  ) =>
    applyAction(database, params, 'request_price_change', {
      priceChanges: [
        {
          ...fields,
          id: crypto.randomUUID(),
          status: 'pending',
          photos: photoKeys.map(createPhoto),
          createdAt: new Date().toISOString(),
        },
      ],
    }),
  'POST /submissions/{submissionId}/withdraw-price-change': ({ params }, database) => {
    const { submission } = requireRow(
      database.getTable(createShopCaseTable).get(params.submissionId),
    );
    return applyAction(database, params, 'withdraw_price_change', {
      priceChanges: submission.priceChanges.map((change) =>
        change.status === 'pending' ? { ...change, status: 'withdrawn' } : change,
      ),
    });
  },
  'POST /submissions/{submissionId}/finish': ({ params, body = {} }, database) =>
    applyAction(database, params, 'finish', {
      status: 'completed',
      finalTotalCents: body.finalTotalCents,
      afterPhotos: (body.afterPhotoKeys ?? []).map(createPhoto),
    }),
  'POST /submissions/{submissionId}/no-show': ({ params }, database) =>
    applyAction(database, params, 'no_show', { status: 'cancelled' }),
  'POST /submissions/{submissionId}/cancel': ({ params }, database) =>
    applyAction(database, params, 'cancel', { status: 'cancelled' }),
};
