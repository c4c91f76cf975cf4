import { getTableLayout } from '../../src/components/table/layout';
import { sumValues } from '../../src/utils/collections';

const COLUMNS = [142, 130, 102, 80, 122, 116].map(width => ({ width }));

test.each([
  [320, 1],
  [360, 1],
  [390, 1],
  [392.7, 1.3],
  [390, 2],
  [844, 2],
])('shows only whole columns at width %d and font scale %d', (width, scale) => {
  const { widths, snapOffsets } = getTableLayout(COLUMNS, width, scale);
  const columnEdges = widths.map((_, index) =>
    Math.round(sumValues(widths.slice(0, index + 1))),
  );
  const visibleEdges = snapOffsets.flatMap(offset =>
    [offset + widths[0], offset + width].map(Math.round),
  );

  expect(columnEdges).toEqual(expect.arrayContaining(visibleEdges));
});

test('ends scrolling at the last snap offset', () => {
  const { totalWidth, snapOffsets } = getTableLayout(COLUMNS, 390, 1);
  expect(snapOffsets.at(-1)).toBe(totalWidth - 390);
});

test('fills a wide window without scrolling', () => {
  expect(getTableLayout(COLUMNS, 1000, 1)).toMatchObject({
    totalWidth: 1000,
    snapOffsets: [0],
  });
});

test('keeps the frozen column under half of the window at large text', () => {
  expect(getTableLayout(COLUMNS, 320, 2).widths[0]).toBeLessThan(160);
});
