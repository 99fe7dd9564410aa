import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import DiscountBadge from '../../components/product/DiscountBadge';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import GallerySlide from './GallerySlide';

const MAX_HEIGHT = 200;
const PLACEHOLDER_HEIGHT = 150;
const WINDOW_HEIGHT_RATIO = 0.28;
const DOT_SIZE = 6;

export default function ProductGallery({ product }) {
  const { t } = useTranslation();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(0);

  const { name, images } = product;
  const width = windowWidth - 2 * spacing.lg;
  const height = Math.min(
    Math.round(windowHeight * WINDOW_HEIGHT_RATIO),
    MAX_HEIGHT,
  );

  function handleScroll({ nativeEvent }) {
    setActiveIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  return (
    <View style={styles.gallery}>
      {images.length === 0 ? (
        <GallerySlide
          product={product}
          width={width}
          height={PLACEHOLDER_HEIGHT}
        />
      ) : (
        <ScrollView
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
        >
          {images.map((path, index) => (
            <GallerySlide
              accessible
              key={path}
              role="img"
              aria-label={t('product.image', {
                name,
                number: index + 1,
                imageCount: images.length,
              })}
              product={product}
              imageIndex={index}
              width={width}
              height={height}
            />
          ))}
        </ScrollView>
      )}
      <DiscountBadge product={product} style={styles.discount} />
      {images.length > 1 && (
        <View style={styles.dots}>
          {images.map((path, index) => (
            <View
              key={path}
              style={[styles.dot, index === activeIndex && styles.activeDot]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { overflow: 'hidden', borderRadius: radii.card },
  discount: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  dots: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  activeDot: { width: 3 * DOT_SIZE, backgroundColor: colors.text },
});
