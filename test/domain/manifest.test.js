import { isManifestNewer } from '../../src/domain/manifest';

const CURRENT = {
  version: 5,
  checksum: 'a',
  publishedAt: '2026-03-05T00:00:00Z',
};
const EARLIER = '2026-03-01T00:00:00Z';
const LATER = '2026-03-09T00:00:00Z';

test.each([
  [
    'a higher version',
    { version: 6, checksum: 'b', publishedAt: EARLIER },
    true,
  ],
  ['the same manifest', CURRENT, false],
  [
    'a restored older version',
    { version: 3, checksum: 'b', publishedAt: EARLIER },
    false,
  ],
  [
    'a later publish on a restored server',
    { version: 4, checksum: 'b', publishedAt: LATER },
    true,
  ],
])('compares %s with the stored manifest', (_, candidate, expected) => {
  expect(isManifestNewer(candidate, CURRENT)).toBe(expected);
});
