import { env } from 'node:process';
import config from '../../../metro.config';

// The real defaults load all of Metro.
jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({ resolver: {}, transformer: { getTransformOptions: () => 'options' } }),
  mergeConfig: (_defaults, overrides) => overrides,
}));

function startBundle(apiUrl, options) {
  env.GALBE_API_URL = apiUrl;
  return config.transformer.getTransformOptions(['index.js'], options);
}

afterEach(() => {
  delete env.GALBE_API_URL;
});

test.each(['https://api.galbe.test', 'https://galbe.test:8443/api/'])(
  'a release bundle accepts the address %s',
  (apiUrl) => {
    expect(startBundle(apiUrl, { dev: false })).toBe('options');
  },
);

test.each([
  '',
  'api.galbe.test',
  'http://api.galbe.test',
  'https://',
  'https://api.galbe.test ',
  'https://api.galbe.test:port',
  'https://api.galbe.test?key=1',
])('a release bundle fails with the address %j', (apiUrl) => {
  expect(() => startBundle(apiUrl, { dev: false })).toThrow('must have the form https://');
});

test('a development bundle needs no address', () => {
  expect(startBundle('', { dev: true })).toBe('options');
});
