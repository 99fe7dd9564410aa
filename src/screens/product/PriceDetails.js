import { formatDayMonth } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Price from '../../components/product/Price';
import { hasPromoPrice } from '../../components/product/hasPromoPrice';
import AppText from '../../components/view/AppText';
import usePharmacy from '../../hooks/usePharmacy';

function describeDiscount(t, product) {
  if (hasPromoPrice(product)) {
    return t('product.promoEnd', { date: formatDayMonth(product.promoEndsAt) });
  }

  return product.finalPriceKopecks < product.priceKopecks
    ? t('product.cardPrice')
    : null;
}

/** The price, with the reason for a discount and the pharmacy that it applies to. */
export default function PriceDetails({ product, pharmacyId, style }) {
  const { t } = useTranslation();
  const { pharmacy } = usePharmacy(pharmacyId);

  const isPharmacyPrice = product.availableQty > 0;
  const notes = [
    describeDiscount(t, product) ??
      (!isPharmacyPrice && t('product.catalogPrice')),
    isPharmacyPrice &&
      pharmacy &&
      t('product.priceAt', { address: pharmacy.address }),
  ].filter(Boolean);

  return (
    <View style={style}>
      <Price
        isInline
        variant="display"
        priceKopecks={product.finalPriceKopecks}
        oldPriceKopecks={product.priceKopecks}
      />
      {notes.map(note => (
        <AppText key={note} variant="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
    </View>
  );
}
