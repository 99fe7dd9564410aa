import { formatDayMonth } from '@calendula/domain/client/formatDate.js';
import { formatInteger, formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import AppText from '../view/AppText';
import Badge from '../view/Badge';
import Button from '../view/Button';
import Icon from '../view/Icon';

function formatDiscount({ discountType, value }) {
  return discountType === 'percent'
    ? `${formatInteger(-value)}%`
    : formatKopecks(-value);
}

/** `isOnSurface` grays the card, for a white parent such as a sheet. */
export default function CouponCard({
  coupon,
  isApplied,
  isOnSurface = false,
  onApply,
  onRemove,
}) {
  const { t } = useTranslation();
  const actionLabel = t(
    isApplied ? 'loyalty.coupons.remove' : 'loyalty.coupons.apply',
  );
  const terms = t(
    coupon.minTotalKopecks > 0
      ? 'loyalty.coupons.termsWithMinimum'
      : 'loyalty.coupons.terms',
    {
      amount: formatKopecks(coupon.minTotalKopecks),
      date: formatDayMonth(coupon.validUntil),
    },
  );
  const [cardColor, parentColor] = isOnSurface
    ? [colors.background, colors.surface]
    : [colors.surface, colors.background];
  const notchStyle = [styles.notch, { backgroundColor: parentColor }];

  return (
    <View style={[styles.coupon, { backgroundColor: cardColor }]}>
      <View style={styles.iconColumn}>
        <Icon
          name={coupon.personal ? 'gift-outline' : 'ticket-percent-outline'}
          color="accentText"
        />
        <View style={[notchStyle, styles.topNotch]} />
        <View style={[notchStyle, styles.bottomNotch]} />
      </View>
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          <AppText variant="subtitle" weight="black">
            {formatDiscount(coupon)}{' '}
            <AppText weight="bold">
              {t(
                coupon.personal
                  ? 'loyalty.coupons.personal'
                  : 'loyalty.coupons.general',
              )}
            </AppText>
          </AppText>
          <AppText variant="caption">{coupon.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {terms}
          </AppText>
          {isApplied && (
            <Badge tone="success" label={t('loyalty.coupons.inCart')} />
          )}
        </View>
        <Button
          variant={isOnSurface ? 'surface' : 'secondary'}
          size="small"
          label={actionLabel}
          aria-label={`${actionLabel}: ${coupon.title}`}
          style={styles.action}
          onPress={isApplied ? onRemove : onApply}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  coupon: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  iconColumn: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    backgroundColor: colors.accentTintStrong,
  },
  notch: {
    position: 'absolute',
    right: -6,
    width: 12,
    height: 12,
    borderRadius: radii.round,
  },
  topNotch: { top: -6 },
  bottomNotch: { bottom: -6 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  // The texts take the free space of a shared row; on a row of its own the button fills it.
  texts: { flexGrow: 100, flexShrink: 1, flexBasis: 140, gap: spacing.xxs },
  action: { flexGrow: 1, minWidth: 96 },
});
