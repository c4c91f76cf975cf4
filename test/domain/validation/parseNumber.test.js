import { parseNumber } from '../../../src/domain/validation/parseNumber';

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  [' 14 ', 14],
  ['0.5', 0.5],
  ['0,5', 0.5],
  ['.5', 0.5],
  ['12.', 12],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['1500', 1500],
])('%j is %j', (text, value) => {
  expect(parseNumber(text)).toEqual({ value });
});

test.each(['1,000', '12,125', '1.000', '1.500'])('%j is ambiguous', text => {
  expect(parseNumber(text)).toEqual({ error: { code: 'ambiguousNumber' } });
});

test.each(['7-14', '7 days', '1 4', '1e3', '0x10', '1,000.5', '.', '½'])(
  '%j is not a number',
  text => {
    expect(parseNumber(text)).toEqual({ error: { code: 'notNumber' } });
  },
);
