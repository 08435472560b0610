import type { Handlers } from '../operation';

export const handlers: Handlers = {
  'GET /healthz': () => undefined,
  'GET /readyz': () => undefined,
};
