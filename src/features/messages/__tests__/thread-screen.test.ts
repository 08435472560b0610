import { fireEvent, screen } from '@testing-library/react-native';
import { createMessageTable } from '../../../../dev/fake-api/resources/messages';
import { createSignedInEnvironment, signOut } from '../../../../dev/testing/account-flow';
import { AWAITING_CASE, changeCase } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';
import { REQUEST_TIMEOUT_MS } from '../../../core/api/api-client';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

const FIELD = 'Write a message';

function createMessage(text: string, sentAt = '2027-01-11T08:30:00Z') {
  const submissionId = AWAITING_CASE.submission.id;
  return { id: text, submissionId, text, sentAt, isOwn: false, read: false, photos: [] };
}

async function openCaseWithMessages(messages: ReturnType<typeof createMessage>[], isOpen = true) {
  const environment = createTestEnvironment();
  const table = environment.api.database.getTable(createMessageTable);
  messages.forEach((message) => table.set(message.id, message));
  const submission = { unreadMessageCount: messages.length, isThreadOpen: isOpen };
  return openCaseDetail(changeCase(AWAITING_CASE, { submission }), environment);
}

async function openThread(...messages: ReturnType<typeof createMessage>[]) {
  const app = await openCaseWithMessages(messages);
  await pressButton('Write a message');
  return app;
}

test('a sent message joins the thread and leaves the field', async () => {
  await openThread();
  await fillField(FIELD, ' Is a courtesy car free? ');

  await pressButton('Send');

  expect(await screen.findByText('Is a courtesy car free?')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
});

test('text typed during a send stays in the field', async () => {
  const { api } = await openThread();
  const resumeSend = api.pauseOperation('POST /messages');
  await fillField(FIELD, 'Hello.');
  await pressButton('Send');
  await fillField(FIELD, 'Hello. One more thing');

  resumeSend();

  expect(await screen.findByDisplayValue('One more thing')).toBeOnTheScreen();
});

test.each([
  ['blank', ' \n '],
  ['too long', 'a'.repeat(2001)],
])('a %s message cannot be sent', async (_description, text) => {
  await openThread();

  await fillField(FIELD, text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message that timed out is sent again with the same idempotency key', async () => {
  const { api } = await openThread();
  api.faults.add({ operation: 'POST /messages', result: 'timeout', count: 1 });
  await fillField(FIELD, 'Hello');
  await pressButton('Send');
  await advanceTime(REQUEST_TIMEOUT_MS);

  await pressButton('Send again');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  const keys = api.listCalls('POST /messages').map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('unsent text is kept after leaving the thread', async () => {
  await openThread();
  await fillField(FIELD, 'Half a thought');

  await pressButton('Back');
  await pressButton('Write a message');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('sign-out erases unsent text from the phone', async () => {
  const { platform } = await openCaseDetail(AWAITING_CASE, await createSignedInEnvironment());
  const getStoredText = () => [...platform.storage.items.values()].join();
  await pressButton('Write a message');
  await fillField(FIELD, 'Half a thought');
  await pressButton('Back');
  await pressButton('Back');
  expect(getStoredText()).toContain('Half a thought');

  await signOut();

  expect(getStoredText()).not.toContain('Half a thought');
});

test('a received message appears at the next poll', async () => {
  const { api } = await openThread();
  api.database.getTable(createMessageTable).set('reply', createMessage('We can lend a car'));

  await advanceTime(POLL_INTERVAL_MS);

  expect(await screen.findByText('We can lend a car')).toBeOnTheScreen();
});

test('opening the thread clears the unread count', async () => {
  await openCaseWithMessages([createMessage('Hello')]);
  await screen.findByText('1 unread');

  await pressButton('Write a message');
  await screen.findByText('Today');
  await pressButton('Back');

  await advanceTime(1000);
  expect(screen.queryByText('1 unread')).toBeNull();
});

test('each day in Paris has one separator', async () => {
  await openThread(
    createMessage('first', '2027-01-08T10:00:00Z'),
    createMessage('second', '2027-01-10T22:30:00Z'),
    createMessage('third', '2027-01-10T23:30:00Z'),
    createMessage('fourth', '2027-01-11T08:00:00Z'),
  );

  const separators = await screen.findAllByText(/^(Today|Yesterday|\w+day \d+ January)$/);

  expect(separators.map(({ children }) => children.join(''))).toEqual([
    'Today',
    'Yesterday',
    'Friday 8 January',
  ]);
});

test('the 23-hour day of the spring clock change is yesterday just after midnight', async () => {
  jest.setSystemTime(new Date('2027-03-28T22:30:00Z'));

  await openThread(createMessage('Ready soon', '2027-03-28T10:00:00Z'));

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test('reaching the oldest message loads the previous page', async () => {
  const environment = createTestEnvironment();
  environment.api.setHandler('GET /submissions/{submissionId}/messages', ({ query }) =>
    query.has('cursor')
      ? { items: [{ ...createMessage('older'), read: true }] }
      : { items: [{ ...createMessage('newer'), read: true }], nextCursor: 'next' },
  );
  await openCaseDetail(AWAITING_CASE, environment);
  await pressButton('Write a message');
  await advanceTime(1000);

  fireEvent(screen.getByText('newer'), 'endReached');

  expect(await screen.findByText('older')).toBeOnTheScreen();
});

test('a closed thread has no field', async () => {
  await openCaseWithMessages([createMessage('Sorry, we are full')], false);

  await pressButton('Read the conversation');

  expect(await screen.findByText('This conversation is closed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(FIELD)).toBeNull();
});

test('a thread of 500 messages renders only those near the screen', async () => {
  await openThread(...Array.from({ length: 500 }, (_, index) => createMessage(`Text ${index}`)));

  expect((await screen.findAllByText(/^Text \d+$/)).length).toBeLessThan(50);
});
