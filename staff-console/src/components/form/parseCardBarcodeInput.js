/** A card shows its number in groups, so spaces are accepted. Empty text gives null. */
export function parseCardBarcodeInput(text) {
  return text.replace(/\s/g, '') || null;
}
