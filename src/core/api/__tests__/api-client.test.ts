import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { settleWithTimers } from '../../../../dev/testing/timers';
import { createApiClient, unwrapResponse } from '../api-client';

const OPERATION = 'GET /promotions';

let api;
let platform;

beforeEach(() => {
  ({ api, platform } = createTestEnvironment());
});

function callApi() {
  const client = createApiClient(platform.apiUrl, () => ({ 'X-Device-Id': 'device-1' }));
  return unwrapResponse(client.GET('/promotions'));
}

test('a success returns its body', async () => {
  api.setResponse(OPERATION, { items: [] });

  expect(await callApi()).toEqual({ items: [] });
});

test('a call carries the credential headers', async () => {
  await callApi();

  expect(api.listCalls(OPERATION)[0].headers.get('X-Device-Id')).toBe('device-1');
});

test('a call without a response times out after 15 s', async () => {
  api.faults.add({ result: 'timeout' });
  const startTime = Date.now();

  await expect(settleWithTimers(callApi())).rejects.toMatchObject({ code: 'timeout' });
  expect(Date.now() - startTime).toBe(15_000);
});

test('a network failure has the code unreachable', async () => {
  platform.network.setOnline(false);

  await expect(callApi()).rejects.toMatchObject({ code: 'unreachable', status: undefined });
});

test('a problem document gives its code, status and field errors', async () => {
  const fields = [{ field: 'postcode', code: 'too_long' }];
  const problem = { status: 422, code: 'validation_failed', fields };
  api.faults.add({ result: problem });

  await expect(callApi()).rejects.toMatchObject(problem);
});

test.each(['<h1>Bad Gateway</h1>', '', '{"message":"Bad Gateway"}', 'null'])(
  'the error body %j of a proxy has the code internal',
  async (body) => {
    api.setHandler(OPERATION, () => new Response(body, { status: 502 }));

    await expect(callApi()).rejects.toMatchObject({ code: 'internal', status: 502 });
  },
);
