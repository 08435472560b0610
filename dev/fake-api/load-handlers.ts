import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Handlers } from './operation';

const RESOURCE_DIRECTORY = path.join(__dirname, 'resources');

/** Merges the `handlers` export of every file in resources/. */
export function loadHandlers(): Handlers {
  const loadModule = createRequire(__filename);
  return readdirSync(RESOURCE_DIRECTORY)
    .map(
      (fileName) => loadModule(path.join(RESOURCE_DIRECTORY, fileName)) as { handlers: Handlers },
    )
    .reduce((merged, { handlers }) => ({ ...merged, ...handlers }), {});
}
