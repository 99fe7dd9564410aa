import { formatInteger } from '@calendula/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import Barcode from './Barcode';
import CardFace from './CardFace';

const MAX_BARCODE_WIDTH = 294;
const BARCODE_SIDE_INSET = spacing.lg + spacing.md;

export default function LoyaltyCard({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const tierLabel = t(
    card.discountPercent > 0
      ? 'loyalty.tier.withDiscount'
      : 'loyalty.tier.withoutDiscount',
    {
      tier: t(`loyalty.tier.names.${card.tier}`),
      percent: card.discountPercent,
    },
  );

  return (
    <CardFace badgeLabel={tierLabel}>
      <View style={styles.balanceRow}>
        <AppText variant="display">
          {formatInteger(card.balance)}{' '}
          <AppText variant="subtitle">
            {t('loyalty.bonusUnit', { count: card.balance })}
          </AppText>
        </AppText>
        <AppText weight="bold">{t('loyalty.exchangeRate')}</AppText>
      </View>

      <AppPressable
        aria-label={t('loyalty.barcode.open')}
        style={styles.barcodePanel}
        onPress={() => navigation.navigate('CardBarcode')}
      >
        <Barcode
          barcode={card.barcode}
          maxWidth={Math.min(width - 2 * BARCODE_SIDE_INSET, MAX_BARCODE_WIDTH)}
          height={52}
          textVariant="body"
        />
        <Icon
          name="fullscreen"
          size={sizes.iconSmall}
          color="textSecondary"
          style={styles.expandIcon}
        />
      </AppPressable>
    </CardFace>
  );
}

const styles = StyleSheet.create({
  balanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  barcodePanel: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  expandIcon: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
