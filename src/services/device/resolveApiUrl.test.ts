import { resolveApiUrl } from './resolveApiUrl';

it('defaults to the development server in a debug build', () => {
  expect(resolveApiUrl(undefined, 'debug')).toBe('http://localhost:8080');
});

it('accepts HTTP in a debug build', () => {
  expect(resolveApiUrl('http://mac.local:8080', 'debug')).toBe(
    'http://mac.local:8080',
  );
});

it('rejects a URL without a scheme', () => {
  expect(() => resolveApiUrl('mac.local:8080', 'debug')).toThrow(
    'received "mac.local:8080"',
  );
});

it('removes a trailing slash', () => {
  expect(resolveApiUrl('https://example.com/api/', 'release')).toBe(
    'https://example.com/api',
  );
});

it.each([undefined, '', 'http://example.com', 'https://'])(
  'rejects %p in a release build',
  configuredUrl => {
    expect(() => resolveApiUrl(configuredUrl, 'release')).toThrow(
      'must be an https:// URL',
    );
  },
);
