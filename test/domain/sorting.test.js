import { getNextSort, getTextSortKey, sortBy } from '../../src/domain/sorting';

const sortTexts = texts => sortBy(texts, getTextSortKey);
const getSelf = value => value;

test('reads digits in text as numbers', () => {
  expect(sortTexts(['M4', '11', '3A', '1A'])).toEqual(['1A', '3A', '11', 'M4']);
});

test('orders rates with decimals by value', () => {
  expect(sortTexts(['10 oz', '1.5 oz', '1.25 oz', '1 oz'])).toEqual([
    '1 oz',
    '1.25 oz',
    '1.5 oz',
    '10 oz',
  ]);
});

test('orders a rate with no leading zero by value', () => {
  expect(sortTexts(['1 lb', '.5 lb', '0.25 lb'])).toEqual([
    '0.25 lb',
    '.5 lb',
    '1 lb',
  ]);
});

test('ignores case and accents', () => {
  expect(sortTexts(['Zinc', 'ácaro', 'Boron'])).toEqual([
    'ácaro',
    'Boron',
    'Zinc',
  ]);
});

test.each([
  ['ascending', [0, 2, 4, null]],
  ['descending', [4, 2, 0, null]],
])('puts null last and keeps zero when %s', (direction, expected) => {
  expect(sortBy([null, 4, 0, 2], getSelf, direction)).toEqual(expected);
});

test.each(['ascending', 'descending'])(
  'keeps ties in order when %s',
  direction => {
    expect(sortBy(['b', 'c', 'a'], () => 1, direction)).toEqual([
      'b',
      'c',
      'a',
    ]);
  },
);

test('cycles a column through ascending, descending and the default', () => {
  const first = getNextSort(null, 'eiq');
  const second = getNextSort(first, 'eiq');
  expect([
    first.direction,
    second.direction,
    getNextSort(second, 'eiq'),
  ]).toEqual(['ascending', 'descending', null]);
});

test('starts another column at ascending', () => {
  expect(
    getNextSort({ columnId: 'eiq', direction: 'ascending' }, 'name'),
  ).toEqual({ columnId: 'name', direction: 'ascending' });
});
