/** The palette colors and the icon that go with each `tone` prop. */
export const TONES = {
  info: { color: 'action', tint: 'tint', icon: 'information-circle' },
  neutral: { color: 'neutral', tint: 'neutralTint', icon: 'help-circle' },
  success: { color: 'success', tint: 'successTint', icon: 'checkmark-circle' },
  warning: { color: 'warning', tint: 'warningTint', icon: 'warning' },
  danger: { color: 'danger', tint: 'dangerTint', icon: 'alert-circle' },
};
