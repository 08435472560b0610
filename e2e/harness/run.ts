import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Separates simultaneous runs. Workers inherit it from the main process. */
export const RUN_ID = (process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex'));

export const RUN_DIRECTORY = path.join(tmpdir(), `galbe-e2e-${RUN_ID}`);
export const PREVIEW_DIRECTORY = path.join(RUN_DIRECTORY, 'preview');
export const SERVER_BINARY = path.join(RUN_DIRECTORY, 'server');
export const SEED_MEDIA_DIRECTORY = path.join(RUN_DIRECTORY, 'seed-media');
