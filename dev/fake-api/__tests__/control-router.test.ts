import { createControlRouter } from '../control-router';
import { FakeApi } from '../fake-api';

let api;
let controlRouter;

beforeEach(() => {
  api = new FakeApi();
  controlRouter = createControlRouter(api);
});

function postForm(path, fields) {
  return controlRouter.request(path, { method: 'POST', body: new URLSearchParams(fields) });
}

async function getStatus(path) {
  return (await api.router.request(path)).status;
}

test.each([401, 409, 500, 503])('a %i fault applies to every operation', async (status) => {
  await postForm('/_control/faults', { result: status, operation: '', count: '' });

  expect(await getStatus('/healthz')).toBe(status);
  expect(await getStatus('/promotions')).toBe(status);
});

test('a fault on one operation spares the others', async () => {
  await postForm('/_control/faults', { result: 500, operation: 'GET /promotions' });

  expect(await getStatus('/healthz')).toBe(204);
  expect(await getStatus('/promotions')).toBe(500);
});

test('a fault with a count ends after that many calls', async () => {
  await postForm('/_control/faults', { result: 500, count: 2 });

  expect(await getStatus('/healthz')).toBe(500);
  expect(await getStatus('/healthz')).toBe(500);
  expect(await getStatus('/healthz')).toBe(204);
});

test('clearing ends a fault without a count', async () => {
  await postForm('/_control/faults', { result: 500 });

  await postForm('/_control/faults/clear', {});

  expect(await getStatus('/healthz')).toBe(204);
});

test('an unknown operation is refused', async () => {
  const response = await postForm('/_control/faults', { result: 500, operation: 'GET /unknown' });

  expect(response.status).toBe(400);
});
