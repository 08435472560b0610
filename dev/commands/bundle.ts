import { mkdirSync, rmSync } from 'node:fs';
import { runCommand } from './run-command';

const HERMES_DIRECTORIES: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const directory = HERMES_DIRECTORIES[host];
  if (!directory) {
    console.warn(`hermes-compiler has no binary for ${host}: ${bytecodePath} was not written.`);
    return;
  }
  const compilerPath = `node_modules/hermes-compiler/hermesc/${directory}/hermesc`;
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`Wrote ${bytecodePath}`);
}

function bundlePlatform(platform: string): void {
  const outputDirectory = `build/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Hermes does its own minification, as in the native release builds.
    '--minify=false',
    `--bundle-output=${outputDirectory}/index.js`,
    `--assets-dest=${outputDirectory}`,
  ]);
  compileBytecode(`${outputDirectory}/index.js`, `${outputDirectory}/index.hbc`);
}

if (!process.env.GALBE_API_URL) {
  console.warn('GALBE_API_URL is not set: the bundles will compile, but not start on a phone.');
}
['ios', 'android'].forEach(bundlePlatform);
