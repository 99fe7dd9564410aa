import {
  BONUS_ACCRUAL_PERCENT,
  BONUS_LIFETIME_DAYS,
  BONUS_WARNING_DAYS,
  LOYALTY_TIERS,
  MAX_BONUS_SPEND_PERCENT,
} from '@calendula/domain/bonuses.js';
import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';

const [, SILVER_TIER, GOLD_TIER] = LOYALTY_TIERS;

const RULES = [
  {
    name: 'accrual',
    icon: 'plus-circle-outline',
    values: { percent: BONUS_ACCRUAL_PERCENT },
  },
  {
    name: 'payment',
    icon: 'wallet-outline',
    values: { percent: MAX_BONUS_SPEND_PERCENT },
  },
  {
    name: 'tiers',
    icon: 'crown-outline',
    values: {
      silverPercent: SILVER_TIER.discountPercent,
      silverTotal: formatKopecks(SILVER_TIER.minPaidTotalKopecks),
      goldPercent: GOLD_TIER.discountPercent,
      goldTotal: formatKopecks(GOLD_TIER.minPaidTotalKopecks),
    },
  },
  { name: 'coupons', icon: 'ticket-percent-outline' },
  {
    name: 'expiry',
    icon: 'clock-outline',
    values: {
      lifetimeDays: BONUS_LIFETIME_DAYS,
      warningDays: BONUS_WARNING_DAYS,
    },
  },
];

export default function ProgramRules({ style }) {
  const { t } = useTranslation();

  return (
    <ListCard style={style}>
      {RULES.map(({ name, icon, values }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`loyalty.rules.${name}.title`, values)}
          subtitle={t(`loyalty.rules.${name}.text`, values)}
          style={styles.rule}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  rule: { alignItems: 'flex-start' },
});
