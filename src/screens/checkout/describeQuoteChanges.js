import { hasInsufficientStock } from '@calendula/domain/cartLines.js';
import { formatKopecks } from '@calendula/domain/money.js';
import i18n from '../../i18n';

function describeAmountChange(key, { name, fromKopecks, toKopecks }) {
  return (
    fromKopecks !== toKopecks &&
    i18n.t(key, {
      name,
      from: formatKopecks(fromKopecks),
      to: formatKopecks(toKopecks),
    })
  );
}

/** Returns a sentence for each difference between two quotes of the same cart. */
export function describeQuoteChanges(confirmedQuote, quote) {
  const lineChanges = quote.lines.flatMap((line, index) => [
    hasInsufficientStock(line) &&
      i18n.t('checkout.changes.stock', {
        name: line.name,
        qty: line.qty,
        availableQty: line.availableQty,
      }),
    describeAmountChange('checkout.changes.price', {
      name: line.name,
      fromKopecks: confirmedQuote.lines[index].priceKopecks,
      toKopecks: line.priceKopecks,
    }),
  ]);

  return [
    ...lineChanges,
    quote.bonusSpent !== confirmedQuote.bonusSpent &&
      i18n.t('checkout.changes.bonuses', {
        from: confirmedQuote.bonusSpent,
        to: quote.bonusSpent,
      }),
    describeAmountChange('checkout.changes.total', {
      fromKopecks: confirmedQuote.totalKopecks,
      toKopecks: quote.totalKopecks,
    }),
  ].filter(Boolean);
}
