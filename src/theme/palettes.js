const LIGHT_BASE = {
  onPrimary: '#FFFFFF',
  onAction: '#FFFFFF',
  surface: '#FFFFFF',
  success: '#166534',
  successTint: '#DCF3E3',
  warning: '#854D0E',
  warningTint: '#FEF3C7',
  danger: '#A4161A',
  dangerTint: '#FDE4E1',
  neutral: '#4B5563',
  neutralTint: '#E9EBEE',
  scrim: 'rgba(10, 14, 8, 0.5)',
};

const DARK_BASE = {
  onPrimary: '#FFFFFF',
  success: '#8EE0A8',
  successTint: '#173523',
  warning: '#F7CE78',
  warningTint: '#3B2D0E',
  danger: '#FFAAA3',
  dangerTint: '#451B19',
  neutral: '#C6CBD3',
  neutralTint: '#30343A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/**
 * `primary` fills the header and `primaryRaised` the controls inside it.
 * `action` fills buttons and colors emphasized text. `accent` is for icons and
 * indicators only, because it does not reach text contrast on `tint`.
 */
export const PALETTES = {
  reader: {
    light: {
      ...LIGHT_BASE,
      primary: '#2F5525',
      primaryRaised: '#4F6F46',
      onPrimaryMuted: '#EDF5DE',
      action: '#2F5525',
      accent: '#4A7C35',
      background: '#F7FAE8',
      tint: '#EDF3DA',
      divider: '#E1EAC8',
      outline: '#849668',
      text: '#1D2611',
      textSecondary: '#55682F',
    },
    dark: {
      ...DARK_BASE,
      primary: '#223D1B',
      primaryRaised: '#3D5737',
      onPrimaryMuted: '#D3E3C0',
      action: '#B4DC94',
      onAction: '#14230D',
      accent: '#94C973',
      background: '#0F150C',
      surface: '#1A2315',
      tint: '#26331E',
      divider: '#303F27',
      outline: '#6F8460',
      text: '#EEF4E2',
      textSecondary: '#B0C39A',
    },
  },
  editor: {
    light: {
      ...LIGHT_BASE,
      primary: '#1A1953',
      primaryRaised: '#434272',
      onPrimaryMuted: '#DDE3FB',
      action: '#1A1953',
      accent: '#4338CA',
      background: '#F5F7FF',
      tint: '#EAEEFF',
      divider: '#DDE3FB',
      outline: '#868BBD',
      text: '#1E1B4B',
      textSecondary: '#4F4F8F',
    },
    dark: {
      ...DARK_BASE,
      primary: '#25245F',
      primaryRaised: '#44437B',
      onPrimaryMuted: '#D2D7F7',
      action: '#BEC4FF',
      onAction: '#15143F',
      accent: '#A2A9FF',
      background: '#0E0E1E',
      surface: '#191931',
      tint: '#25264A',
      divider: '#303158',
      outline: '#7375AB',
      text: '#EDEFFF',
      textSecondary: '#B2B5E0',
    },
  },
};

/** Colors over photos, which are the same in every palette. */
export const PHOTO_COLORS = {
  backdrop: '#000000',
  overlay: 'rgba(0, 0, 0, 0.68)',
  control: '#333333',
  text: '#FFFFFF',
};

export const UNKNOWN_GROUP_COLOR = '#6B7280';

/** Colors that the editor offers for a mode-of-action group. */
export const GROUP_COLOR_CHOICES = [
  '#B91C1C',
  '#C2410C',
  '#B45309',
  '#CA8A04',
  '#4D7C0F',
  '#15803D',
  '#0F766E',
  '#0E7490',
  '#0369A1',
  '#1D4ED8',
  '#4338CA',
  '#7E22CE',
  '#A21CAF',
  '#BE185D',
  '#78350F',
  '#1E3A5F',
];
