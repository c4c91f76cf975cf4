import {
  findRepeatedGroups,
  hasUnknownGroup,
} from '../../../src/domain/spray/rotation';

const parseGroups = text => {
  const [scheme, codes] = text.split(' ');
  return codes.split('+').map(code => ({ scheme, code }));
};

const findRepeatedCodes = (previous, next) =>
  findRepeatedGroups(parseGroups(next), parseGroups(previous)).map(
    group => group.code,
  );

describe('findRepeatedGroups', () => {
  test.each([
    ['FRAC 3', 'FRAC 3', ['3']],
    ['IRAC 4A', 'IRAC 4C', ['4C']],
    ['IRAC 3', 'IRAC 3A', ['3A']],
    ['FRAC 7+11', 'FRAC 3+11', ['11']],
    ['FRAC 7+11', 'FRAC 11+7', ['11', '7']],
    ['FRAC U6', 'FRAC U6', ['U6']],
    ['FRAC 17+M4', 'FRAC 17+M4', ['17']],
  ])('%s then %s repeats %j', (previous, next, expected) => {
    expect(findRepeatedCodes(previous, next)).toEqual(expected);
  });

  test.each([
    ['FRAC 3', 'IRAC 3A'],
    ['FRAC 1', 'FRAC 11'],
    ['IRAC 1A', 'IRAC 10A'],
    ['FRAC U6', 'FRAC U13'],
    ['FRAC P7', 'FRAC 7'],
  ])('%s then %s is a rotation', (previous, next) => {
    expect(findRepeatedCodes(previous, next)).toEqual([]);
  });

  test.each([
    'FRAC M',
    'FRAC M4',
    'FRAC BM2',
    'FRAC NC',
    'IRAC NC',
    'IRAC UN',
    'IRAC UNM',
  ])('%s is exempt', group => {
    expect(findRepeatedCodes(group, group)).toEqual([]);
  });
});

describe('hasUnknownGroup', () => {
  test('is false when every ingredient has a group', () => {
    expect(hasUnknownGroup([{ groupCode: '7' }, { groupCode: '11' }])).toBe(
      false,
    );
  });

  test('is true when one ingredient of a premix has no group', () => {
    expect(hasUnknownGroup([{ groupCode: '7' }, { groupCode: null }])).toBe(
      true,
    );
  });

  test.each(['+', '?', '-', 'N/A', 'Unknown', 'FRAC 11', '7 and 11', '7+?'])(
    'is true for the malformed code "%s"',
    groupCode => {
      expect(hasUnknownGroup([{ groupCode }])).toBe(true);
    },
  );

  test.each(['4a', 'm 03', 'BM02', 'P07', 'U6', 'NC', 'UN', 'UNM', '17+M4'])(
    'is false for the code "%s"',
    groupCode => {
      expect(hasUnknownGroup([{ groupCode }])).toBe(false);
    },
  );

  test('is true for a product with no ingredients', () => {
    expect(hasUnknownGroup([])).toBe(true);
  });
});
