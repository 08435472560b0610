import { addDays, getCurrentDate } from '../src/core/format/calendar-date';
import {
  addDamage,
  analyseDamage,
  chooseDeadline,
  createAcceptedCase,
  dropRequest,
  expect,
  getButton,
  getDeviceId,
  getGroup,
  getQuoteCards,
  getSlotTime,
  getText,
  listSlots,
  openCase,
  selectSlot,
  showPrices,
  startEstimate,
  test,
  unwrapResponse,
} from './harness';

test('a lease return due today marks every next drop-off as late', async ({ page }) => {
  await startEstimate(page, 'Lease return');
  await addDamage(page, 'left door', ['dent']);
  await getButton(page, 'Analyse').click();
  await getButton(page, /Add your lease’s return date/).click();

  await chooseDeadline(page, getCurrentDate());
  await showPrices(page);

  await expect(getQuoteCards(page)).toHaveText(
    Array(3).fill(/Next drop-off .*After your deadline/),
  );
});

test('the Slot picker marks the slots that finish too late', async ({
  page,
  createApi,
  shopApi,
}) => {
  const api = createApi({ deviceId: await getDeviceId(page) });
  const repairCase = await createAcceptedCase(api, shopApi);
  await unwrapResponse(
    api.PUT('/requests/{requestId}/details', {
      params: { path: { requestId: repairCase.request.id } },
      body: { completionDeadline: addDays(getCurrentDate(), 12) },
    }),
  );
  const starts = (await listSlots(api, repairCase)).map((slot) => slot.start);
  const [firstStart, lastStart] = [starts[0], starts.at(-1)];
  await openCase(page);
  await getButton(page, 'Choose a slot').click();
  const summary = getGroup(page, 'Summary');

  await selectSlot(page, firstStart);
  await expect(summary).toContainText('Likely ready');
  await expect(summary).not.toContainText('after your deadline');

  await selectSlot(page, lastStart);
  await expect(getSlotTime(page, lastStart)).toHaveAccessibleName(/Ready after your deadline/);
  await expect(getText(page, /To be in time, drop it off by/)).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeEnabled();
});

test('a deadline that could not be sent is kept for the retry', async ({ page }) => {
  await analyseDamage(page);
  await getButton(page, /^Vehicle and deadline/).click();
  await chooseDeadline(page, getCurrentDate());
  await dropRequest(page, '/requests/*/details');
  await getButton(page, 'See prices').click();
  await expect(getText(page, /^We could not reach the server/)).toBeVisible();

  await showPrices(page);

  await expect(getQuoteCards(page).first()).toContainText('After your deadline');
});
