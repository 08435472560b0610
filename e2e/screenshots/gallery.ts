import { readFile } from 'node:fs/promises';
import {
  test as baseTest,
  type Page,
  type Request,
  type Route,
  type ViewportSize,
} from '@playwright/test';
import type { LaunchOptions } from '../../dev/preview/gallery';
import type { Language } from '../../src/core/i18n/language';
import { POSTCODES } from '../harness';
import { SAMPLES_PATH, type Samples } from './samples';
import type { Scene } from './scene';

const TAB_NAMES = {
  DriverTabs: ['Home', 'Cases', 'Advice', 'Account'],
  RepairerTabs: ['Inbox', 'Jobs', 'Threads', 'Dashboard', 'Shop'],
  CuratorTabs: ['ApprovalQueue', 'Articles'],
};

export const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
] as const;

export function findTabNavigator(routeName: string): string | undefined {
  return Object.entries(TAB_NAMES).find(([, tabNames]) => tabNames.includes(routeName))?.[0];
}

/** Drives dev/preview/gallery.tsx. A worker keeps one page for all of its scenes. */
export class Gallery {
  /** The calls that `holdCall` leaves unanswered. */
  private heldRoutes: Route[] = [];
  /** A photo is fetched before its `<img>` exists. */
  private readonly photoRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly samples: Samples,
  ) {
    page.on('request', (request) => {
      if (new URL(request.url()).searchParams.has('size')) {
        this.photoRequests.add(request);
      }
    });
    page.on('requestfinished', (request) => this.photoRequests.delete(request));
    page.on('requestfailed', (request) => this.photoRequests.delete(request));
  }

  async openScene(scene: Scene, viewport: ViewportSize = PHONE_VIEWPORTS[0]): Promise<void> {
    const tabNavigator = findTabNavigator(scene.route);
    const options: LaunchOptions = {
      route: tabNavigator
        ? { name: tabNavigator, params: { screen: scene.route } }
        : { name: scene.route, params: scene.params?.(this.samples, 'en') },
      session: this.samples.sessions[scene.user ?? 'guest'],
      stores: { preferences: { postcode: POSTCODES.lyon }, ...scene.stores?.(this.samples) },
      isOnline: !scene.startsOffline,
    };
    await this.page.setViewportSize(viewport);
    await this.page.evaluate((launchOptions) => window.launchApp(launchOptions), options);
    await this.waitUntilIdle();
  }

  async setLanguage(scene: Scene, language: Language): Promise<void> {
    await this.page.evaluate(
      ({ code, params }) => {
        window.runningApp.setLanguage(code);
        window.runningApp.setParams(params);
      },
      { code: language, params: scene.params?.(this.samples, language) },
    );
    await this.waitUntilIdle();
  }

  /** Waits until only the held calls are pending, and every image has loaded. */
  async waitUntilIdle(): Promise<void> {
    // A response can start another call, so two consecutive checks must agree.
    for (let idleCount = 0; idleCount < 2;) {
      const pendingCount = await this.page.evaluate(async () => {
        await new Promise((resolve) => setTimeout(resolve, 40));
        const pendingImages = [...document.images].filter((image) => !image.complete);
        return window.runningApp.countPendingCalls() + pendingImages.length;
      });
      const isIdle = pendingCount <= this.heldRoutes.length && this.photoRequests.size === 0;
      idleCount = isIdle ? idleCount + 1 : 0;
    }
  }

  holdCall(callPath: string): Promise<void> {
    return this.interceptCall(callPath, (route) => void this.heldRoutes.push(route));
  }

  failCall(callPath: string): Promise<void> {
    const problem = { status: 500, title: 'Internal Server Error', code: 'internal' };
    return this.interceptCall(callPath, (route) => route.fulfill({ status: 500, json: problem }));
  }

  replaceFields(callPath: string, fields: object): Promise<void> {
    return this.interceptCall(callPath, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ json: { ...(await response.json()), ...fields } });
    });
  }

  async restoreCalls(): Promise<void> {
    await Promise.all(this.heldRoutes.splice(0).map((route) => route.abort()));
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async interceptCall(callPath: string, handle: (route: Route) => unknown): Promise<void> {
    await this.restoreCalls();
    await this.page.route(new RegExp(`/api${callPath.replace('*', '[^/?]+')}(\\?|$)`), handle);
  }
}

export const test = baseTest.extend<object, { gallery: Gallery }>({
  gallery: [
    async ({ browser }, use, workerInfo) => {
      const { locale, timezoneId, actionTimeout = 0 } = workerInfo.project.use;
      const page = await browser.newPage({ locale, timezoneId, reducedMotion: 'reduce' });
      page.setDefaultTimeout(actionTimeout);
      await page.goto(process.env.GALLERY_URL ?? '');
      await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
      await use(new Gallery(page, JSON.parse(await readFile(SAMPLES_PATH, 'utf8')) as Samples));
      await page.close();
    },
    { scope: 'worker' },
  ],
});
