import type { Schemas } from '../../src/core/api/types';
import { saveCase } from '../fake-api/resources/cases';
import { renderApp, type TestApp } from './render-app';
import { createTestEnvironment } from './test-environment';
import { pressButton, pressTab } from './user-actions';

/** Renders Home for a driver who has `repairCase`. */
export function renderWithCase(
  repairCase: Schemas['Case'],
  environment = createTestEnvironment(),
): Promise<TestApp> {
  saveCase(environment.api.database, repairCase);
  return renderApp(environment);
}

/** Goes from any tab to the Case detail of the only case. */
export async function openOnlyCase(): Promise<void> {
  await pressTab('My cases');
  await pressButton(/Left door/);
}

export async function openCaseDetail(
  repairCase: Schemas['Case'],
  environment = createTestEnvironment(),
): Promise<TestApp> {
  const app = await renderWithCase(repairCase, environment);
  await openOnlyCase();
  return app;
}
