export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
};

export const radii = {
  control: 12,
  card: 16,
  tabBar: 20,
  sheet: 24,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 50,
  field: 52,
  avatar: 44,
  floatingButton: 56,
  tabBar: 62,
  formWidth: 480,
  contentWidth: 720,
};

export const shadows = {
  card: '0 1px 3px rgba(13, 23, 27, 0.05)',
  floating: '0 6px 16px rgba(13, 23, 27, 0.16)',
};
