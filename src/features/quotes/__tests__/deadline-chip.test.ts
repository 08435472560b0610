import { screen } from '@testing-library/react-native';
import { openAnalysis, openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton, pressControl } from '../../../../dev/testing/user-actions';

const SET_DETAILS = 'PUT /requests/{requestId}/details';

async function setDeadline() {
  await pressButton('Deadline');
  await pressButton(/ 12 January$/);
}

function findFirstCard() {
  return screen.findByRole('button', { name: /Carrosserie Lumière/ });
}

test('a deadline set on Results marks a later drop-off', async () => {
  await renderApp();
  await openResults();

  await setDeadline();

  expect(await findFirstCard()).toHaveTextContent(/After your deadline/);
});

test('removing the deadline removes the marks', async () => {
  await renderApp();
  await openResults();
  await setDeadline();

  await pressButton('Remove the date');

  expect(await findFirstCard()).not.toHaveTextContent(/After your deadline/);
});

test('a deadline set on Results keeps the vehicle', async () => {
  const { api } = await renderApp();
  await openAnalysis();
  await pressButton(/^Vehicle and deadline/);
  await pressControl('radio', /^SUV/);
  await pressButton('See prices');
  await pressButton('Use my position');

  await setDeadline();

  expect(api.listCalls(SET_DETAILS).at(-1).body).toEqual({
    vehicleClass: 'suv',
    completionDeadline: '2027-01-12',
  });
});

test('a deadline set on Results survives a return to Analysis', async () => {
  await renderApp();
  await openResults();
  await setDeadline();

  await pressButton('Back');
  await pressButton('See prices');

  expect(await screen.findByRole('button', { name: 'Needed by 12 Jan' })).toBeOnTheScreen();
});

test('a deadline that could not be saved states the cause', async () => {
  const { api } = await renderApp();
  await openResults();
  api.faults.add({ operation: SET_DETAILS, result: { status: 500, code: 'internal' } });

  await setDeadline();

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('the deadline cannot be changed offline', async () => {
  const { setOnline } = await renderApp();
  await openResults();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Deadline' })).toBeDisabled();
});
