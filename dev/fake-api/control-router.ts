import { Hono } from 'hono';
import { z } from 'zod';
import { CONTROL_PATH, renderControlPage } from './control-page';
import type { FakeApi } from './fake-api';
import type { Fault } from './faults';

const RESULTS = {
  '401': { status: 401, code: 'unauthenticated' },
  '409': { status: 409, code: 'invalid_transition' },
  '500': { status: 500, code: 'internal' },
  '503': { status: 503, code: 'server_busy' },
  timeout: 'timeout',
} as const satisfies Record<string, Fault['result']>;

const RESULT_NAMES = Object.keys(RESULTS) as (keyof typeof RESULTS)[];

/**
 * Serves the control page and its two form endpoints. For example:
 *
 *     curl -d result=503 -d 'operation=POST /media' -d count=2 127.0.0.1:8080/_control/faults
 *     curl -X POST 127.0.0.1:8080/_control/faults/clear
 */
export function createControlRouter(api: FakeApi): Hono {
  const operations = api.listOperations();
  const faultSchema = z.object({
    result: z.enum(RESULT_NAMES).transform((name) => RESULTS[name]),
    operation: z.enum(operations).optional(),
    count: z.coerce.number().int().positive().optional(),
  });

  return new Hono()
    .get(CONTROL_PATH, (context) =>
      context.html(
        renderControlPage({ resultNames: RESULT_NAMES, operations, faults: api.faults.list() }),
      ),
    )
    .post(`${CONTROL_PATH}/faults`, async (context) => {
      const fields = Object.entries(await context.req.parseBody());
      const fault = faultSchema.safeParse(
        Object.fromEntries(fields.filter(([, value]) => value !== '')),
      );
      if (!fault.success) {
        return context.text(z.prettifyError(fault.error), 400);
      }
      api.faults.add(fault.data);
      return context.redirect(CONTROL_PATH, 303);
    })
    .post(`${CONTROL_PATH}/faults/clear`, (context) => {
      api.faults.clear();
      return context.redirect(CONTROL_PATH, 303);
    });
}
