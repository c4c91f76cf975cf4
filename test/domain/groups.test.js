import { createCatalog } from '../../src/domain/catalog';
import { normalizeGroupCode } from '../../src/domain/groups';
import { createBundle } from '../fixtures/bundle';

test.each([
  ['M03', 'M3'],
  ['m 3', 'M3'],
  ['7, 11', '7+11'],
  ['7/11', '7+11'],
  ['7; 11', '7+11'],
  ['7 & 11', '7+11'],
  ['3 9', '3+9'],
  ['3 a', '3A'],
  ['10', '10'],
  [' ', null],
])('normalizes the group code "%s" to %s', (text, expected) => {
  expect(normalizeGroupCode(text)).toBe(expected);
});

const getGroups = (modeGroups, ingredient, kind) =>
  createCatalog(createBundle({ modeGroups })).getIngredientGroups(
    ingredient,
    kind,
  );

test('tells equal codes of two schemes apart', () => {
  const modeGroups = [
    { scheme: 'FRAC', code: '25', label: 'Antibiotic' },
    { scheme: 'IRAC', code: '25', label: 'Miticide' },
  ];
  expect(
    getGroups(modeGroups, { groupScheme: 'IRAC', groupCode: '25' }, 'disease'),
  ).toMatchObject([{ label: 'Miticide' }]);
});

test('colors a group without a scheme by its code, in the scheme of the kind', () => {
  const modeGroups = [{ code: '3A', colorHex: '#112233' }];
  expect(getGroups(modeGroups, { groupCode: '3A' }, 'insect')).toMatchObject([
    { scheme: 'IRAC', colorHex: '#112233' },
  ]);
});

test('keeps a code that has no group row, without a color', () => {
  expect(getGroups([], { groupCode: '7+11' }, 'disease')).toMatchObject([
    { code: '7', colorHex: null },
    { code: '11', colorHex: null },
  ]);
});
