// These packages ship ES modules, JSX or Flow.
const UNCOMPILED_PACKAGES = [
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  'gifted-charts-core',
  'is-network-error',
  'lucide-react-native',
  'p-map',
  'p-retry',
  'react-native[^/]*',
  'standard-navigation',
];

// Far from Europe/Paris, so that a test fails when a date follows the phone's time zone.
process.env.TZ = 'America/Martinique';

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: { '^.+\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads its modules lazily, so an uncached transform runs inside a test.
  testTimeout: 60_000,
};
