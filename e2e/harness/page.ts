import type { Locator, Page } from '@playwright/test';
import { createPhoto, type PhotoKind } from './photos';

type Scope = Page | Locator;

/** A string matches the whole name; a regular expression can match a part. */
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Scope, name: Name): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

export function getField(scope: Scope, name: Name): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getRadio(scope: Scope, name: Name): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getCheckbox(scope: Scope, name: Name): Locator {
  return scope.getByRole('checkbox', { name, exact: true });
}

/** Finds a labelled card. */
export function getGroup(scope: Scope, name: Name): Locator {
  return scope.getByRole('group', { name, exact: true });
}

/** Finds visible text only: the screens under the current one stay in the document. */
export function getText(scope: Scope, text: Name): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses a button that opens the camera or the gallery, and picks one photo for each kind. */
export async function pickPhotos(button: Locator, kinds: readonly PhotoKind[]): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(
    kinds.map((kind) => ({
      name: `${kind}.png`,
      mimeType: 'image/png',
      buffer: createPhoto(kind),
    })),
  );
}

/** Cuts the device's network. Like an installed app, the preview's own files still load. */
export async function enableAirplaneMode(page: Page): Promise<void> {
  await page.route(
    (url) => !url.pathname.startsWith('/api/'),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}
