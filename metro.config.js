const path = require('node:path');
const { env } = require('node:process');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['.dev', 'build', 'screenshots', 'server', 'test-results', 'tools'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

// A release sends credentials, so it requires HTTPS. API paths are appended to the address.
function validateReleaseApiUrl(apiUrl = '') {
  if (!/^https:\/\/[^\s?#@]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(`GALBE_API_URL "${apiUrl}" must have the form https://host[:port][/path]`);
  }
}

function validateSupportEmail(email = '') {
  if (!/^[^\s@:]+@[^\s@]+\.[^\s@]+$/.test(email)) {
    throw new Error(`GALBE_SUPPORT_EMAIL "${email}" must have the form name@domain`);
  }
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these variables, so a cached transform is valid for their current values only.
  cacheVersion: JSON.stringify([env.GALBE_API_URL, env.GALBE_SUPPORT_EMAIL]),
  transformer: {
    // Gradle, Xcode and the command line all pass through here, before any file is transformed.
    getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev) {
        validateReleaseApiUrl(env.GALBE_API_URL);
        validateSupportEmail(env.GALBE_SUPPORT_EMAIL);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependenciesOf);
    },
  },
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
