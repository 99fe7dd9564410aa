import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import AppText from '../view/AppText';
import Card from '../view/Card';
import { describePromotion, formatPromotionEnd } from './describePromotion';
import PromotionBanner from './PromotionBanner';

export const CAPTION_HEIGHT = 28;

/** The end date is under the banner: over an uploaded image it could cover a product or a legal notice. */
export default function PromotionSlide({ promotion, width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card
      aria-label={describePromotion(promotion)}
      style={[styles.card, { width }]}
      onPress={() =>
        navigation.navigate('Promotion', { promotionId: promotion.id })
      }
    >
      <PromotionBanner promotion={promotion} />
      <View style={styles.caption}>
        <AppText
          variant="caption"
          weight="bold"
          color="accentText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {promotion.personal
            ? t('promotions.personal')
            : t('promotions.productCount', {
                count: promotion.productIds.length,
              })}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatPromotionEnd(promotion)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingHorizontal: 0, paddingVertical: 0 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: CAPTION_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
});
