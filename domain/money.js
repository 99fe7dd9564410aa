export const KOPECKS_PER_RUBLE = 100;

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

/** Formats an integer with thousands separators: 1240 gives `1 240`. */
export function formatInteger(value) {
  const sign = value < 0 ? MINUS_SIGN : '';
  const digits = String(Math.abs(value));

  return sign + digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Formats kopecks as rubles: 126000 gives `1 260,00 ₽`. */
export function formatKopecks(amountKopecks) {
  const sign = amountKopecks < 0 ? MINUS_SIGN : '';
  const absoluteKopecks = Math.abs(amountKopecks);
  const rubles = formatInteger(Math.floor(absoluteKopecks / KOPECKS_PER_RUBLE));
  const kopecks = String(absoluteKopecks % KOPECKS_PER_RUBLE).padStart(2, '0');

  return `${sign}${rubles},${kopecks}${NO_BREAK_SPACE}₽`;
}

/** Returns `percent` of `amountKopecks`, rounded down to the kopeck. */
export function calculatePercentage(amountKopecks, percent) {
  return Math.floor((amountKopecks * percent) / 100);
}
