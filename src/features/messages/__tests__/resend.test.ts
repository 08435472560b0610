import { screen } from '@testing-library/react-native';
import { createMessageTable } from '../../../../dev/fake-api/resources/messages';
import { AWAITING_CASE } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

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

async function failToSendHello(api) {
  api.faults.add({ operation: SEND, result: { status: 504, code: 'internal' }, count: 1 });
  await sendHello();
}

function listKeys(api) {
  return api.listCalls(SEND).map(({ headers }) => headers.get('Idempotency-Key'));
}

test('a failed message keeps its idempotency key after the thread was closed', async () => {
  const api = await openThread();
  await failToSendHello(api);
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

test('a failed message leaves the field once a poll shows that it arrived', async () => {
  const api = await openThread();
  await failToSendHello(api);
  api.database.getTable(createMessageTable).set('hello', {
    id: 'hello',
    submissionId: AWAITING_CASE.submission.id,
    text: 'Hello',
    photos: [],
    sentAt: new Date().toISOString(),
    isOwn: true,
    read: false,
  });

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
});

test('a failed message stays in the field when only an earlier one has its text', async () => {
  const api = await openThread();
  await sendHello();
  await failToSendHello(api);

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Hello');
});
