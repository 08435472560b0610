import type { Schemas } from '../../../src/core/api/types';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';
import { ProblemError, requireRow } from '../problem';
import { CURATOR_USER, REPAIRER_USER } from './accounts';
import { SHOP } from './shop';

type CuratedShop = Schemas['CuratedShop'];
type Status = Schemas['RepairerStatus'];

const ALLOWED_DECISIONS: Record<Status, Schemas['DecisionKind'][]> = {
  pending: ['approve', 'reject'],
  approved: ['suspend'],
  suspended: ['reinstate'],
  rejected: [],
};

const NEXT_STATUSES: Record<Schemas['DecisionKind'], Status> = {
  approve: 'approved',
  reject: 'rejected',
  suspend: 'suspended',
  reinstate: 'approved',
  resubmit: 'pending',
};

export function createCuratedShop(status: Status): CuratedShop {
  return {
    shop: { ...SHOP, status },
    ownerName: REPAIRER_USER.name,
    ownerEmail: REPAIRER_USER.email,
    decisions: [],
    allowedDecisions: ALLOWED_DECISIONS[status],
    openSubmissionCount: 3,
    bookingCount: 2,
  };
}

export const createCuratedShopTable: TableFactory<CuratedShop> = () =>
  new Map([[SHOP.id, createCuratedShop('pending')]]);

export const handlers: Handlers = {
  'GET /curation/repairers': ({ query }, database) => {
    const search = query.get('search')?.toLowerCase() ?? '';
    const items = [...database.getTable(createCuratedShopTable).values()]
      .map(({ shop }) => ({ ...shop, statusChangedAt: shop.createdAt }))
      .filter(({ status }) => status === query.get('status'))
      .filter((shop) => `${shop.businessName} ${shop.regNumber}`.toLowerCase().includes(search));
    return { items };
  },

  'GET /curation/repairers/{repairerId}': ({ params }, database) =>
    requireRow(database.getTable(createCuratedShopTable).get(params.repairerId)),

  'POST /curation/repairers/{repairerId}/decisions': ({ params, body }, database) => {
    const row = requireRow(database.getTable(createCuratedShopTable).get(params.repairerId));
    if (!row.allowedDecisions.includes(body.kind)) {
      throw new ProblemError({ status: 409, code: 'invalid_transition' });
    }
    row.shop.status = NEXT_STATUSES[body.kind];
    row.allowedDecisions = ALLOWED_DECISIONS[row.shop.status];
    row.decisions.unshift({
      kind: body.kind,
      note: body.note ?? '',
      curatorName: CURATOR_USER.name,
      decidedAt: new Date().toISOString(),
    });
    return row;
  },

  'PUT /curation/repairers/{repairerId}/identity': ({ params, body }, database) => {
    const row = requireRow(database.getTable(createCuratedShopTable).get(params.repairerId));
    Object.assign(row.shop, body);
    return row;
  },
};
