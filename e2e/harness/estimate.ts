import { expect, type Locator, type Page } from '@playwright/test';
import { createFormatter } from '../../src/core/format/formatter';
import { getButton, getField, getGroup, getHeading, pickPhotos } from './page';
import type { PhotoKind } from './photos';

/** Postcodes at which the seed has six approved repairers, one, and none. */
export const POSTCODES = { lyon: '69003', mende: '48000', brest: '29200' } as const;

export function getDamageCards(page: Page): Locator {
  return getGroup(page, /^Damage \d$/);
}

export function getAnalysisCards(page: Page): Locator {
  return getGroup(page, /^Result \d$/);
}

export function getQuoteCards(page: Page): Locator {
  return getButton(page, /incl\. tax/);
}

/** Goes from Home to Damages. */
export async function startEstimate(page: Page, reason = 'Body impact'): Promise<void> {
  await getButton(page, 'New estimate').click();
  await getButton(page, new RegExp(`^${reason}`)).click();
  await expect(getHeading(page, 'Where is the damage?')).toBeVisible();
}

/** Taps a panel of the diagram, such as "left door", adds photos, and returns the new card. */
export async function addDamage(
  page: Page,
  panel: string,
  photos: readonly PhotoKind[],
): Promise<Locator> {
  const card = getDamageCards(page).nth(await getDamageCards(page).count());
  await getButton(page, `Add ${panel}`).click();
  await pickPhotos(getButton(card, 'Gallery'), photos);
  await expect(getButton(card, 'Gallery')).toBeEnabled();
  return card;
}

/** Goes from Home to Analysis with one photo of the left door, and returns the result's card. */
export async function analyseDamage(page: Page, photo: PhotoKind = 'dent'): Promise<Locator> {
  await startEstimate(page);
  await addDamage(page, 'left door', [photo]);
  await getButton(page, 'Analyse').click();
  await expect(getAnalysisCards(page)).toHaveCount(1);
  return getAnalysisCards(page);
}

/** Picks a calendar date, in this month or the next, in the expanded card of Analysis. */
export async function chooseDeadline(page: Page, date: string): Promise<void> {
  const { formatLongDate, formatMonthYear } = createFormatter('en');
  await getButton(page, /^I need the car back by/).click();
  if (formatMonthYear(date) !== formatMonthYear(Date.now())) {
    await getButton(page, formatMonthYear(date)).click();
  }
  await getButton(page, new RegExp(formatLongDate(date).replace(/,? /, ',? '))).click();
}

/** Goes from Analysis to Results. */
export async function showPrices(page: Page, postcode: string = POSTCODES.lyon): Promise<void> {
  await getButton(page, 'See prices').click();
  await getField(page, 'Postcode').fill(postcode);
  await getButton(page, 'Show prices').click();
  await expect(getButton(page, /^Change location/)).toBeVisible();
}

/** Goes from Home to Results with a dented left door. */
export async function openResults(page: Page, postcode?: string): Promise<void> {
  await analyseDamage(page);
  await showPrices(page, postcode);
}
