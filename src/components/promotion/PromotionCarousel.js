import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import useSlideWidth from '../../hooks/useSlideWidth';
import { radii, spacing } from '../../styles/layout';
import Skeleton from '../view/Skeleton';
import { BANNER_ASPECT_RATIO } from './PromotionBanner';
import PromotionSlide, { CAPTION_HEIGHT } from './PromotionSlide';
import useCurrentPromotions from './useCurrentPromotions';

/** Scrolls from edge to edge, so its parent has no side padding. Draws nothing without promotions. */
export default function PromotionCarousel({ style }) {
  const { t } = useTranslation();
  const { currentData: promotions, isFetching } = useCurrentPromotions();
  const width = useSlideWidth(promotions?.length);

  if (!promotions && isFetching) {
    return (
      <View style={[styles.content, style]}>
        <Skeleton
          width={width}
          height={width / BANNER_ASPECT_RATIO + CAPTION_HEIGHT}
          radius={radii.card}
        />
      </View>
    );
  }
  if (!promotions?.length) {
    return null;
  }

  return (
    <FlatList
      horizontal
      aria-label={t('promotions.title')}
      data={promotions}
      initialNumToRender={2}
      decelerationRate="fast"
      snapToInterval={width + spacing.sm}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, style]}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <PromotionSlide promotion={item} width={width} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
