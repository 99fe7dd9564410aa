import { colors } from './colors';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { control: 8, card: 12, sheet: 20, hero: 30, round: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  textField: 56,
  header: 60,
  stepperWidth: 132,
  iconSmall: 20,
  icon: 24,
};

export const shadows = { top: { boxShadow: `0 -2px 8px ${colors.shadow}` } };

/** The padding of a screen's scrolling content. */
export const screenPadding = {
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
};
