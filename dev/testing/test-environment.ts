import { FakeApi } from '../fake-api/fake-api';
import { FakePlatform } from './fake-platform';

export interface TestEnvironment {
  readonly api: FakeApi;
  readonly platform: FakePlatform;
}

/** Creates a phone and a server, and routes the global `fetch` to that server in-process. */
export function createTestEnvironment(): TestEnvironment {
  const api = new FakeApi();
  const platform = new FakePlatform();

  globalThis.fetch = (input, init) =>
    new Promise((resolve, reject) => {
      if (!platform.network.isOnline()) {
        throw new TypeError('Network request failed');
      }
      init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      Promise.resolve(api.router.request(input, init)).then(resolve, reject);
    });

  return { api, platform };
}
