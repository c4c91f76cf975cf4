import { Dimensions } from 'react-native';

/**
 * Stands in for the phone's text size setting, which a browser lacks. It does
 * not apply `maxFontSizeMultiplier`, so headers are larger than on a phone.
 */
export const simulateFontScale = fontScale => {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  const style = document.createElement('style');
  style.textContent = `
    [dir='auto']:not([style*='Ionicons'], input, textarea) { zoom: ${fontScale} }
    input, textarea { font-size: ${16 * fontScale}px !important }`;
  document.head.append(style);
};
