import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from './run-command';

interface AutolinkingConfig {
  readonly project: Partial<Record<string, object | null>>;
  readonly dependencies: Partial<Record<string, { platforms: Record<string, object | null> }>>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** Lists the app's dependencies that ship a pod or a Gradle project. */
function listNativePackages(): string[] {
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  return Object.keys(dependencies).filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(
        (entry) => entry === 'android' || entry.endsWith('.podspec'),
      ),
  );
}

/** Throws unless the native project of `platform` would link every package with native code. */
export function checkAutolinking(platform: string): void {
  const output = execFileSync('react-native', ['config', `--platform=${platform}`]);
  const { project, dependencies } = JSON.parse(output.toString()) as AutolinkingConfig;
  if (!project[platform]) {
    throw new Error(`autolinking found no ${platform} project`);
  }
  const packageNames = listNativePackages();
  const unlinkedNames = packageNames.filter((name) => !dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
  console.log(`Autolinking for ${platform} links ${packageNames.length} packages.`);
}

/** Generates the native interfaces of `platform` from the packages' specifications. */
export function checkCodegen(platform: string, outputDirectory: string): void {
  runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  if (!existsSync(outputDirectory)) {
    throw new Error(`codegen for ${platform} wrote nothing to ${outputDirectory}`);
  }
}

/** Throws if the bundle of `sourceMapPath` holds a module of dev/. */
export function checkBundleSources(sourceMapPath: string): void {
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  const developmentDirectory = path.resolve('dev') + path.sep;
  const developmentSources = sources.filter((source) =>
    path.resolve(source).startsWith(developmentDirectory),
  );
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists modules of dev/: ${developmentSources.join(', ')}`);
  }
  console.log(`None of the ${sources.length} modules in ${sourceMapPath} comes from dev/.`);
}
