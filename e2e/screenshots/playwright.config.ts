import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/commands/settings';
import flowConfig from '../../playwright.config';
import { RUN_ID } from '../harness/run';

export default defineConfig(flowConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', RUN_ID),
  globalSetup: './global-setup.ts',
  timeout: 180_000,
});
