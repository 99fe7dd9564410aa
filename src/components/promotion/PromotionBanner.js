import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import useMediaUrl from '../../hooks/useMediaUrl';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import Badge from '../view/Badge';
import DefaultBanner from './DefaultBanner';
import { formatPromotionEnd } from './describePromotion';

export const BANNER_ASPECT_RATIO = 334 / 132;

/** `hasLabels` draws the end date and the personal mark on opaque badges, readable on any image. */
export default function PromotionBanner({
  promotion,
  hasLabels = false,
  style,
}) {
  const { t } = useTranslation();
  const imageUrl = useMediaUrl(promotion.image);

  // FlashList reuses this component for other promotions, so the load is stored by URL.
  const [loadedUrl, setLoadedUrl] = useState(null);
  const isImageLoaded = imageUrl !== null && imageUrl === loadedUrl;

  return (
    <View aria-hidden style={[styles.banner, style]}>
      {!isImageLoaded && <DefaultBanner promotion={promotion} />}
      {imageUrl && (
        <Image
          source={{ uri: imageUrl }}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
        />
      )}
      {hasLabels && (
        <View style={styles.labels}>
          <Badge tone="dark" label={formatPromotionEnd(promotion)} />
          {promotion.personal && (
            <Badge tone="accent" label={t('promotions.personal')} />
          )}
        </View>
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
    backgroundColor: colors.surface,
  },
  labels: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
});
