import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import CouponCard from '../../components/loyalty/CouponCard';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import QueryState from '../../components/view/QueryState';
import SectionHeader from '../../components/view/SectionHeader';
import SkeletonList from '../../components/view/SkeletonList';
import useNow from '../../hooks/useNow';
import {
  cartCouponApplied,
  cartCouponRemoved,
  selectCart,
} from '../../redux/slices/cartSlice';
import { showToast } from '../../utils/showToast';

export default function CouponSection({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { couponCode } = useSelector(selectCart);
  const today = getMoscowDate(useNow());

  function applyCoupon({ code }) {
    dispatch(cartCouponApplied(code));
    showToast(t('loyalty.coupons.applied'), {
      tone: 'success',
      action: {
        label: t('loyalty.coupons.openCart'),
        onPress: () => navigation.navigate('Cart'),
      },
    });
  }

  function renderCoupons(storedCoupons) {
    const coupons = storedCoupons.filter(
      ({ validUntil }) => validUntil >= today,
    );
    if (coupons.length === 0) {
      return (
        <ListCard>
          <ListRow
            icon="ticket-percent-outline"
            title={t('loyalty.coupons.emptyTitle')}
            subtitle={t('loyalty.coupons.emptyMessage')}
            onPress={() => navigation.navigate('Promotions')}
          />
        </ListCard>
      );
    }

    return coupons.map(coupon => (
      <CouponCard
        key={coupon.code}
        coupon={coupon}
        isApplied={coupon.code === couponCode}
        onApply={() => applyCoupon(coupon)}
        onRemove={() => dispatch(cartCouponRemoved())}
      />
    ));
  }

  return (
    <>
      <SectionHeader title={t('loyalty.coupons.title')} />
      <QueryState
        isCompact
        query={query}
        skeleton={<SkeletonList rowCount={1} isPadded={false} />}
      >
        {renderCoupons}
      </QueryState>
    </>
  );
}
