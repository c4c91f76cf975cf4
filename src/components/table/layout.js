const MAX_WIDTH_SCALE = 1.8;
const MAX_FROZEN_FRACTION = 0.48;

/**
 * Returns the width of each column. Columns grow with the text size and stretch
 * to fill `viewportWidth`, and the frozen one leaves room for the others.
 */
export const getColumnWidths = (columns, viewportWidth, fontScale) => {
  const scale = Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
  const widths = columns.map(column => column.width * scale);
  widths[0] = Math.min(widths[0], viewportWidth * MAX_FROZEN_FRACTION);
  const totalWidth = widths.reduce((sum, width) => sum + width);
  const stretch = Math.max(1, viewportWidth / totalWidth);
  return widths.map(width => Math.floor(width * stretch));
};
