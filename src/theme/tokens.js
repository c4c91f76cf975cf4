export const GUTTER = 20;
export const GAP = 12;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_FONT_SCALE = 2;
export const MAX_BAR_FONT_SCALE = 1.4;

export const RADII = {
  control: 12,
  field: 14,
  image: 16,
  card: 20,
  sheet: 24,
  header: 28,
  pill: 999,
};

export const SHADOWS = {
  card: '0 2px 8px rgba(20, 30, 10, 0.05)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.18)',
  bottomBar: '0 -4px 16px rgba(0, 0, 0, 0.1)',
  frozenColumn: '3px 0 5px rgba(0, 0, 0, 0.07)',
};

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  item: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  value: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
};
