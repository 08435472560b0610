import { screen } from '@testing-library/react-native';
import {
  createBookedShopCase,
  updateShopCase,
} from '../../../../dev/fake-api/resources/shop-cases';
import { PENDING_CHANGE } from '../../../../dev/testing/case-fixtures';
import { renderApp } from '../../../../dev/testing/render-app';
import { createShopEnvironment, openJobs } from '../../../../dev/testing/shop-flow';
import { pressButton } from '../../../../dev/testing/user-actions';

async function openJobsWithPendingChange() {
  const shopCase = createBookedShopCase('2027-01-11T07:00:00Z', 'in_repair');
  const submissionId = shopCase.submission.id;
  const environment = await createShopEnvironment([shopCase]);
  updateShopCase(environment.api.database, submissionId, { priceChanges: [PENDING_CHANGE] });
  const app = await renderApp(environment);
  await openJobs();
  return { ...app, submissionId };
}

async function startWithdrawal() {
  const app = await openJobsWithPendingChange();
  await pressButton(/Left door/);
  await pressButton('Withdraw the extra work');
  return app;
}

test('a job says that its extra work awaits approval', async () => {
  await openJobsWithPendingChange();

  expect(await screen.findByText('Extra work awaiting approval')).toBeOnTheScreen();
});

test('a withdrawal lets the repair finish at the previous price', async () => {
  await startWithdrawal();

  await pressButton('Yes, withdraw it');
  await pressButton('Repair finished');

  expect(await screen.findByRole('button', { name: 'Finish at €480' })).toBeOnTheScreen();
});

test('a withdrawn change stays in the price history', async () => {
  await startWithdrawal();

  await pressButton('Yes, withdraw it');

  await screen.findByText(/^You withdrew the extra work/);
  expect(screen.getByLabelText('Price history')).toHaveTextContent(/\+€120Withdrawn/);
});

test.each(['approved', 'refused'] as const)(
  'a withdrawal of a change %s meanwhile states that answer',
  async (status) => {
    const { api, submissionId } = await startWithdrawal();
    updateShopCase(api.database, submissionId, { priceChanges: [{ ...PENDING_CHANGE, status }] });

    await pressButton('Yes, withdraw it');

    await screen.findByText('This case has changed');
    // The status card and the sheet both state it.
    expect(screen.getAllByText(new RegExp(`^The driver ${status} the extra work`))).toHaveLength(2);
  },
);
