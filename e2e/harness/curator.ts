import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/commands/settings';
import type { Login } from './account';
import { getButton, getText } from './page';
import type { TestServer } from './server';

/** Creates a curator as an operator does, with the production command. */
export async function createCurator(server: TestServer): Promise<Login> {
  const login = { email: 'helene@example.com', password: 'a curator’s long password' };
  const command = promisify(execFile)(
    'go',
    [
      '-C',
      'server',
      'run',
      './cmd/galbe',
      'create-curator',
      '--email',
      login.email,
      '--name',
      'Hélène Garnier',
    ],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, DATABASE_URL: server.databaseUrl } },
  );
  command.child.stdin?.end(`${login.password}\n`);
  await command;
  return login;
}

/** Opens a shop's file from the list on screen. */
export async function openShopFile(page: Page, businessName: string): Promise<void> {
  await page.getByRole('button', { name: businessName }).click();
}

/** Ticks the charter's checklist and approves the shop whose file is on screen. */
export async function approveShop(page: Page): Promise<void> {
  await getButton(page, 'Approve').click();
  await expect(page.getByRole('checkbox')).toHaveCount(6);
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await getButton(page, 'Approve the shop').click();
  await expect(getText(page, 'Shop approved')).toBeVisible();
}
