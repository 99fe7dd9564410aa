import {
  getLoyaltyTier,
  getNextLoyaltyTier,
} from '@calendula/domain/bonuses.js';
import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import ProgressBar from '../../components/view/ProgressBar';
import { spacing } from '../../styles/layout';
import TierLabel from './TierLabel';

export default function TierProgress({ paidTotalKopecks }) {
  const { t } = useTranslation();
  const tier = getLoyaltyTier(paidTotalKopecks);
  const nextTier = getNextLoyaltyTier(paidTotalKopecks);
  const paidTotal = t('loyalty.tier.paidTotal', {
    amount: formatKopecks(paidTotalKopecks),
  });

  if (!nextTier) {
    return (
      <ListCard>
        <ListRow
          icon="crown-outline"
          title={t('loyalty.tier.highest')}
          subtitle={paidTotal}
        />
      </ListCard>
    );
  }

  const title = t(`loyalty.tier.next.${nextTier.tier}`);
  const missingKopecks = nextTier.minPaidTotalKopecks - paidTotalKopecks;
  const tierRangeKopecks =
    nextTier.minPaidTotalKopecks - tier.minPaidTotalKopecks;

  return (
    <Card>
      <View style={[styles.row, styles.wrapped]}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="subtitle" weight="black">
          {formatKopecks(missingKopecks)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {paidTotal}
      </AppText>
      <ProgressBar
        progress={1 - missingKopecks / tierRangeKopecks}
        label={title}
        style={styles.progress}
      />
      <View style={styles.row}>
        <TierLabel tier={tier} />
        <TierLabel tier={nextTier} align="right" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap', marginBottom: spacing.xxs },
  progress: { marginVertical: spacing.sm },
});
