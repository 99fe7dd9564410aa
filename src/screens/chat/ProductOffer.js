import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useGetProductQuery } from '../../api/productsApi';
import AddToCartButton from '../../components/product/AddToCartButton';
import ListPrice from '../../components/product/ListPrice';
import AppText from '../../components/view/AppText';
import Skeleton from '../../components/view/Skeleton';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';
import { sizes, spacing } from '../../styles/layout';

/** Today's price: a message stores none, since it would go out of date. */
export default function ProductOffer({ productId }) {
  const { t } = useTranslation();
  const pharmacyId = useSelector(selectFavoritePharmacyId);
  const { currentData: product, error } = useGetProductQuery({
    productId,
    pharmacyId,
  });

  if (error?.status === 404) {
    return (
      <AppText color="textSecondary">{t('chat.productUnavailable')}</AppText>
    );
  }
  if (!product) {
    return error ? null : <Skeleton height={sizes.touchTarget} />;
  }

  return (
    <View style={styles.offer}>
      <ListPrice product={product} />
      <AddToCartButton product={product} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  button: { marginLeft: 'auto' },
});
