import { KOPECKS_PER_RUBLE } from './money.js';

/** Reads typed rubles as kopecks: `1 234,5` gives 123450. Returns null if `text` is not an amount. */
export function parseRubleInput(text) {
  const match = /^(\d{1,12})(?:[.,](\d{0,2}))?$/.exec(text.replace(/\s/g, ''));
  if (!match) {
    return null;
  }

  const [, rubles, kopecks = ''] = match;
  return Number(rubles) * KOPECKS_PER_RUBLE + Number(kopecks.padEnd(2, '0'));
}

/** Formats kopecks for a text field: 123450 gives `1234,50`, and 30000 gives `300`. */
export function formatRubleInput(amountKopecks) {
  return (amountKopecks / KOPECKS_PER_RUBLE)
    .toFixed(2)
    .replace('.00', '')
    .replace('.', ',');
}
