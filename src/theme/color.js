const BLACK = '#000000';
const WHITE = '#FFFFFF';

const parseChannels = colorHex =>
  [1, 3, 5].map(start => parseInt(colorHex.slice(start, start + 2), 16));

const getLuminance = colorHex => {
  const [red, green, blue] = parseChannels(colorHex).map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** Returns the WCAG contrast ratio of two #RRGGBB colors. */
export const getContrastRatio = (firstHex, secondHex) => {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

/** Returns white or black, whichever reaches 4.5:1 on `backgroundHex`. */
export const getReadableTextColor = backgroundHex =>
  getContrastRatio(backgroundHex, WHITE) >= 4.5 ? WHITE : BLACK;

/** Returns `colorHex` at `opacity` over `backgroundHex`, as an opaque color. */
const blendColors = (colorHex, backgroundHex, opacity) => {
  const backgroundChannels = parseChannels(backgroundHex);
  const digits = parseChannels(colorHex).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
};

/** Returns the pale form of a group's color that lies behind a table cell. */
export const getGroupTint = (colorHex, surfaceHex) =>
  blendColors(colorHex, surfaceHex, 0.16);
