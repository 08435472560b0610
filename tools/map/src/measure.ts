import { chromium } from 'playwright-core';
import { MAP_PAGE_HTML } from '../../../src/features/map/data/map-page.gen';
import type { MapState } from '../../../src/features/map/domain/protocol';

const RUN_COUNT = 7;
const CHROMIUM_PATH = process.argv[2] ?? '/usr/bin/chromium';

/** Paris has the most towns to label. */
const STATE: MapState = {
  language: 'en',
  fontScale: 1,
  driverPosition: { lat: 48.8574, lng: 2.3795 },
  radiusKm: 30,
  pins: [2.24, 2.47, 2.52].map((lng) => ({
    id: String(lng),
    lat: 48.9,
    lng,
    name: 'Carrosserie',
    price: '€420',
    accessibilityLabel: 'Carrosserie',
  })),
  labels: { driverPosition: '', showRadius: '', showPins: '', zoomIn: '', zoomOut: '' },
};

/** Acts as the app, and logs the time of the first frame after the `rendered` message. */
const BRIDGE_SCRIPT = `<script>
  const startTime = performance.now();
  window.ReactNativeWebView = {
    postMessage(message) {
      const { type } = JSON.parse(message);
      if (type === 'ready') {
        window.postMessage(${JSON.stringify(JSON.stringify(STATE))}, '*');
      } else if (type === 'rendered') {
        requestAnimationFrame(() => setTimeout(() => console.log(performance.now() - startTime)));
      }
    },
  };
</script>`;

const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
const durationsMs: number[] = [];
for (let run = 0; run < RUN_COUNT; run++) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 580 },
    deviceScaleFactor: 3,
  });
  const logMessage = page.waitForEvent('console');
  await page.setContent(MAP_PAGE_HTML.replace('<head>', `<head>${BRIDGE_SCRIPT}`));
  durationsMs.push(Math.round(Number((await logMessage).text())));
  await page.close();
}
await browser.close();

console.log(`Page: ${Buffer.byteLength(MAP_PAGE_HTML)} bytes`);
console.log(`First frame (ms): ${durationsMs.sort((first, second) => first - second).join(', ')}`);
