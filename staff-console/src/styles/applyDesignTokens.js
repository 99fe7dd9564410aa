import { colors } from '../../../src/styles/colors';
import { radii, sizes, spacing } from '../../../src/styles/layout';
import { typography } from '../../../src/styles/typography';

const PIXELS_PER_REM = 16;

function formatRem(sizePx) {
  return `${sizePx / PIXELS_PER_REM}rem`;
}

/** Publishes the app's tokens as CSS variables: `colors.accentText` becomes `--color-accent-text`. */
export function applyDesignTokens(element) {
  function setVariables(prefix, tokens, formatValue) {
    for (const [name, value] of Object.entries(tokens)) {
      const suffix = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      element.style.setProperty(`--${prefix}-${suffix}`, formatValue(value));
    }
  }

  setVariables('color', colors, String);
  setVariables('space', spacing, formatRem);
  setVariables('radius', radii, formatRem);
  setVariables('size', sizes, formatRem);
  setVariables('font', typography, ({ fontSize }) => formatRem(fontSize));
}
