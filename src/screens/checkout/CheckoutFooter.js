import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FooterReason from '../../components/order/FooterReason';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import Icon from '../../components/view/Icon';
import StickyFooter from '../../components/view/StickyFooter';
import { sizes, spacing } from '../../styles/layout';

export default function CheckoutFooter({
  quote,
  type,
  reason,
  ...buttonProps
}) {
  const { t } = useTranslation();

  return (
    <StickyFooter>
      {reason ? (
        <FooterReason reason={reason} />
      ) : (
        <View style={styles.payment}>
          <Icon
            name="wallet-outline"
            size={sizes.iconSmall}
            color="textSecondary"
          />
          <AppText color="textSecondary" style={styles.paymentText}>
            {t(`checkout.payment.${type}`)}
          </AppText>
        </View>
      )}
      <Button
        value={quote && formatKopecks(quote.totalKopecks)}
        {...buttonProps}
      />
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  payment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  paymentText: { flexShrink: 1 },
});
