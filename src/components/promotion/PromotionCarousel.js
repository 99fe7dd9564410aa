import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import AppPressable from '../view/AppPressable';
import Skeleton from '../view/Skeleton';
import { describePromotion } from './describePromotion';
import PromotionBanner, { BANNER_ASPECT_RATIO } from './PromotionBanner';
import useCurrentPromotions from './useCurrentPromotions';

const MAX_BANNER_WIDTH = 420;
const NEXT_BANNER_VISIBLE_WIDTH = 24;

/** Scrolls from edge to edge, so its parent has no side padding. Draws nothing without promotions. */
export default function PromotionCarousel({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const { currentData: promotions, isFetching } = useCurrentPromotions();

  const reservedWidth =
    promotions?.length === 1 ? 0 : NEXT_BANNER_VISIBLE_WIDTH;
  const width = Math.min(
    windowWidth - 2 * spacing.lg - reservedWidth,
    MAX_BANNER_WIDTH,
  );

  if (!promotions && isFetching) {
    return (
      <View style={[styles.content, style]}>
        <Skeleton
          width={width}
          height={width / BANNER_ASPECT_RATIO}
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
        <AppPressable
          aria-label={describePromotion(item)}
          style={{ width }}
          onPress={() =>
            navigation.navigate('Promotion', { promotionId: item.id })
          }
        >
          <PromotionBanner hasLabels promotion={item} />
        </AppPressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
