import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

declare const axe: typeof axeCore;

/** Lists axe's serious and critical findings, as one line for each element. */
export function listViolations(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await axe.run({
      resultTypes: ['violations'],
      iframes: false,
      // react-native-web turns the sheet library's Modal into a dialog. A native modal has no name.
      rules: { 'aria-dialog-name': { enabled: false } },
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  });
}
