import { screen } from '@testing-library/react-native';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';

// The quote is €378.
async function openComparison() {
  await openResults();
  await pressButton(/Atelier du Rhône/);
  await pressButton(/Pay yourself or claim/);
}

async function fillPolicy(coefficient = '0,80') {
  await fillField('Yearly premium', '700');
  await fillField('Bonus-malus coefficient', coefficient);
}

test('at fault, the screen says how much paying directly saves', async () => {
  await renderApp();
  await openComparison();

  await fillPolicy();

  expect(screen.getByText('Paying yourself costs €576 less than claiming.')).toBeOnTheScreen();
});

test('without a malus, the screen says that claiming is cheaper', async () => {
  await renderApp();
  await openComparison();
  await fillPolicy();

  await pressControl('radio', 'Not me');

  expect(screen.getByText('Claiming costs €28 less than paying yourself.')).toBeOnTheScreen();
});

test('with shared fault, the screen advises declaring although paying is cheaper', async () => {
  await renderApp();
  await openComparison();
  await fillPolicy();

  await pressControl('radio', 'Both');

  expect(screen.getByText(/^Declare this accident/)).toBeOnTheScreen();
});

test('a coefficient out of range names the range', async () => {
  await renderApp();
  await openComparison();

  await fillPolicy('20');

  expect(await screen.findByText('Enter 0.50 to 3.50, such as 0.80.')).toBeOnTheScreen();
});

test('the premium is kept for the next comparison', async () => {
  await renderApp();
  await openComparison();
  await fillPolicy();

  await pressButton('Back');
  await pressButton(/Pay yourself or claim/);

  expect(screen.getByLabelText('Yearly premium')).toHaveDisplayValue('700');
});
