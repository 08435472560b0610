import { rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import {
  checkChromium,
  checkGo,
  checkPostgres,
  requirePrerequisites,
} from '../../dev/commands/prerequisites';
import { buildServer, runCommand } from '../harness/global-setup';
import { startInbox } from '../harness/inbox';
import { startPreview } from '../harness/preview';
import { PREVIEW_DIRECTORY, RUN_DIRECTORY, SEED_MEDIA_DIRECTORY } from '../harness/run';
import { startServer } from '../harness/server';
import { createSamples, SAMPLES_PATH } from './samples';

async function buildGallery(): Promise<void> {
  await runCommand('node_modules/.bin/webpack', [
    '--config=dev/preview/webpack.config.js',
    '--mode=production',
    '--no-optimization-minimize',
    '--no-optimization-concatenate-modules',
    '--env=entry=gallery',
    '--env=cacheName=gallery',
    `--output-path=${PREVIEW_DIRECTORY}`,
  ]);
}

/** Starts the one server that every scene reads, and returns the teardown. */
export default async function prepareRun(): Promise<() => Promise<void>> {
  await requirePrerequisites([checkGo(), checkChromium(), checkPostgres()]);
  process.once('exit', () => rmSync(RUN_DIRECTORY, { recursive: true, force: true }));
  await Promise.all([buildGallery(), buildServer()]);

  const inbox = await startInbox();
  const server = await startServer({
    mediaDirectory: SEED_MEDIA_DIRECTORY,
    smtpUrl: inbox.url,
    flags: ['-sample-cases'],
  });
  const preview = await startPreview(server.url);
  process.env.GALLERY_URL = preview.url;

  async function stopServices(): Promise<void> {
    preview.stop();
    await server.stop();
    await inbox.stop();
  }

  try {
    await writeFile(SAMPLES_PATH, JSON.stringify(await createSamples(server.url)));
  } catch (error) {
    await stopServices();
    throw error;
  }
  return stopServices;
}
