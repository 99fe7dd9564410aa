import { formatDayMonth } from '@calendula/domain/client/formatDate.js';
import i18n from '../../i18n';

/** `по 31 января` */
export function formatPromotionEnd({ endsAt }) {
  return i18n.t('promotions.endDate', { date: formatDayMonth(endsAt) });
}

/** The accessible name of a banner, whose text is part of its image. */
export function describePromotion(promotion) {
  return [
    promotion.personal && i18n.t('promotions.personal'),
    promotion.title,
    formatPromotionEnd(promotion),
  ]
    .filter(Boolean)
    .join(', ');
}
