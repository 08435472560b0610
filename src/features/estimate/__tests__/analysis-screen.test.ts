import { screen } from '@testing-library/react-native';
import { ASSESSMENT, updateRequest } from '../../../../dev/fake-api/resources/requests';
import { openAnalysis } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton, pressControl } from '../../../../dev/testing/user-actions';
import { REQUEST_TIMEOUT_MS } from '../../../core/api/api-client';

const UPLOAD = 'POST /media';
const ANALYSE = 'POST /requests/{requestId}/analyse';
const CORRECT = 'PUT /requests/{requestId}/items/{itemId}/correction';
const INTERNAL_ERROR = { status: 500, code: 'internal' };

test('a damage gets a card with its type, hours and parts', async () => {
  await renderApp();
  await openAnalysis();

  const card = await screen.findByLabelText('Result 1');

  expect(card).toHaveTextContent(/Left doorDent.*2\.5 h bodywork2 h paintMouldings/);
  expect(screen.getByRole('radio', { name: 'Moderate' })).toBeChecked();
});

test.each([
  [UPLOAD, 'Sending photo 1 of 1'],
  [ANALYSE, 'Working out the repair'],
])('while %s is pending, the progress reads "%s"', async (operation, name) => {
  const { api } = await renderApp();
  api.pauseOperation(operation);

  await openAnalysis();

  expect(await screen.findByRole('progressbar', { name })).toBeOnTheScreen();
});

test('a low-confidence result is marked for the repairer', async () => {
  const { api } = await renderApp();
  const assessment = { ...ASSESSMENT, confidence: 0.3, needsCheck: true };
  api.setHandler(ANALYSE, ({ params }, database) =>
    updateRequest(database, params.requestId, ({ items }) => ({
      items: items.map((item) => ({ ...item, assessment })),
    })),
  );

  await openAnalysis();

  expect(await screen.findByText('To be checked by repairer')).toBeOnTheScreen();
});

test('a corrected severity shows beside what the model found', async () => {
  await renderApp();
  await openAnalysis();

  await pressControl('radio', 'Severe');

  expect(await screen.findByText('Changed by you. We found: dent, moderate.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Severe' })).toBeChecked();
});

test('a corrected type is sent with the current severity', async () => {
  const { api } = await renderApp();
  await openAnalysis();

  await pressButton('Change');
  await pressControl('radio', /^Scratch/);

  expect(api.listCalls(CORRECT)[0].body).toEqual({ damageType: 'scratch', severity: 2 });
});

test('a failed correction shows its error and restores the severity', async () => {
  const { api } = await renderApp();
  api.faults.add({ operation: CORRECT, result: INTERNAL_ERROR });
  await openAnalysis();

  await pressControl('radio', 'Severe');

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Moderate' })).toBeChecked();
});

test('a photo without a vehicle returns to the damages with a request to retake it', async () => {
  const { api } = await renderApp();
  api.faults.add({ operation: UPLOAD, result: { status: 422, code: 'not_a_vehicle' } });

  await openAnalysis();

  expect(await screen.findByText('No car damage found, retake')).toBeOnTheScreen();
});

test('an upload timeout offers a retry that completes the analysis', async () => {
  const { api } = await renderApp();
  api.faults.add({ operation: UPLOAD, result: 'timeout', count: 1 });
  await openAnalysis();
  await advanceTime(REQUEST_TIMEOUT_MS);
  await screen.findByText(/took too long to answer/);

  await pressButton('Try again');

  expect(await screen.findByLabelText('Result 1')).toBeOnTheScreen();
});

async function openFailedAnalysis() {
  const { api } = await renderApp();
  api.faults.add({ operation: ANALYSE, result: INTERNAL_ERROR });
  await openAnalysis();
}

test('a failed assessment blocks the prices', async () => {
  await openFailedAnalysis();

  expect(await screen.findByRole('button', { name: 'See prices' })).toBeDisabled();
});

test('describing an unassessed damage unblocks the prices', async () => {
  await openFailedAnalysis();

  await pressButton('Describe the damage');
  await pressControl('radio', /^Crack/);

  expect(await screen.findByRole('button', { name: 'See prices' })).toBeEnabled();
});

test('offline, corrections and prices are disabled', async () => {
  const { setOnline } = await renderApp();
  await openAnalysis();
  await screen.findByLabelText('Result 1');

  await setOnline(false);

  expect(screen.getByRole('radio', { name: 'Severe' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'See prices' })).toBeDisabled();
});
