export const colors = {
  bar: '#143F45',
  barDark: '#0F3236',
  barRaised: '#235A63',
  textOnBar: '#FFFFFF',
  textOnBarSecondary: '#C9D8DA',

  action: '#0F5F65',
  actionTint: '#E6F0F1',

  goldOnBar: '#D9BC7E',
  goldOnRaised: '#EDD08F',
  goldBadge: '#D4AF37',
  goldText: '#7F6122',

  white: '#FFFFFF',
  canvas: '#F8F9FB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#D9DEE3',
  imageBackdrop: '#F7F3EC',
  skeleton: '#E9ECEF',
  scrim: 'rgba(15, 50, 54, 0.55)',
  offlineBanner: '#3F434B',
  highlight: '#F6E9C3',
  transparent: 'transparent',

  text: '#1A1A1A',
  textSecondary: '#5B6470',
  danger: '#B4233C',

  errorFill: '#FEE2E2',
  errorText: '#991B1B',
  warningFill: '#FEF3C7',
  warningText: '#92400E',
  successFill: '#D1FAE5',
  successText: '#065F46',
};

/** The `fill` and `text` colours of each kind of message or badge. */
export const toneColors = {
  info: { fill: colors.actionTint, text: colors.action },
  success: { fill: colors.successFill, text: colors.successText },
  warning: { fill: colors.warningFill, text: colors.warningText },
  error: { fill: colors.errorFill, text: colors.errorText },
  neutral: { fill: colors.skeleton, text: colors.textSecondary },
};
