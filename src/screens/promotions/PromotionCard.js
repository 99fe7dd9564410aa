import { StyleSheet, View } from 'react-native';
import PromotionBanner from '../../components/promotion/PromotionBanner';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import { screenPadding, spacing } from '../../styles/layout';
import PromotionBadges from './PromotionBadges';

/** The banner and the title, with `details` under them. Pressable with `onPress`. */
export default function PromotionCard({
  promotion,
  details,
  description,
  ...cardProps
}) {
  return (
    <Card style={styles.card} {...cardProps}>
      <PromotionBanner promotion={promotion} />
      <View style={styles.texts}>
        <AppText variant="heading">{promotion.title}</AppText>
        <View style={styles.details}>
          <AppText color="textSecondary">{details}</AppText>
          <PromotionBadges promotion={promotion} />
        </View>
        {Boolean(description) && <AppText>{description}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  texts: { ...screenPadding, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
