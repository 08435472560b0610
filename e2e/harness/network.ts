import type { Page } from '@playwright/test';

// `apiPath` is a glob under /api, such as `/submissions/*/accept`. Each fault applies to one call.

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

/** Holds every call to `apiPath` until the returned function is called. */
export async function holdRequests(page: Page, apiPath: string): Promise<() => void> {
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`**/api${apiPath}`, (route) => released.then(() => route.fallback()));
  return release;
}
