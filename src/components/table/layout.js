const MAX_WIDTH_SCALE = 1.8;
const MAX_FROZEN_FRACTION = 0.48;

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const getPreferredWidths = (columns, viewportWidth, fontScale) => {
  const scale = Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
  const frozenWidth = Math.min(
    columns[0].width * scale,
    viewportWidth * MAX_FROZEN_FRACTION,
  );
  const widths = [
    frozenWidth,
    ...columns
      .slice(1)
      .map(({ width }) => Math.min(width * scale, viewportWidth - frozenWidth)),
  ];
  const stretch = Math.max(1, viewportWidth / sumValues(widths));
  return widths.map(width => Math.floor(width * stretch));
};

/**
 * Returns `{ widths, totalWidth, snapOffsets }`. Columns grow with the text size
 * and stretch to fill `viewportWidth`. Scrolling rests only at a column's left
 * edge, because a "14" half under the frozen column would read as "4".
 */
export const getTableLayout = (columns, viewportWidth, fontScale) => {
  const widths = getPreferredWidths(columns, viewportWidth, fontScale);
  const overflow = sumValues(widths) - viewportWidth;
  const snapOffsets = [0];
  while (snapOffsets.at(-1) < overflow) {
    snapOffsets.push(snapOffsets.at(-1) + widths[snapOffsets.length]);
  }
  widths[widths.length - 1] += snapOffsets.at(-1) - overflow;
  return { widths, totalWidth: sumValues(widths), snapOffsets };
};
