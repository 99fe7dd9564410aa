import { Image, StyleSheet, View } from 'react-native';
import ProductImage from '../../components/product/ProductImage';
import useMediaUrl from '../../hooks/useMediaUrl';
import { colors, packTints } from '../../styles/colors';
import { getPackType } from '../../utils/getPackType';

const BACKDROP_SCALE = 40;

export default function GallerySlide({
  product,
  imageIndex,
  width,
  height,
  ...viewProps
}) {
  const url = useMediaUrl(product.images[imageIndex]);
  const backgroundColor = packTints[getPackType(product.form)];

  return (
    <View
      style={[styles.slide, { width, height, backgroundColor }]}
      {...viewProps}
    >
      {Boolean(url) && (
        <Image
          aria-hidden
          source={{ uri: url }}
          resizeMode="stretch"
          style={styles.backdrop}
        />
      )}
      <ProductImage
        product={product}
        imageIndex={imageIndex}
        size={height}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', overflow: 'hidden' },
  // The image's magnified edge extends its own background to the sides of the slide.
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: '0% 10%',
    transform: [{ scale: BACKDROP_SCALE }],
  },
  image: { backgroundColor: colors.transparent },
});
