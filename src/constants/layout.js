export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const radii = {
  thumbnail: 10,
  field: 12,
  card: 14,
  button: 14,
  sheet: 20,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 50,
  appBar: 52,
  chip: 36,
  icon: 20,
  iconStroke: 1.7,
  cardPadding: 14,
};
