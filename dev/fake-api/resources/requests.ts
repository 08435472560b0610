import type { Schemas } from '../../../src/core/api/types';
import { DEFAULT_SEARCH } from '../../../src/features/quotes/domain/search';
import type { Database, TableFactory } from '../database';
import type { Handlers } from '../operation';
import { requireRow } from '../problem';
import { createPhoto } from './media';
import { LYON, resolvePostcode } from './postcodes';

type RepairRequest = Schemas['RepairRequest'];

/** The result of every item. */
export const ASSESSMENT: Schemas['Assessment'] = {
  aiType: 'dent',
  aiSeverity: 2,
  confidence: 0.86,
  damageType: 'dent',
  severity: 2,
  corrected: false,
  needsCheck: false,
  laborHours: 2.5,
  paintHours: 2,
  glassHours: 0,
  parts: [{ name: 'mouldings', priceCents: 4000 }],
};

const DESCRIBED_ASSESSMENT: Schemas['Assessment'] = {
  ...ASSESSMENT,
  aiType: undefined,
  aiSeverity: undefined,
  confidence: undefined,
  needsCheck: true,
};

export const createRequestTable: TableFactory<RepairRequest> = () => new Map();

export function getRequest(database: Database, requestId: string): RepairRequest {
  return requireRow(database.getTable(createRequestTable).get(requestId));
}

export function updateRequest(
  database: Database,
  requestId: string,
  getChanges: (request: RepairRequest) => Partial<RepairRequest>,
): RepairRequest {
  const request = getRequest(database, requestId);
  return Object.assign(request, getChanges(request));
}

export const handlers: Handlers = {
  'POST /requests': ({ body }, database) => {
    const requests = database.getTable(createRequestTable);
    const previous = requests.get(body.id);
    const request: RepairRequest = {
      ...body,
      status: 'draft',
      location: previous?.location,
      details: previous?.details ?? {},
      search: previous?.search ?? DEFAULT_SEARCH,
      items: body.items.map(({ photoKeys, note = '', ...item }) => ({
        ...item,
        note,
        photos: photoKeys.map(createPhoto),
      })),
      createdAt: '2027-01-11T09:00:00Z',
      expiresAt: '2027-01-18T09:00:00Z',
    };
    requests.set(request.id, request);
    return request;
  },

  'GET /requests/{requestId}': ({ params }, database) => getRequest(database, params.requestId),

  'POST /requests/{requestId}/analyse': ({ params }, database) =>
    updateRequest(database, params.requestId, ({ items }) => ({
      status: 'analysed',
      items: items.map((item) => ({ assessment: ASSESSMENT, ...item })),
    })),

  'PUT /requests/{requestId}/items/{itemId}/correction': ({ params, body }, database) => {
    const request = getRequest(database, params.requestId);
    const item = requireRow(request.items.find(({ id }) => id === params.itemId));
    item.assessment = { ...(item.assessment ?? DESCRIBED_ASSESSMENT), ...body, corrected: true };
    return request;
  },

  'PUT /requests/{requestId}/details': ({ params, body }, database) =>
    updateRequest(database, params.requestId, () => ({ details: body })),

  'PUT /requests/{requestId}/location': ({ params, body }, database) =>
    updateRequest(database, params.requestId, () => ({
      location: body.postcode ? resolvePostcode(body.postcode) : LYON,
    })),
};
