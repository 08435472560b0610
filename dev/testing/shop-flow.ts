import type { Schemas } from '../../src/core/api/types';
import { REPAIRER_USER } from '../fake-api/resources/accounts';
import { createShopTable, SHOP } from '../fake-api/resources/shop';
import { createShopCaseTable } from '../fake-api/resources/shop-cases';
import { createSignedInEnvironment } from './account-flow';
import { renderApp, type TestApp } from './render-app';
import type { TestEnvironment } from './test-environment';
import { pressButton, pressControl, pressTab } from './user-actions';

type ShopCase = Schemas['ShopCase'];

/** Creates the phone of a signed-in repairer whose shop has exactly `shopCases`. */
export async function createShopEnvironment(
  shopCases: readonly ShopCase[],
): Promise<TestEnvironment> {
  const environment = await createSignedInEnvironment(REPAIRER_USER);
  const table = environment.api.database.getTable(createShopCaseTable);
  table.clear();
  shopCases.forEach((shopCase) => table.set(shopCase.submission.id, shopCase));
  return environment;
}

export async function renderShop(shopCases: readonly ShopCase[]): Promise<TestApp> {
  return renderApp(await createShopEnvironment(shopCases));
}

/** Replaces the repairer's shop on the server with `SHOP` and `changes`. */
export function storeShop({ api }: TestEnvironment, changes: Partial<Schemas['Shop']>): void {
  api.database.getTable(createShopTable).set(REPAIRER_USER.id, { ...SHOP, ...changes });
}

export async function renderWithShop(changes: Partial<Schemas['Shop']> = {}): Promise<TestApp> {
  const environment = await createSignedInEnvironment(REPAIRER_USER);
  storeShop(environment, changes);
  return renderApp(environment);
}

export async function openRepairerAccount(): Promise<void> {
  await pressTab('Shop');
  await pressButton('Account');
}

export async function openJobs(view: 'Booked' | 'Accepted' | 'Past' = 'Booked'): Promise<void> {
  await pressTab('Jobs');
  await pressControl('radio', view);
}

/** Renders a shop with one case, and opens it from the list that holds its status. */
export async function openShopCase(shopCase: ShopCase): Promise<TestApp> {
  const app = await renderShop([shopCase]);
  const { status } = shopCase.submission;
  if (status === 'booked' || status === 'in_repair') {
    await openJobs();
  } else if (status !== 'awaiting') {
    await openJobs(status === 'accepted' ? 'Accepted' : 'Past');
  }
  await pressButton(/Left door/);
  return app;
}
