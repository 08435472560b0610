import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking, checkBundleSources, checkCodegen } from './native-checks';
import { runCommand } from './run-command';

// The domain .invalid is reserved, so a bundle with these addresses reaches no server.
const DEFAULT_SETTINGS = {
  GALBE_API_URL: 'https://api.galbe.invalid',
  GALBE_SUPPORT_EMAIL: 'support@galbe.invalid',
};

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

for (const [name, value] of Object.entries(DEFAULT_SETTINGS)) {
  if (!process.env[name]) {
    console.warn(`${name} is not set: the bundles use ${value}.`);
    process.env[name] = value;
  }
}
['ios', 'android'].forEach(bundlePlatform);
