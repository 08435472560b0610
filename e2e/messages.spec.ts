import type { Page } from '@playwright/test';
import {
  createGuestCase,
  enableAirplaneMode,
  expect,
  getButton,
  getField,
  getText,
  openCase,
  PHOTO_WIDTH,
  pickPhotos,
  SHOP_LOGIN,
  signIn,
  test,
  unwrapResponse,
} from './harness';

async function openThread(page: Page) {
  await openCase(page);
  await getButton(page, 'Write a message').click();
}

async function sendMessage(page: Page, text: string) {
  await getField(page, 'Write a message').fill(text);
  await getButton(page, 'Send').click();
}

test('a guest and a repairer exchange messages', async ({ page, createApi, openDevice }) => {
  const question = 'Do you lend a <b>car</b>? 🚗';
  await createGuestCase(page, createApi);
  await openThread(page);
  await sendMessage(page, question);
  await expect(getField(page, 'Write a message')).toBeEmpty();

  const shopPage = await openDevice();
  await signIn(shopPage, SHOP_LOGIN);
  await shopPage.getByRole('tab', { name: /Messages/ }).click();
  await getButton(shopPage, /Do you lend/).click();
  await expect(getText(shopPage, question)).toBeVisible();
  await sendMessage(shopPage, 'Yes, for free.');

  await expect(getText(page, 'Yes, for free.')).toBeVisible();
  await expect(getText(page, /· Read$/)).toBeVisible();
});

test('photos picked offline reach the repairer once sent', async ({
  page,
  createApi,
  openDevice,
}) => {
  await createGuestCase(page, createApi);
  await openThread(page);
  await enableAirplaneMode(page);
  await getButton(page, 'Add photos').click();
  await pickPhotos(getButton(page, 'Gallery'), ['dent', 'notVehicle']);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await expect(getText(page, /^Your message is kept/)).toBeVisible();
  await page.context().setOffline(false);
  await openThread(page);

  await getButton(page, 'Send').click();

  await expect(getButton(page, 'Enlarge photo 2')).toBeVisible();
  const shopPage = await openDevice();
  await signIn(shopPage, SHOP_LOGIN);
  await shopPage.getByRole('tab', { name: /Messages/ }).click();
  await getButton(shopPage, /2 photos/).click();
  await expect(getButton(shopPage, 'Enlarge photo 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    PHOTO_WIDTH,
  );
});

test('reading a thread clears the unread badges', async ({ page, createApi, shopApi }) => {
  const { submission } = await createGuestCase(page, createApi);
  await unwrapResponse(
    shopApi.POST('/messages', { body: { submissionId: submission.id, text: 'Hello' } }),
  );
  await page.reload();
  const casesTab = page.getByRole('tab', { name: /My cases/ });
  await expect(casesTab).toContainText('1');

  await getButton(page, /1 unread/).click();
  await getButton(page, 'Write a message').click();
  await expect(getText(page, 'Hello')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Left door/)).not.toContainText('unread');
  await expect(casesTab).toHaveText('My cases');
});

test('scrolling up loads the older messages', async ({ page, createApi, shopApi }) => {
  const { submission } = await createGuestCase(page, createApi);
  for (let index = 1; index <= 25; index++) {
    const body = { submissionId: submission.id, text: `Message ${index}` };
    await unwrapResponse(shopApi.POST('/messages', { body }));
  }
  await openThread(page);
  await getText(page, 'Message 25').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(getText(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
});
