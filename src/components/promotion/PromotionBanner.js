import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import useMediaUrl from '../../hooks/useMediaUrl';
import { colors } from '../../styles/colors';
import DefaultBanner from './DefaultBanner';

export const BANNER_ASPECT_RATIO = 334 / 132;

export default function PromotionBanner({ promotion }) {
  const imageUrl = useMediaUrl(promotion.image);

  // FlashList reuses this component for other promotions, so the load is stored by URL.
  const [loadedUrl, setLoadedUrl] = useState(null);
  const isImageLoaded = imageUrl !== null && imageUrl === loadedUrl;

  return (
    <View aria-hidden style={styles.banner}>
      {!isImageLoaded && <DefaultBanner promotion={promotion} />}
      {imageUrl && (
        <Image
          source={{ uri: imageUrl }}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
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
    backgroundColor: colors.surface,
  },
});
