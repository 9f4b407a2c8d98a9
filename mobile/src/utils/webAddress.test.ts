import fc from 'fast-check';

import { getWebHost } from './webAddress';

it.each([
  ['https://Example.org:8443/menu', 'example.org'],
  ['https://town.example@other.example/', 'other.example'],
  ['https://other.example\\@town.example/', 'other.example'],
  ['https://other.example?@town.example', 'other.example'],
  ['http://[2001:db8::1]/', '[2001:db8::1]'],
  ['https:///', null],
  ['about:blank', null],
])('returns the host of %s: %s', (url, expectedHost) => {
  expect(getWebHost(url)).toBe(expectedHost);
});

it('agrees with the URL standard on generated addresses', () => {
  const urls = fc.webUrl({
    authoritySettings: { withPort: true, withUserInfo: true },
    withFragments: true,
    withQueryParameters: true,
  });

  fc.assert(
    fc.property(urls, url => getWebHost(url) === new URL(url).hostname),
    { seed: 1 },
  );
});
