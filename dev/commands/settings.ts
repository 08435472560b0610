import path from 'node:path';
import which from 'which';
import { version as onnxRuntimeVersion } from 'onnxruntime-node/package.json';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/galbe?sslmode=disable';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function getBundledOnnxRuntimePath(): string {
  const fileName =
    process.platform === 'darwin'
      ? `libonnxruntime.${onnxRuntimeVersion}.dylib`
      : 'libonnxruntime.so.1';
  const directory = path.join(ROOT_DIRECTORY, 'node_modules/onnxruntime-node/bin/napi-v6');
  return path.join(directory, process.platform, process.arch, fileName);
}

/** The settings that every run of the Go code needs, with their development defaults. */
export const serverSettings = {
  DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  ONNXRUNTIME_LIBRARY: process.env.ONNXRUNTIME_LIBRARY ?? getBundledOnnxRuntimePath(),
};

export const MAIL_FROM = 'Galbe <no-reply@galbe.test>';

/** Returns DATABASE_URL with another database name. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(serverSettings.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the executable at CHROMIUM_PATH or, without that setting, the installed browser. */
export function findChromium(): string | undefined {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  return commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find((executablePath) => executablePath !== null);
}
