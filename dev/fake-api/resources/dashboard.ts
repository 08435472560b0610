import type { Schemas } from '../../../src/core/api/types';
import type { Handlers } from '../operation';

const MONTHLY_CASE_COUNTS = [0, 0, 2, 4, 7, 6, 9, 15, 17, 14, 19, 5];

export const DASHBOARD: Schemas['Dashboard'] = {
  // February 2026 to January 2027.
  months: MONTHLY_CASE_COUNTS.map((caseCount, index) => ({
    month: new Date(Date.UTC(2026, index + 1)).toISOString().slice(0, 10),
    caseCount,
  })),
  completedCount: 98,
  acceptedCount: 104,
  answeredCount: 121,
  averageTicketCents: 64_237,
  bookedRequestCount: 101,
  quotedRequestCount: 481,
  ratingAvg: 4.7,
  ratingCount: 86,
  starCounts: [0, 1, 3, 16, 66],
};

export const handlers: Handlers = {
  'GET /shop/dashboard': () => DASHBOARD,
};
