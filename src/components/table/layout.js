import { sumValues } from '../../utils/collections';

const MAX_WIDTH_SCALE = 1.8;
const MAX_FROZEN_FRACTION = 0.48;

/** Splits `widths` into runs of neighbors that each fit in `pageWidth`. */
const splitIntoPages = (widths, pageWidth) => {
  const pages = [[]];
  for (const width of widths) {
    if (sumValues(pages.at(-1)) + width > pageWidth) {
      pages.push([]);
    }
    pages.at(-1).push(width);
  }
  return pages;
};

const stretchWidths = (widths, totalWidth) => {
  const stretch = totalWidth / sumValues(widths);
  const leadingWidths = widths
    .slice(0, -1)
    .map(width => Math.floor(width * stretch));
  return [...leadingWidths, totalWidth - sumValues(leadingWidths)];
};

/** Returns the last page's widths. It also shows the earlier columns that fit. */
const fillLastPage = (pageWidths, earlierWidths, pageWidth) => {
  let availableWidth = pageWidth;
  for (const width of [...earlierWidths].reverse()) {
    if (availableWidth - width < sumValues(pageWidths)) {
      break;
    }
    availableWidth -= width;
  }
  return stretchWidths(pageWidths, availableWidth);
};

/**
 * Returns `{ widths, totalWidth, snapOffsets }`. Columns grow with the text size
 * and stretch so that each snap offset shows only whole columns: a "14" cut by
 * the window's edge would read as "1", and under the frozen column as "4".
 */
export const getTableLayout = (columns, viewportWidth, fontScale) => {
  const scale = Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
  const [firstWidth, ...otherWidths] = columns.map(({ width }) =>
    Math.floor(width * scale),
  );
  const frozenWidth = Math.min(
    firstWidth,
    Math.floor(viewportWidth * MAX_FROZEN_FRACTION),
  );
  const pageWidth = viewportWidth - frozenWidth;
  const pages = splitIntoPages(
    otherWidths.map(width => Math.min(width, pageWidth)),
    pageWidth,
  );
  if (pages.length === 1) {
    const widths = stretchWidths([frozenWidth, ...pages[0]], viewportWidth);
    return { widths, totalWidth: viewportWidth, snapOffsets: [0] };
  }
  const fullPages = pages.slice(0, -1);
  const earlierWidths = fullPages.flatMap(page =>
    stretchWidths(page, pageWidth),
  );
  const widths = [
    frozenWidth,
    ...earlierWidths,
    ...fillLastPage(pages.at(-1), earlierWidths, pageWidth),
  ];
  const totalWidth = sumValues(widths);
  const snapOffsets = [
    ...fullPages.map((_, index) => index * pageWidth),
    totalWidth - viewportWidth,
  ];
  return { widths, totalWidth, snapOffsets };
};
