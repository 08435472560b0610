import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import pRetry from 'p-retry';
import { requirePrerequisites } from './prerequisites';
import { fakeApi, inbox, metro, preview, server, type Service } from './services';

const POLL_INTERVAL_MS = 300;

async function waitUntilReady({ url, readinessPath }: Service): Promise<void> {
  await pRetry(
    async () => {
      const response = await fetch(url + readinessPath);
      if (!response.ok) {
        throw new Error(`GET ${response.url} returned status ${response.status}`);
      }
    },
    { retries: Infinity, factor: 1, minTimeout: POLL_INTERVAL_MS },
  );
}

async function printAddresses(services: Service[]): Promise<void> {
  await Promise.all(services.map(waitUntilReady));
  const lines = services.map(({ name, url }) => `  ${name.padEnd(10)}${url}`);
  console.log(`\nGalbe is ready. Press Ctrl-C to stop.\n\n${lines.join('\n')}\n`);
}

/** Runs `services` until Ctrl-C, or until one of them exits, which stops the others. */
async function runServices(services: Service[]): Promise<void> {
  await requirePrerequisites(services.flatMap((service) => service.checkPrerequisites()));
  const { result } = concurrently(
    services.map(({ name, command, env }) => ({ name, command, env })),
    { killOthersOn: ['success', 'failure'], padPrefix: true, prefixColors: ['auto'] },
  );
  void printAddresses(services);
  await result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

const { values } = parseArgs({ options: { fake: { type: 'boolean' } } });
void runServices(values.fake ? [preview, fakeApi, metro] : [preview, server, inbox, metro]);
