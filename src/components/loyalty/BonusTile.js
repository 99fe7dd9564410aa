import { BONUS_ACCRUAL_PERCENT } from '@calendula/domain/bonuses.js';
import { formatDayMonth } from '@calendula/domain/client/formatDate.js';
import { formatInteger } from '@calendula/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/colors';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import Petals from '../artwork/Petals';
import AppText from '../view/AppText';
import Card from '../view/Card';
import Skeleton from '../view/Skeleton';
import useLoyaltyCard from './useLoyaltyCard';

function describeNearestExpiry(t, { expiringBonuses: [expiry] }) {
  if (!expiry) {
    return t('loyalty.exchangeRate');
  }

  return t('loyalty.tile.expiry', {
    count: expiry.amount,
    amount: formatInteger(expiry.amount),
    date: formatDayMonth(expiry.expiresAt),
  });
}

/** The balance with its nearest expiry or, without a card, what the card gives. Opens the card. */
export default function BonusTile({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: card, isFetching } = useLoyaltyCard();
  const isLoading = !card && isFetching;

  return (
    <Card
      style={[styles.tile, style]}
      onPress={() => navigation.navigate('LoyaltyTab')}
    >
      <Petals size={96} style={styles.petals} />
      <AppText variant="caption" weight="bold">
        {t(card || isLoading ? 'loyalty.tile.title' : 'loyalty.cardTitle')}
      </AppText>
      {isLoading ? (
        <Skeleton width={96} height={50} />
      ) : (
        <>
          <AppText
            variant="display"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {card ? formatInteger(card.balance) : `${BONUS_ACCRUAL_PERCENT}%`}
          </AppText>
          <AppText variant="caption">
            {card ? describeNearestExpiry(t, card) : t('loyalty.tile.benefit')}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'space-between',
    minHeight: 92,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
  petals: { top: -28, right: -28 },
});
