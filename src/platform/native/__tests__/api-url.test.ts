import { resolveApiUrl } from '../api-url';

test('a development build defaults to the local server', () => {
  expect(resolveApiUrl(undefined, true)).toBe('http://localhost:8080');
});

test('a release build uses the configured HTTPS address', () => {
  expect(resolveApiUrl('https://api.galbe.test', false)).toBe('https://api.galbe.test');
});

test.each([undefined, 'http://api.galbe.test'])('a release build refuses the address %s', (url) => {
  expect(() => resolveApiUrl(url, false)).toThrow('GALBE_API_URL must start with https://');
});
