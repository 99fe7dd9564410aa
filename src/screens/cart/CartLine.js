import { formatKopecks } from '@calendula/domain/money.js';
import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Price from '../../components/product/Price';
import ProductImage from '../../components/product/ProductImage';
import QuantityStepper from '../../components/product/QuantityStepper';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import useCartQty from '../../hooks/useCartQty';
import { spacing } from '../../styles/layout';
import LineErrorNotice from './LineErrorNotice';

export default function CartLine({ line, type, pharmacyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [qty, setQty] = useCartQty(line);

  return (
    <View style={styles.line}>
      <AppPressable
        style={styles.product}
        onPress={() => navigation.navigate('Product', { productId: line.id })}
      >
        <ProductImage product={line} size={56} />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={2}>
            {line.name}
          </AppText>
          <AppText color="textSecondary" numberOfLines={2}>
            {formatProductDetails(line)}
          </AppText>
          {Boolean(line.rx) && (
            <AppText variant="caption" weight="bold" color="info">
              {t('cart.line.prescriptionNote')}
            </AppText>
          )}
        </View>
      </AppPressable>
      <View style={styles.amounts}>
        <View accessible style={styles.prices}>
          <Price
            isInline
            priceKopecks={line.priceKopecks * qty}
            oldPriceKopecks={line.regularPriceKopecks * qty}
          />
          {qty > 1 && (
            <AppText variant="caption" color="textSecondary">
              {t('cart.line.unitPrice', {
                price: formatKopecks(line.priceKopecks),
              })}
            </AppText>
          )}
        </View>
        <QuantityStepper qty={qty} productName={line.name} onChange={setQty} />
      </View>
      {line.error && (
        <LineErrorNotice
          line={line}
          type={type}
          pharmacyId={pharmacyId}
          onQtyChange={setQty}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm, paddingVertical: spacing.md },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  prices: { flexGrow: 1, maxWidth: '100%' },
});
