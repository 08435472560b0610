import path from 'node:path';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/commands/settings';
import { LANGUAGES } from '../../src/core/i18n/language';
import { listViolations } from './accessibility';
import { DRIVER_SCENES } from './driver-scenes';
import { findTabNavigator, PHONE_VIEWPORTS, test, type Gallery } from './gallery';
import { getSceneName, type Scene } from './scene';
import { CURATOR_SCENES, REPAIRER_SCENES } from './staff-scenes';

const SCENES = [...DRIVER_SCENES, ...REPAIRER_SCENES, ...CURATOR_SCENES];
const MAX_IMAGE_HEIGHT = 2000;
const STILLNESS_INTERVAL_MS = 300;

/** Makes the viewport as tall as the screen's scrolling content. */
async function fitViewport(page: Page, { width, height }: ViewportSize): Promise<void> {
  await page.setViewportSize({ width, height });
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (view) =>
        view.scrollHeight > view.clientHeight && getComputedStyle(view).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_IMAGE_HEIGHT) });
}

/** Waits for the end of an animation, such as a sheet's or the map's. */
async function waitUntilStill(page: Page): Promise<void> {
  let previousImage: Buffer;
  let image = await page.screenshot();
  do {
    previousImage = image;
    await page.waitForTimeout(STILLNESS_INTERVAL_MS);
    image = await page.screenshot();
  } while (!image.equals(previousImage));
}

/** Saves screenshots/<language>-<width>/<scene>.<state>.png, and checks accessibility. */
async function captureState(gallery: Gallery, scene: Scene, state: string): Promise<void> {
  const { page } = gallery;
  const name = `${getSceneName(scene)}.${state}`;
  for (const viewport of PHONE_VIEWPORTS) {
    // An open sheet does not follow a resize, so an interaction is repeated at each size.
    if (scene.interact) {
      await gallery.openScene(scene, viewport);
      await scene.interact(page);
    }
    for (const language of LANGUAGES) {
      await gallery.setLanguage(scene, language);
      await (scene.interact ? waitUntilStill(page) : fitViewport(page, viewport));
      const directoryName = `${language}-${viewport.width}`;
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`),
      });
    }
  }
  expect.soft(await listViolations(page), `accessibility of ${name}`).toEqual([]);
}

async function captureScene(gallery: Gallery, scene: Scene): Promise<void> {
  const { override } = scene;
  await (override ? gallery.replaceFields(override.call, override.fields) : gallery.restoreCalls());
  await gallery.openScene(scene);
  await captureState(gallery, scene, 'content');

  if (!scene.variant) {
    await gallery.page.evaluate(() => window.runningApp.setOnline(false));
    await captureState(gallery, scene, 'offline');
  }

  const { call, empty } = scene;
  const interceptions = {
    loading: call && (() => gallery.holdCall(call)),
    error: call && (() => gallery.failCall(call)),
    empty: call && empty && (() => gallery.replaceFields(call, empty)),
  };
  for (const [state, intercept] of Object.entries(interceptions)) {
    if (intercept) {
      await intercept();
      await gallery.openScene(scene);
      await captureState(gallery, scene, state);
    }
  }
}

for (const scene of SCENES) {
  test(getSceneName(scene), async ({ gallery }) => {
    await gallery.page.clearPageErrors();
    await captureScene(gallery, scene);
    expect(await gallery.page.pageErrors(), 'uncaught page errors').toEqual([]);
  });
}

for (const [user, route] of [
  ['driver', 'Home'],
  ['repairer', 'Inbox'],
  ['curator', 'Articles'],
] as const) {
  test(`every route of a ${user} has a scene`, async ({ gallery }) => {
    await gallery.restoreCalls();
    await gallery.openScene({ user, route });
    const routeNames = await gallery.page.evaluate(() => window.runningApp.listRouteNames());
    const coveredNames = SCENES.flatMap((scene) => [scene.route, findTabNavigator(scene.route)]);

    expect(routeNames).toContain(route);
    expect(routeNames.filter((routeName) => !coveredNames.includes(routeName))).toEqual([]);
  });
}
