import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import useMediaUrl from '../../hooks/useMediaUrl';
import { radii, spacing } from '../../styles/layout';
import Badge from '../view/Badge';
import DefaultBanner from './DefaultBanner';
import { formatPromotionEnd } from './describePromotion';

export const BANNER_ASPECT_RATIO = 334 / 132;

/** `hasEndDate` draws the date on an opaque label, which is readable on any image. */
export default function PromotionBanner({
  promotion,
  hasEndDate = false,
  style,
}) {
  const { t } = useTranslation();
  const imageUrl = useMediaUrl(promotion.image);
  const endDate = formatPromotionEnd(promotion);

  return (
    <View aria-hidden style={[styles.banner, style]}>
      <DefaultBanner promotion={promotion} />
      {imageUrl && (
        <Image source={{ uri: imageUrl }} style={StyleSheet.absoluteFill} />
      )}
      {hasEndDate && (
        <Badge
          tone="dark"
          label={
            promotion.personal
              ? `${t('promotions.personal')} · ${endDate}`
              : endDate
          }
          style={styles.endDate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    aspectRatio: BANNER_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  endDate: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
