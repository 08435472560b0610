import type { Page } from '@playwright/test';
import type { Language } from '../../src/core/i18n/language';
import { getButton } from '../harness';
import type { Samples } from './samples';

/** One row of the scene table. Every scene is captured with its content. */
export interface Scene {
  readonly route: string;
  /** Names a further scene of `route`. The scene without one is also captured offline. */
  readonly variant?: string;
  /** Replaces the user of the scene's table. */
  readonly user?: keyof Samples['sessions'];
  readonly params?: (samples: Samples, language: Language) => object;
  /** The state of the app's persisted stores, by storage key. */
  readonly stores?: (samples: Samples) => Record<string, object>;
  /** The path of the screen's main call, `*` standing for an id. Adds "loading" and "error". */
  readonly call?: string;
  /** The fields that replace those of the response to `call`. Adds "empty". */
  readonly empty?: object;
  /** Replaces fields of one response in the content, for a state that the seed does not have. */
  readonly override?: { readonly call: string; readonly fields: object };
  /** Launches the app without a network, and so without data. */
  readonly startsOffline?: boolean;
  /** Runs in English, once the content is on screen. */
  readonly interact?: (page: Page) => Promise<void>;
}

export const EMPTY_LIST = { items: [], nextCursor: undefined };

export function getSceneName({ route, variant }: Scene): string {
  return variant ? `${route}-${variant}` : route;
}

export function assignUser(user: Scene['user'], scenes: Scene[]): Scene[] {
  return scenes.map((scene) => ({ user, ...scene }));
}

export function pressButton(name: string | RegExp): Scene['interact'] {
  return (page) => getButton(page, name).click();
}
