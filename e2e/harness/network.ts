import type { Page } from '@playwright/test';

// `apiPath` is a glob under /api, such as `/submissions/*/accept`.

/** Drops the next call before it reaches the server. */
export async function dropRequest(page: Page, apiPath: string): Promise<void> {
  await page.route(`**/api${apiPath}`, (route) => route.abort(), { times: 1 });
}

/** Lets the server act on the next call, and drops its response. */
export async function dropResponse(page: Page, apiPath: string): Promise<void> {
  await page.route(`**/api${apiPath}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}

/** Leaves every later call without a response. */
export async function holdRequests(page: Page, apiPath: string): Promise<void> {
  await page.route(`**/api${apiPath}`, () => undefined);
}
