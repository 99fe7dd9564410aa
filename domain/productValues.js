const MISSING_VALUE_PATTERN = /^\s*(|~|[-–—]|не\s+указано)\s*$/i;

const UNITS = new Map([
  ['мкг', { baseUnit: 'мг', factor: 0.001 }],
  ['мг', { baseUnit: 'мг', factor: 1 }],
  ['г', { baseUnit: 'мг', factor: 1000 }],
  ['гр', { baseUnit: 'мг', factor: 1000 }],
  ['мл', { baseUnit: 'мл', factor: 1 }],
  ['л', { baseUnit: 'мл', factor: 1000 }],
  ['ме', { baseUnit: 'ме', factor: 1 }],
  ['ед', { baseUnit: 'ед', factor: 1 }],
  ['шт', { baseUnit: 'шт', factor: 1 }],
  ['штук', { baseUnit: 'шт', factor: 1 }],
  ['%', { baseUnit: '%', factor: 1 }],
  ['mcg', { baseUnit: 'мг', factor: 0.001 }],
  ['mg', { baseUnit: 'мг', factor: 1 }],
  ['g', { baseUnit: 'мг', factor: 1000 }],
  ['ml', { baseUnit: 'мл', factor: 1 }],
]);

/** Exports write `~`, `-` or `НЕ УКАЗАНО` in place of an empty cell. */
export function isMissingValue(value) {
  return MISSING_VALUE_PATTERN.test(value ?? '');
}

/** Converts an amount to its base unit (0.5 `г` to 500 `мг`). Returns null for an unknown unit. */
export function normalizeQuantity(amount, unit) {
  if (!UNITS.has(unit)) {
    return null;
  }
  const { baseUnit, factor } = UNITS.get(unit);

  // Rounding removes the binary error in a product such as 1.005 × 1000.
  return { amount: Number((amount * factor).toPrecision(12)), unit: baseUnit };
}
