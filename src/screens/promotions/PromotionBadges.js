import {
  countDaysBetween,
  getMoscowDate,
} from '@calendula/domain/moscowTime.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/view/Badge';
import useNow from '../../hooks/useNow';
import { spacing } from '../../styles/layout';

const ENDING_SOON_DAYS = 7;

export default function PromotionBadges({ promotion }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(getMoscowDate(useNow()), promotion.endsAt);
  const isEndingSoon = dayCount <= ENDING_SOON_DAYS;

  if (!promotion.personal && !isEndingSoon) {
    return null;
  }

  return (
    <View style={styles.badges}>
      {promotion.personal && (
        <Badge tone="accent" label={t('promotions.personal')} />
      )}
      {isEndingSoon && (
        <Badge
          tone="pending"
          label={
            dayCount > 0
              ? t('promotions.daysLeft', { count: dayCount })
              : t('promotions.lastDay')
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
