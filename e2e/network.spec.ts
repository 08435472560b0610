import type { Page } from '@playwright/test';
import {
  APPLICANT_SHOP,
  approveShop,
  createApplicant,
  createGuestCase,
  createSubmittedCase,
  CURATOR_LOGIN,
  dropRequest,
  dropResponse,
  expect,
  fillAccountGate,
  formatSlotTime,
  getButton,
  getField,
  getGroup,
  getHeading,
  getQuoteCards,
  getText,
  holdRequests,
  openCase,
  openGuestGate,
  openInboxCase,
  openResults,
  openShopFile,
  signIn,
  test,
} from './harness';

const UNREACHABLE_MESSAGE = /^We could not reach the server/;

async function openThread(page: Page): Promise<void> {
  await openCase(page);
  await getButton(page, 'Write a message').click();
}

test('a message whose response was lost is stored once, also when resent after a restart', async ({
  page,
  createApi,
  server,
}) => {
  await createGuestCase(page, createApi);
  await openThread(page);
  await dropResponse(page, '/messages');
  // A poll would confirm the delivery.
  await holdRequests(page, '/submissions/*/messages*');
  await getField(page, 'Write a message').fill('Do you lend a car?');
  await getButton(page, 'Send').click();
  await expect(getText(page, UNREACHABLE_MESSAGE)).toBeVisible();

  await page.unrouteAll();
  await openThread(page);
  await getButton(page, 'Send').click();

  await expect(getField(page, 'Write a message')).toBeEmpty();
  expect(await server.query('SELECT id FROM messages')).toHaveLength(1);
});

test('a request whose response was lost leads to its case when another shop is chosen', async ({
  page,
}) => {
  await openResults(page);
  await dropResponse(page, '/requests/*/submit');
  await getQuoteCards(page).first().click();
  await getButton(page, 'Request this repairer').click();
  await expect(getText(page, UNREACHABLE_MESSAGE)).toBeVisible();
  await getButton(page, 'Back').click();
  await getQuoteCards(page).last().click();
  await getButton(page, 'Request this repairer').click();

  await getButton(page, 'See my cases').click();

  await expect(getButton(page, /^Left door/)).toContainText('Awaiting repairer');
});

test('a booking shows on its case before the case reloads', async ({
  page,
  createApi,
  shopApi,
}) => {
  const slot = await openGuestGate(page, createApi, shopApi);
  await fillAccountGate(page, 'ines@example.com');
  await holdRequests(page, '/cases/*');

  await getButton(page, 'Confirm booking').click();

  // The reload would time out after 15 s.
  await expect(getGroup(page, 'Status')).toContainText(formatSlotTime(slot.start), {
    timeout: 10_000,
  });
});

test('an acceptance succeeds after a dropped call and a lost response', async ({
  page,
  createApi,
}) => {
  await createSubmittedCase(createApi());
  await openInboxCase(page);
  await getButton(page, 'Accept').click();
  const acceptButton = getButton(page, /^Accept at/);

  for (const injectFault of [dropRequest, dropResponse]) {
    await injectFault(page, '/submissions/*/accept');
    await Promise.all([page.waitForEvent('requestfailed'), acceptButton.click()]);
    await expect(getText(page, UNREACHABLE_MESSAGE)).toBeVisible();
  }
  await acceptButton.click();

  await expect(getText(page, /You have accepted/)).toBeVisible();
});

test('an accepted request leaves the inbox before the list reloads', async ({
  page,
  createApi,
}) => {
  await createSubmittedCase(createApi());
  await openInboxCase(page);
  await holdRequests(page, '/shop/cases?*');
  await getButton(page, 'Accept').click();
  await getButton(page, /^Accept at/).click();
  await expect(getText(page, /You have accepted/)).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'No requests waiting')).toBeVisible();
});

test('an approved shop leaves the queue before the list reloads', async ({ page, createApi }) => {
  await createApplicant(createApi);
  await signIn(page, CURATOR_LOGIN);
  await openShopFile(page, APPLICANT_SHOP.businessName);
  await holdRequests(page, '/curation/repairers?*');
  await approveShop(page);

  await getButton(page, 'Back').click();

  await expect(getButton(page, /Garage Part-Dieu/)).toBeVisible();
  await expect(page.getByRole('button', { name: APPLICANT_SHOP.businessName })).toBeHidden();
});
