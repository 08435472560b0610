import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking, checkBundleSources, checkCodegen } from './native-checks';
import { runCommand } from './run-command';

// The domain .invalid is reserved, so a bundle with this address reaches no server.
const UNREACHABLE_API_URL = 'https://api.galbe.invalid';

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
  checkAutolinking(platform);
  checkCodegen(platform, `${outputDirectory}/codegen`);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Hermes does its own minification, as in the native release builds.
    '--minify=false',
    `--bundle-output=${outputDirectory}/index.js`,
    `--sourcemap-output=${outputDirectory}/index.js.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkBundleSources(`${outputDirectory}/index.js.map`);
  compileBytecode(`${outputDirectory}/index.js`, `${outputDirectory}/index.hbc`);
}

if (!process.env.GALBE_API_URL) {
  console.warn(`GALBE_API_URL is not set: the bundles use ${UNREACHABLE_API_URL}.`);
  process.env.GALBE_API_URL = UNREACHABLE_API_URL;
}
['ios', 'android'].forEach(bundlePlatform);
