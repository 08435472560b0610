import { screen } from '@testing-library/react-native';
import { saveCase } from '../../../../dev/fake-api/resources/cases';
import {
  ACCEPTED_CASE,
  AWAITING_CASE,
  BOOKED_CASE,
  changeCase,
  COMPLETED_CASE,
  createDeclinedCase,
  EXPIRED_CASE,
  IN_REPAIR_CASE,
} from '../../../../dev/testing/case-fixtures';
import { openOnlyCase, renderWithCase } from '../../../../dev/testing/case-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { pressTab } from '../../../../dev/testing/user-actions';

test('without a case, My cases offers an estimate', async () => {
  await renderApp();

  await pressTab('My cases');

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New estimate' })).toBeOnTheScreen();
});

test.each([
  ['Awaiting repairer', AWAITING_CASE],
  ['Accepted', ACCEPTED_CASE],
  ['Declined', createDeclinedCase()],
  ['Booked', BOOKED_CASE],
  ['In repair', IN_REPAIR_CASE],
  ['Completed', COMPLETED_CASE],
  ['Expired', EXPIRED_CASE],
])('My cases shows the chip "%s"', async (label, repairCase) => {
  await renderWithCase(repairCase);

  await pressTab('My cases');

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('open and closed cases are under their own titles', async () => {
  const environment = createTestEnvironment();
  const request = { ...COMPLETED_CASE.request, id: 'closed-request' };
  saveCase(environment.api.database, BOOKED_CASE);
  await renderWithCase({ ...COMPLETED_CASE, request }, environment);

  await pressTab('My cases');

  expect(await screen.findAllByRole('heading', { name: /^(In progress|Past)$/ })).toHaveLength(2);
});

test('a case shows its unread message count', async () => {
  await renderWithCase(changeCase(AWAITING_CASE, { submission: { unreadMessageCount: 2 } }));

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test('Home leaves out a closed case', async () => {
  const { api } = await renderWithCase(COMPLETED_CASE);
  await screen.findByText('Current offers');

  expect(api.listCalls('GET /cases')).not.toHaveLength(0);
  expect(screen.queryByText('Left door')).toBeNull();
});

test('an open case is readable offline after a restart, without an earlier visit', async () => {
  const app = await renderWithCase(BOOKED_CASE);
  await screen.findByText('Your active case');
  await app.setOnline(false);
  await app.restart();

  await openOnlyCase();

  expect(await screen.findByRole('heading', { name: 'Wed 13 Jan, 08:30' })).toBeOnTheScreen();
});

test('a list of 500 cases renders only those near the screen', async () => {
  const environment = createTestEnvironment();
  for (let index = 0; index < 500; index++) {
    const request = { ...COMPLETED_CASE.request, id: `request-${index}` };
    saveCase(environment.api.database, { ...COMPLETED_CASE, request });
  }
  await renderApp(environment);

  await pressTab('My cases');

  expect((await screen.findAllByText('Completed')).length).toBeLessThan(50);
});
