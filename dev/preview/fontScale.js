import { Dimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../src/theme';

const TEXT_SELECTOR = `[dir='auto']:not([style*='Ionicons'], input, textarea)`;

/** Stands in for the phone's text size setting, which a browser lacks. */
export const simulateFontScale = fontScale => {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  const barFontScale = Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const style = document.createElement('style');
  style.textContent = `
    ${TEXT_SELECTOR} { zoom: ${fontScale} }
    [data-testid='bar'] ${TEXT_SELECTOR} { zoom: ${barFontScale} }
    input, textarea { font-size: ${16 * fontScale}px !important }`;
  document.head.append(style);
};
