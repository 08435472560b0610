import {
  addDamage,
  expect,
  getAnalysisCards,
  getButton,
  getText,
  startEstimate,
  test,
} from './harness';

const UPLOAD_URL = '**/api/media';
const SAVE_REQUEST_URL = '**/api/requests';

let uploadCount = 0;

test.beforeEach(async ({ page }) => {
  uploadCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/api/media')) {
      uploadCount += 1;
    }
  });
  await startEstimate(page);
  await addDamage(page, 'left door', ['dent']);
});

test('an upload succeeds on its third retry', async ({ page }) => {
  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 3 });

  await getButton(page, 'Analyse').click();

  await expect(getAnalysisCards(page)).toHaveCount(1);
  expect(uploadCount).toBe(4);
});

test('an upload stops after three retries', async ({ page }) => {
  await page.route(UPLOAD_URL, (route) => route.abort());

  await getButton(page, 'Analyse').click();

  await expect(getText(page, /^We could not reach the server/)).toBeVisible();
  expect(uploadCount).toBe(4);
});

test('a call times out after 15 s, and a retry resumes from the draft', async ({ page }) => {
  const timeoutMessage = getText(page, /^The server took too long/);
  // A fixed clock keeps real time from adding to the simulated time.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.route(SAVE_REQUEST_URL, () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest(SAVE_REQUEST_URL), getButton(page, 'Analyse').click()]);

  await page.clock.runFor(14_900);
  await expect(timeoutMessage).toBeHidden();
  await page.clock.runFor(100);
  await page.clock.resume();
  await expect(timeoutMessage).toBeVisible({ timeout: 5_000 });

  await getButton(page, 'Try again').click();
  await expect(getAnalysisCards(page)).toHaveCount(1);
  expect(uploadCount).toBe(1);
});

test('a photo that the server no longer has is uploaded again', async ({ page, server }) => {
  await page.route(
    SAVE_REQUEST_URL,
    async (route) => {
      const [photoKey] = route.request().postDataJSON().items[0].photoKeys;
      await server.query('DELETE FROM media WHERE key = $1', [photoKey]);
      await route.continue();
    },
    { times: 1 },
  );

  await getButton(page, 'Analyse').click();

  await expect(getAnalysisCards(page)).toHaveCount(1);
  expect(uploadCount).toBe(2);
});
