import { randomUUID } from 'node:crypto';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  expect,
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createApiClient, unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import { SHOP_LOGIN } from './account';
import { startInbox, type Inbox } from './inbox';
import { startPreview } from './preview';
import { RUN_DIRECTORY, SEED_MEDIA_DIRECTORY } from './run';
import { startServer, type TestServer } from './server';

interface Credentials {
  readonly deviceId?: string;
  readonly token?: string;
}

interface Fixtures {
  /** Extra flags for server/dev, set with `test.use`. */
  serverFlags: readonly string[];
  inbox: Inbox;
  server: TestServer;
  /** Creates a client of the test's server: a new guest, unless `credentials` are given. */
  createApi: (credentials?: Credentials) => ApiClient;
  /** A client with the session of `SHOP_LOGIN`. */
  shopApi: ApiClient;
  /** Opens the app on another phone, with storage of its own. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** The uncaught errors of every device. The test fails unless it ends empty. */
  pageErrors: Error[];
}

async function openApp(page: Page, pageErrors: Error[]): Promise<Page> {
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto('/');
  return page;
}

export const test = baseTest.extend<Fixtures>({
  serverFlags: [[], { option: true }],

  async inbox({}, use) {
    const inbox = await startInbox();
    await use(inbox);
    await inbox.stop();
  },

  async server({ inbox, serverFlags }, use, testInfo) {
    const mediaDirectory = path.join(RUN_DIRECTORY, `media-${randomUUID()}`);
    await cp(SEED_MEDIA_DIRECTORY, mediaDirectory, { recursive: true });
    const server = await startServer({ mediaDirectory, smtpUrl: inbox.url, flags: serverFlags });
    await use(server);
    await server.stop();
    await rm(mediaDirectory, { recursive: true });
    if (testInfo.status !== testInfo.expectedStatus) {
      const logPath = testInfo.outputPath('server.log');
      await writeFile(logPath, server.getLog());
      await testInfo.attach('server log', { path: logPath });
    }
  },

  async baseURL({ server }, use) {
    const preview = await startPreview(server.url);
    await use(preview.url);
    preview.stop();
  },

  async createApi({ server }, use) {
    await use(({ deviceId = randomUUID(), token } = {}) =>
      createApiClient(server.url, () => ({
        'X-Device-Id': deviceId,
        ...(token && { Authorization: `Bearer ${token}` }),
      })),
    );
  },

  async shopApi({ createApi }, use) {
    await use(
      createApi(await unwrapResponse(createApi().POST('/auth/sign-in', { body: SHOP_LOGIN }))),
    );
  },

  async pageErrors({}, use) {
    const pageErrors: Error[] = [];
    await use(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  async page({ page, pageErrors }, use) {
    await use(await openApp(page, pageErrors));
  },

  async openDevice({ browser, baseURL, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      return openApp(await context.newPage(), pageErrors);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
