import { screen } from '@testing-library/react-native';
import { AWAITING_CASE } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const SEND = 'POST /messages';

async function openThread() {
  const { api } = await openCaseDetail(AWAITING_CASE);
  await pressButton('Write a message');
  return api;
}

async function sendHello() {
  await fillField('Write a message', 'Hello');
  await pressButton('Send');
}

function listKeys(api) {
  return api.listCalls(SEND).map(({ headers }) => headers.get('Idempotency-Key'));
}

test('a failed message keeps its idempotency key after the thread was closed', async () => {
  const api = await openThread();
  api.faults.add({ operation: SEND, result: { status: 504, code: 'internal' }, count: 1 });
  await sendHello();
  await pressButton('Back');
  await pressButton('Write a message');

  await pressButton('Send');

  const keys = listKeys(api);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('the same text sent again after a success has a new idempotency key', async () => {
  const api = await openThread();
  await sendHello();

  await sendHello();

  expect(new Set(listKeys(api)).size).toBe(2);
});

test('a message cannot be sent again from a reopened thread while it is pending', async () => {
  const api = await openThread();
  api.pauseOperation(SEND);
  await sendHello();

  await pressButton('Back');
  await pressButton('Write a message');

  expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
});
