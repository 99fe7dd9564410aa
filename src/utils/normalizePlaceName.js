/** Removes the differences of case, `ё` and punctuation from an address or a station name. */
export function normalizePlaceName(text) {
  return text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[^a-zа-я0-9]+/g, ' ')
    .trim();
}
