import { screen } from '@testing-library/react-native';
import { CLOSEST_QUOTE } from '../../../../dev/fake-api/resources/quotes';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton } from '../../../../dev/testing/user-actions';
import { REQUEST_TIMEOUT_MS } from '../../../core/api/api-client';

const SUBMIT = 'POST /requests/{requestId}/submit';
const CHANGED_QUOTE = { ...CLOSEST_QUOTE, id: 'changed-quote', totalCents: 51200 };

async function openRepairer() {
  const app = await renderApp();
  await openResults();
  await pressButton(/Carrosserie Lumière/);
  return app;
}

async function submitChangedQuote() {
  const app = await openRepairer();
  const result = { status: 409, code: 'quote_changed', quote: CHANGED_QUOTE } as const;
  app.api.faults.add({ operation: SUBMIT, result, count: 1 });
  await pressButton('Request this repairer');
  return app;
}

test('a request opens its case, awaiting the repairer', async () => {
  await openRepairer();

  await pressButton('Request this repairer');

  expect(await screen.findByText('The shop replies by Wed 13 Jan, 09:00')).toBeOnTheScreen();
});

test('a sent request is confirmed', async () => {
  await openRepairer();

  await pressButton('Request this repairer');

  expect(await screen.findByText('The shop has your request')).toBeOnTheScreen();
});

test('the confirmation goes once the case has moved on', async () => {
  await openRepairer();
  await pressButton('Request this repairer');

  await pressButton('Cancel request');
  await pressButton('Yes, cancel the request');

  await screen.findByText('This case was cancelled');
  expect(screen.queryByText('The shop has your request')).toBeNull();
});

test('going back from the new case shows it on Home, without the draft', async () => {
  await openRepairer();
  await pressButton('Request this repairer');

  await pressButton('Back');

  expect(await screen.findByText('Your active case')).toBeOnTheScreen();
  expect(screen.queryByText('Estimate in progress')).toBeNull();
});

test('a changed price replaces the estimate on screen', async () => {
  await submitChangedQuote();

  expect(await screen.findByText(/estimate is now €512/)).toBeOnTheScreen();
  expect(screen.getByText('€512')).toBeOnTheScreen();
});

test('a second request after a price change sends the new quote', async () => {
  const { api } = await submitChangedQuote();

  await pressButton('Request this repairer');

  expect(api.listCalls(SUBMIT).map(({ body }) => body.quoteId)).toEqual([
    CLOSEST_QUOTE.id,
    CHANGED_QUOTE.id,
  ]);
});

test('a retry after a timeout repeats the idempotency key', async () => {
  const { api } = await openRepairer();
  api.faults.add({ operation: SUBMIT, result: 'timeout', count: 1 });
  await pressButton('Request this repairer');
  await advanceTime(REQUEST_TIMEOUT_MS);

  await pressButton('Request this repairer');

  const keys = api.listCalls(SUBMIT).map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('the request is disabled offline', async () => {
  const app = await openRepairer();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Request this repairer' })).toBeDisabled();
});

test('the notification permission is not asked for before a request', async () => {
  const { platform } = await openRepairer();

  expect(platform.reminders.permissionRequestCount).toBe(0);
});

test('the notification permission is asked for once a request is sent', async () => {
  const { platform } = await openRepairer();

  await pressButton('Request this repairer');

  expect(platform.reminders.permissionRequestCount).toBe(1);
});
