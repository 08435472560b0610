import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import which from 'which';
import { queryDatabase } from './database';
import { findChromium, getDatabaseUrl, serverSettings } from './settings';

/** One line that names what is missing and its setting, or undefined when nothing is. */
type Problem = string | undefined;

export type Check = Problem | Promise<Problem>;

export function checkGo(): Problem {
  if (!which.sync('go', { nothrow: true })) {
    return 'Go was not found: install it and add it to PATH.';
  }
  const compilerCommand = execFileSync('go', ['env', 'CC'], { encoding: 'utf8' });
  const [compiler = ''] = compilerCommand.trim().split(' ');
  if (!which.sync(compiler, { nothrow: true })) {
    return `The C compiler "${compiler}" was not found: install one, or set CC.`;
  }
  return undefined;
}

export function checkOnnxRuntime(): Problem {
  const libraryPath = serverSettings.ONNXRUNTIME_LIBRARY;
  return existsSync(libraryPath)
    ? undefined
    : `ONNX Runtime was not found at ${libraryPath}: set ONNXRUNTIME_LIBRARY.`;
}

export function checkChromium(): Problem {
  return findChromium() ? undefined : 'Chromium was not found: install it, or set CHROMIUM_PATH.';
}

export async function checkPostgres(): Promise<Problem> {
  try {
    await queryDatabase(getDatabaseUrl('postgres'), 'SELECT 1');
    return undefined;
  } catch (error) {
    return `PostgreSQL is not available (${String(error)}): start it, or set DATABASE_URL.`;
  }
}

export async function checkPort(address: string, setting: string): Promise<Problem> {
  try {
    const { hostname, port } = new URL(`tcp://${address}`);
    const listener = createServer().listen(Number(port), hostname);
    await once(listener, 'listening');
    await once(listener.close(), 'close');
    return undefined;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return `Cannot listen on ${address} (${code}): free that port, or set ${setting}.`;
  }
}

/** Prints the problems that `checks` found and exits with status 1, if there are any. */
export async function requirePrerequisites(checks: Check[]): Promise<void> {
  const results = await Promise.all(checks.map((check) => Promise.resolve(check)));
  const problems = results.filter((problem) => problem !== undefined);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
}
