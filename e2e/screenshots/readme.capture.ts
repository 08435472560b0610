import { stat } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/commands/settings';
import { DRIVER_SCENES } from './driver-scenes';
import { test } from './gallery';
import { getSceneName } from './scene';
import { REPAIRER_SCENES } from './staff-scenes';

const SCENE_NAMES = ['Home', 'Damages', 'Results', 'SlotPicker-selected', 'Dashboard'];
const STRIP_PATH = path.join(ROOT_DIRECTORY, 'docs', 'screenshots.png');
const MAX_STRIP_BYTES = 400_000;

test('the README strip', async ({ gallery, page }) => {
  const scenes = [...DRIVER_SCENES, ...REPAIRER_SCENES].filter((scene) =>
    SCENE_NAMES.includes(getSceneName(scene)),
  );
  const imageTags = [];
  await gallery.restoreCalls();
  for (const scene of scenes) {
    await gallery.openScene(scene);
    await scene.interact?.(gallery.page);
    const image = await gallery.page.screenshot();
    imageTags.push(`<img src="data:image/png;base64,${image.toString('base64')}">`);
  }

  await page.setContent(`
    <style>
      body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 24px; background: #dbe5ec }
      img { border-radius: 24px }
    </style>
    ${imageTags.join('')}`);
  await page.screenshot({ path: STRIP_PATH, fullPage: true });

  expect(scenes).toHaveLength(SCENE_NAMES.length);
  expect((await stat(STRIP_PATH)).size).toBeLessThan(MAX_STRIP_BYTES);
});
