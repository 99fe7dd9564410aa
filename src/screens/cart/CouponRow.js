import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import IconButton from '../../components/view/IconButton';
import ListRow from '../../components/view/ListRow';
import useSheet from '../../hooks/useSheet';
import { cartCouponRemoved, selectCart } from '../../redux/slices/cartSlice';
import { findQuoteCouponError } from '../../redux/thunks/cartThunks';
import { spacing } from '../../styles/layout';
import CouponSheet from './CouponSheet';

export default function CouponRow({ quote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { couponCode } = useSelector(selectCart);
  const { sheetProps, openSheet } = useSheet();
  const error = findQuoteCouponError(quote);
  const icon = <Icon name="ticket-percent-outline" color="accentText" />;

  return (
    <>
      {couponCode ? (
        <ListRow
          leading={icon}
          title={t(
            quote?.coupon ? 'cart.coupon.applied' : 'orders.breakdown.coupon',
            { code: couponCode },
          )}
          subtitle={
            error ? (
              <AppText color="error">{error.message}</AppText>
            ) : (
              quote?.coupon?.title
            )
          }
          trailing={
            <IconButton
              icon="close"
              variant="muted"
              label={t('cart.coupon.remove')}
              style={styles.removeButton}
              onPress={() => dispatch(cartCouponRemoved())}
            />
          }
        />
      ) : (
        <ListRow
          leading={icon}
          title={t('cart.coupon.add')}
          onPress={openSheet}
        />
      )}
      <CouponSheet {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
