import type { Locator, Page } from '@playwright/test';
import type { Schemas } from '../src/core/api/types';
import {
  expect,
  getButton,
  getCheckbox,
  getGroup,
  getHeading,
  getRadio,
  openResults,
  test,
} from './harness';

function getMap(page: Page): Locator {
  return page.getByTitle('Map of the repairers').contentFrame().locator('body');
}

function getPins(page: Page): Locator {
  return getButton(getMap(page), /incl\. tax/);
}

async function showMap(page: Page): Promise<void> {
  await getButton(page, 'Show map').click();
  await expect(getPins(page)).toHaveCount(3);
}

/** Applies `overrides` to every repairer of the server's quote lists. */
async function overrideRepairers(
  page: Page,
  overrides: (results: Schemas['QuoteList']) => Partial<Schemas['RepairerSummary']>,
): Promise<void> {
  await page.route('**/quotes?*', async (route) => {
    const response = await route.fetch();
    const results: Schemas['QuoteList'] = await response.json();
    results.items.forEach(({ repairer }) => Object.assign(repairer, overrides(results)));
    await route.fulfill({ response, json: results });
  });
}

function listBoxes(locator: Locator): Promise<DOMRect[]> {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

function countOverlaps(firstBoxes: DOMRect[], secondBoxes: DOMRect[]): number {
  return firstBoxes.flatMap((first) =>
    secondBoxes.filter(
      (second) =>
        first !== second &&
        first.left < second.right &&
        second.left < first.right &&
        first.top < second.bottom &&
        second.top < first.bottom,
    ),
  ).length;
}

test('a pin opens its repairer with the estimate', async ({ page }) => {
  await openResults(page);
  await showMap(page);

  await getButton(getMap(page), /^Monplaisir Débosselage/).click();

  await expect(getHeading(page, 'Monplaisir Débosselage').first()).toBeVisible();
  await expect(getGroup(page, 'Your estimate')).toBeVisible();
});

test('a drag that starts on a pin does not open it', async ({ page }) => {
  await openResults(page);
  await showMap(page);

  await getPins(page).first().dragTo(getPins(page).last(), { steps: 10 });
  await getButton(page, 'Show list').click();

  await expect(getButton(page, 'Show map')).toBeVisible();
});

test('pins at one position fan out, and each stays in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await overrideRepairers(page, ({ location: { lat, lng } }) => ({ lat, lng }));
  await openResults(page);
  await showMap(page);

  const boxes = await listBoxes(getPins(page));

  expect(countOverlaps(boxes, boxes)).toBe(0);
  for (const pin of await getPins(page).all()) {
    await expect(pin).toBeInViewport({ ratio: 0.99 });
  }
});

test('town labels avoid the pins', async ({ page }) => {
  await openResults(page);
  await showMap(page);

  const labelBoxes = await listBoxes(getMap(page).locator('.town-name'));

  expect(labelBoxes.length).toBeGreaterThan(10);
  expect(countOverlaps(labelBoxes, await listBoxes(getPins(page)))).toBe(0);
});

test('the dark pin follows the sort', async ({ page }) => {
  await openResults(page);
  await showMap(page);

  await getRadio(page, 'Best rated').click();

  await expect(getMap(page).locator('.pin-highlighted')).toContainText('Garage des Gratte-Ciel');
});

test('a filter removes pins', async ({ page }) => {
  await openResults(page);
  await showMap(page);

  await getCheckbox(page, 'Weekend').click();

  await expect(getPins(page)).toHaveText([/Garage des Gratte-Ciel/, /Atelier Gerland/]);
});

test('the whole search radius can be shown', async ({ page }) => {
  await openResults(page);
  await showMap(page);

  await getButton(getMap(page), /^Show the 30\skm area$/).click();

  await expect(getMap(page).locator('.radius')).toBeInViewport({ ratio: 1 });
});

test('markup in a name is shown as text', async ({ page }) => {
  const businessName = '<b>Dupont</b> & "Fils" </script>';
  await overrideRepairers(page, () => ({ businessName }));
  await openResults(page);
  await showMap(page);

  await expect(getPins(page).first()).toContainText(businessName);
});

test('the page makes no network request', async ({ page }) => {
  await openResults(page);
  const requestedUrls: string[] = [];
  const policyViolations: string[] = [];
  page.on('request', (request) => {
    if (request.frame() !== page.mainFrame()) {
      requestedUrls.push(request.url());
    }
  });
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) {
      policyViolations.push(message.text());
    }
  });

  await showMap(page);
  await getButton(getMap(page), 'Zoom out').click();
  await getButton(getMap(page), /^Show the 30\skm area$/).click();
  await expect(getButton(getMap(page), 'Centre on the shops')).toBeVisible();

  expect(requestedUrls).toEqual([]);
  expect(policyViolations).toEqual([]);
});

test('the map shows its credits', async ({ page }) => {
  await openResults(page);
  await showMap(page);

  await expect(getMap(page).getByText('© OpenStreetMap · GeoNames · Natural Earth')).toBeVisible();
});
