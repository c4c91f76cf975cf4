import { TABLE_NAMES } from '../../../src/domain/bundleTables';
import { validateRow } from '../../../src/domain/validation/validateRow';
import { createBundle } from '../../fixtures/bundle';

const bundle = createBundle();

test.each(TABLE_NAMES)('accepts every valid row of %s', table => {
  expect(bundle[table].map(row => validateRow(table, row))).toEqual(
    bundle[table].map(() => ({})),
  );
});

test.each([
  ['crops', 'name', '  ', { code: 'required' }],
  ['pests', 'name', 'A', { code: 'tooShort', min: 2 }],
  ['pests', 'name', 'A'.repeat(81), { code: 'tooLong', max: 80 }],
  ['pests', 'kind', 'weed', { code: 'invalidChoice' }],
  ['pestContents', 'overview', undefined, { code: 'required' }],
  ['pestContents', 'audioSeconds', 241, { code: 'tooLarge', max: 240 }],
  ['galleryImages', 'position', 7, { code: 'tooLarge', max: 6 }],
  ['modeGroups', 'code', '7+11', { code: 'invalidCode' }],
  ['modeGroups', 'colorHex', 'red', { code: 'invalidColor' }],
  ['efficacies', 'rating', 2.5, { code: 'notInteger' }],
  ['tradeProducts', 'phiDays', -1, { code: 'tooSmall', min: 0 }],
  ['tradeProducts', 'reiHours', '12', { code: 'notNumber' }],
])('reports %s.%s (case %#)', (table, field, value, expectedError) => {
  expect(validateRow(table, { ...bundle[table][0], [field]: value })).toEqual({
    [field]: expectedError,
  });
});

test('counts characters as the server does', () => {
  expect(
    validateRow('pests', { ...bundle.pests[0], name: '🍑'.repeat(80) }),
  ).toEqual({});
});
