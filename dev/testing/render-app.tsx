import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/app';
import { createTestEnvironment, type TestEnvironment } from './test-environment';
import { advanceTime } from './timers';

// The query cache is written to storage at most once a second.
const CACHE_WRITE_DELAY_MS = 2000;

export interface TestApp extends TestEnvironment {
  /** Unmounts the app and starts it again on the same storage, files and server. */
  restart(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
}

/** Renders the real app, and resolves once it has loaded its stored state. */
export async function renderApp(environment = createTestEnvironment()): Promise<TestApp> {
  const { platform } = environment;

  async function startApp(): Promise<void> {
    render(<App platform={platform} />);
    await advanceTime(0);
  }

  await startApp();
  return {
    ...environment,
    async restart() {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      screen.unmount();
      await startApp();
    },
    async setOnline(isOnline) {
      act(() => platform.network.setOnline(isOnline));
      await advanceTime(0);
    },
  };
}
