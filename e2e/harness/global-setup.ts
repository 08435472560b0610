import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { promisify } from 'node:util';
import {
  checkChromium,
  checkGo,
  checkPostgres,
  requirePrerequisites,
} from '../../dev/commands/prerequisites';
import { ROOT_DIRECTORY } from '../../dev/commands/settings';
import { startInbox } from './inbox';
import { PREVIEW_DIRECTORY, RUN_DIRECTORY, SEED_MEDIA_DIRECTORY, SERVER_BINARY } from './run';
import { startServer } from './server';

export async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  try {
    await promisify(execFile)(command, commandArguments, { cwd: ROOT_DIRECTORY });
  } catch (error) {
    // webpack reports compilation errors on stdout, which the error's message omits.
    const { message, stdout } = error as Error & { stdout: string };
    throw new Error(`${message}\n${stdout}`);
  }
}

async function buildPreview(): Promise<void> {
  await runCommand('node_modules/.bin/webpack', [
    '--config=dev/preview/webpack.config.js',
    '--mode=development',
    '--no-devtool',
    '--env=cacheName=e2e',
    `--output-path=${PREVIEW_DIRECTORY}`,
  ]);
}

export async function buildServer(): Promise<void> {
  await runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev']);
}

/** Drawing the seed's photos takes seconds, so one server draws them and each test copies them. */
async function drawSeedPhotos(): Promise<void> {
  const inbox = await startInbox();
  try {
    const server = await startServer({ mediaDirectory: SEED_MEDIA_DIRECTORY, smtpUrl: inbox.url });
    await server.stop();
  } finally {
    await inbox.stop();
  }
}

export default async function prepareRun(): Promise<void> {
  await requirePrerequisites([checkGo(), checkChromium(), checkPostgres()]);
  process.once('exit', () => rmSync(RUN_DIRECTORY, { recursive: true, force: true }));
  await Promise.all([buildPreview(), buildServer().then(drawSeedPhotos)]);
}
