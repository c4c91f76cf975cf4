export const FOLIAGE_COLORS = { leaf: '#4F9A3C', stem: '#7A5230' };

/** The colors of each drawing that stands in for a crop's image. */
export const FRUIT_COLORS = {
  apple: { ground: '#E6F3D8', light: '#F0564A', dark: '#B5212B' },
  blossom: {
    ground: '#E6F3D8',
    light: '#FFE8EE',
    dark: '#EE8FAE',
    detail: '#F2B632',
  },
  blueberry: {
    ground: '#E0E6FB',
    light: '#7C8FE0',
    dark: '#3B479C',
    detail: '#252B63',
  },
  bramble: { ground: '#F3E3F0', light: '#8A4A8F', dark: '#35173F' },
  cherry: { ground: '#FFE4E4', light: '#E8434F', dark: '#8E1128' },
  cranberry: {
    ground: '#FDE3E1',
    light: '#E0393E',
    dark: '#7D0D1E',
    detail: '#4A0712',
  },
  grape: { ground: '#ECE2F8', light: '#A56BCF', dark: '#562A84' },
  peach: {
    ground: '#FFE7D9',
    light: '#FFC26B',
    dark: '#EE6445',
    detail: '#D4502F',
  },
  pear: { ground: '#FBF2CF', light: '#DDE25C', dark: '#96B230' },
  strawberry: {
    ground: '#FFE0E4',
    light: '#F95555',
    dark: '#C21B2E',
    detail: '#FFE9A6',
  },
};
