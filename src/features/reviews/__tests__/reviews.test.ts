import { screen } from '@testing-library/react-native';
import { COMPLETED_CASE } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';

const COMMENT = 'Your comment (optional)';

async function openReviewedRepairer() {
  const { api } = await renderApp();
  api.setResponse('GET /repairers/{repairerId}/reviews', {
    items: ['Newest', 'Middle', 'Oldest'].map((text) => ({
      id: text,
      text,
      stars: 5,
      createdAt: '2027-01-04T09:00:00Z',
    })),
  });
  await openResults();
  await pressButton(/Carrosserie Lumière/);
}

test('a published review replaces the form', async () => {
  await openCaseDetail(COMPLETED_CASE);
  await pressControl('radio', '4 out of 5');
  await fillField(COMMENT, 'Like new');

  await pressButton('Publish my review');

  expect(await screen.findByRole('img', { name: '4 out of 5' })).toBeOnTheScreen();
  expect(screen.getByText('Like new')).toBeOnTheScreen();
  expect(screen.queryByLabelText(COMMENT)).toBeNull();
});

test('a review needs stars', async () => {
  await openCaseDetail(COMPLETED_CASE);

  await pressButton('Publish my review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

test('a failed review keeps its comment', async () => {
  const { api } = await openCaseDetail(COMPLETED_CASE);
  api.faults.add({
    operation: 'POST /bookings/{bookingId}/review',
    result: { status: 500, code: 'internal' },
  });
  await pressControl('radio', '5 out of 5');
  await fillField(COMMENT, 'Like new');

  await pressButton('Publish my review');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText(COMMENT)).toHaveDisplayValue('Like new');
});

test('going back with an unpublished comment asks for confirmation', async () => {
  await openCaseDetail(COMPLETED_CASE);
  await fillField(COMMENT, 'Like new');

  await pressButton('Back');

  expect(await screen.findByText('Leave this form?')).toBeOnTheScreen();
});

test('going back with unpublished stars asks for confirmation', async () => {
  await openCaseDetail(COMPLETED_CASE);
  await pressControl('radio', '4 out of 5');

  await pressButton('Back');

  expect(await screen.findByText('Leave this form?')).toBeOnTheScreen();
});

test('Repairer detail shows the two latest reviews', async () => {
  await openReviewedRepairer();

  expect(await screen.findAllByText(/^(Newest|Middle)$/)).toHaveLength(2);
  expect(screen.queryByText('Oldest')).toBeNull();
});

test('the Reviews screen lists the older reviews too', async () => {
  await openReviewedRepairer();

  await pressButton('See all reviews');

  expect(await screen.findByText('Oldest')).toBeOnTheScreen();
});
