import { getTableLayout } from '../../src/components/table/layout';

const COLUMNS = [142, 130, 102, 80, 122, 116].map(width => ({ width }));

test.each([
  [320, 1],
  [390, 1],
  [390, 2],
  [844, 2],
])(
  'ends scrolling at a column edge at width %i and font scale %i',
  (width, fontScale) => {
    const { totalWidth, snapOffsets } = getTableLayout(
      COLUMNS,
      width,
      fontScale,
    );
    expect(snapOffsets.at(-1)).toBe(totalWidth - width);
  },
);

test('fills a wide window without scrolling', () => {
  expect(getTableLayout(COLUMNS, 1000, 1)).toMatchObject({
    totalWidth: 1000,
    snapOffsets: [0],
  });
});

test('keeps the frozen column under half of the window at large text', () => {
  expect(getTableLayout(COLUMNS, 320, 2).widths[0]).toBeLessThan(160);
});
