import { resolveApiUrl } from '../api-url';

test.each([undefined, ''])('the address %j selects the local server', (url) => {
  expect(resolveApiUrl(url)).toBe('http://localhost:8080');
});

test.each(['https://api.galbe.test', 'https://api.galbe.test/'])(
  'the address %s has no trailing slash once resolved',
  (url) => {
    expect(resolveApiUrl(url)).toBe('https://api.galbe.test');
  },
);
