/** Keys of `colors` for each variant of Button and IconButton. */
const buttonVariants = {
  primary: { foreground: 'text', background: 'accent' },
  secondary: { foreground: 'accentText', background: 'accentTint' },
  surface: { foreground: 'text', background: 'surface' },
  danger: { foreground: 'error', background: 'errorTint' },
  text: { foreground: 'accentText', background: 'transparent' },
  plain: { foreground: 'text', background: 'transparent' },
  muted: { foreground: 'textSecondary', background: 'transparent' },
};

export function getButtonColors(variant, isDisabled) {
  const enabledColors = buttonVariants[variant];
  if (!isDisabled) {
    return enabledColors;
  }

  const isFilled = enabledColors.background !== 'transparent';

  return {
    foreground: 'textSecondary',
    background: isFilled ? 'disabled' : 'transparent',
  };
}
