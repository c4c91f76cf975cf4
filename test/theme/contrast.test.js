import fc from 'fast-check';
import {
  PALETTES,
  getContrastRatio,
  getGroupTint,
  getReadableTextColor,
} from '../../src/theme';

const SURFACES = ['background', 'surface', 'tint'];
const STATUS_COLORS = ['success', 'warning', 'danger', 'neutral'];

const pairWithSurfaces = names =>
  names.flatMap(name => SURFACES.map(surface => [name, surface]));

const TEXT_PAIRS = [
  ...pairWithSurfaces(['text', 'textSecondary', 'action', ...STATUS_COLORS]),
  ...STATUS_COLORS.flatMap(name => [
    [name, `${name}Tint`],
    ['text', `${name}Tint`],
  ]),
  ['onAction', 'action'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryRaised'],
  ['onPrimaryMuted', 'primary'],
  ['onPrimaryMuted', 'primaryRaised'],
];

const GRAPHIC_PAIRS = [
  ...pairWithSurfaces(['accent']),
  ['outline', 'surface'],
  ['outline', 'background'],
];

const groupColors = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

const assertForGroupColors = getRatio =>
  fc.assert(
    fc.property(groupColors, color => {
      expect(getRatio(color)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );

describe.each([
  ['reader', 'light'],
  ['reader', 'dark'],
  ['editor', 'light'],
  ['editor', 'dark'],
])('the %s palette in %s mode', (name, mode) => {
  const colors = PALETTES[name][mode];
  const findPairsBelow = (pairs, minRatio) =>
    pairs.filter(
      ([first, second]) =>
        getContrastRatio(colors[first], colors[second]) < minRatio,
    );

  test('gives text a contrast of 4.5', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives icons and field outlines a contrast of 3', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });

  test("keeps a name readable on any group's tint", () => {
    assertForGroupColors(color =>
      getContrastRatio(colors.text, getGroupTint(color, colors.surface)),
    );
  });
});

test("keeps a code readable on any group's color", () => {
  assertForGroupColors(color =>
    getContrastRatio(getReadableTextColor(color), color),
  );
});
