export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  screen: 20,
} as const;

export const radius = {
  input: 10,
  button: 12,
  card: 16,
  sheet: 24,
  header: 30,
  full: 999,
} as const;

export const size = {
  touchTarget: 44,
  input: 50,
  button: 52,
  row: 56,
} as const;
