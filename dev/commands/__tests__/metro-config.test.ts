import { env } from 'node:process';
import config from '../../../metro.config';

// The real defaults load all of Metro.
jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({ resolver: {}, transformer: { getTransformOptions: () => 'options' } }),
  mergeConfig: (_defaults, overrides) => overrides,
}));

function startBundle(apiUrl, options, supportEmail = 'support@galbe.test') {
  env.GALBE_API_URL = apiUrl;
  env.GALBE_SUPPORT_EMAIL = supportEmail;
  return config.transformer.getTransformOptions(['index.js'], options);
}

afterEach(() => {
  delete env.GALBE_API_URL;
  delete env.GALBE_SUPPORT_EMAIL;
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

test.each(['', 'support', 'support@galbe', 'mailto:support@galbe.test'])(
  'a release bundle fails with the support email %j',
  (supportEmail) => {
    expect(() => startBundle('https://api.galbe.test', { dev: false }, supportEmail)).toThrow(
      'must have the form name@domain',
    );
  },
);

test('a development bundle needs no address', () => {
  expect(startBundle('', { dev: true }, '')).toBe('options');
});
