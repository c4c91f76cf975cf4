import '../../src/i18n';
import {
  formatGroups,
  formatIntervalAmount,
  roundEiq,
} from '../../src/i18n/format';

test.each([
  [0, '0\u00a0days'],
  [1, '1\u00a0day'],
  [1.1, '1.1\u00a0days'],
  [1 / 3, '0.34\u00a0days'],
  [0.001, '0.01\u00a0days'],
])('an interval of %d days reads "%s"', (amount, expected) => {
  expect(formatIntervalAmount({ amount, unit: 'days' })).toBe(expected);
});

test.each([
  [47.3, 47.3],
  [112.26, 112.3],
  [0.04, 0.04],
  [0.1 + 0.2, 0.3],
])('a Field EIQ of %d is shown as %d', (fieldEIQ, expected) => {
  expect(roundEiq(fieldEIQ)).toBe(expected);
});

test('a premix names its unknown group beside the known one', () => {
  expect(formatGroups([{ scheme: 'FRAC', code: '3' }], true)).toBe(
    'FRAC 3, Unknown group',
  );
});
