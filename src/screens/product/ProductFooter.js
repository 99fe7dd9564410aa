import { formatKopecks } from '@calendula/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QuantityStepper from '../../components/product/QuantityStepper';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import StickyFooter from '../../components/view/StickyFooter';
import useCartQty from '../../hooks/useCartQty';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { sizes, spacing } from '../../styles/layout';

export default function ProductFooter({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [qty, setQty] = useCartQty(product);
  const isNarrow = useIsNarrowWindow();

  return (
    <StickyFooter style={styles.footer}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('product.contraindications')}
      </AppText>
      {qty === 0 ? (
        <Button
          label={t('common.cart.add')}
          value={formatKopecks(product.finalPriceKopecks)}
          onPress={() => setQty(1)}
        />
      ) : (
        <View style={styles.row}>
          <QuantityStepper
            qty={qty}
            productName={product.name}
            onChange={setQty}
          />
          <Button
            label={t(isNarrow ? 'product.inCartStacked' : 'product.inCart', {
              total: formatKopecks(product.finalPriceKopecks * qty),
            })}
            size={isNarrow ? 'small' : 'large'}
            style={styles.cartButton}
            onPress={() =>
              navigation.navigate('Cart', undefined, { pop: true })
            }
          />
        </View>
      )}
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cartButton: {
    flex: 1,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
  },
});
