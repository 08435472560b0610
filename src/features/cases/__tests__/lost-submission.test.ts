import { screen } from '@testing-library/react-native';
import { handlers } from '../../../../dev/fake-api/resources/cases';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton } from '../../../../dev/testing/user-actions';
import { REQUEST_TIMEOUT_MS } from '../../../core/api/api-client';

const SUBMIT = 'POST /requests/{requestId}/submit';
const DRAFT_TITLE = 'Estimate in progress';

/** Submits a request that gets no response, after the server has run `handleSubmission`. */
async function submitWithoutResponse(handleSubmission = handlers[SUBMIT]) {
  const app = await renderApp();
  app.api.setHandler(SUBMIT, (call, database) => {
    handleSubmission(call, database);
    return new Promise(() => {});
  });
  await openResults();
  await pressButton(/Carrosserie Lumière/);
  await pressButton('Request this repairer');
  await advanceTime(REQUEST_TIMEOUT_MS);
  return app;
}

async function returnToDamages() {
  while (!screen.queryByRole('button', { name: 'Analyse' })) {
    await pressButton('Back');
  }
}

test('the draft is discarded once Home lists its case', async () => {
  const { restart } = await submitWithoutResponse();

  await restart();

  await screen.findByText('Your active case');
  expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
});

test('a draft that was edited after the submission is kept', async () => {
  const { restart } = await submitWithoutResponse();
  await returnToDamages();
  await pressButton('Take photo');

  await restart();

  await screen.findByText('Your active case');
  expect(screen.getByText('2 photos · Continue')).toBeOnTheScreen();
});

test('the draft is kept when the server created no case', async () => {
  const { restart } = await submitWithoutResponse(() => {});

  await restart();

  expect(await screen.findByText(DRAFT_TITLE)).toBeOnTheScreen();
});
