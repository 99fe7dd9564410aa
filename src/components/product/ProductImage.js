import { getListImagePath } from '@calendula/domain/client/getListImagePath.js';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import useMediaUrl from '../../hooks/useMediaUrl';
import { packTints } from '../../styles/colors';
import { radii } from '../../styles/layout';
import { getPackType } from '../../utils/getPackType';
import PackDrawing from '../artwork/PackDrawing';

const MAX_LIST_IMAGE_SIZE = 120;
const DRAWING_SIZE_RATIO = 0.88;

/** Draws an unlabelled pack for `product.form` if the image is absent or fails to load. */
export default function ProductImage({
  product,
  size = 88,
  imageIndex = 0,
  style,
}) {
  const fullPath = product.images[imageIndex];
  const listPath = fullPath && getListImagePath(fullPath);
  const url = useMediaUrl(size > MAX_LIST_IMAGE_SIZE ? fullPath : listPath);

  // FlashList reuses this component for other products, so the failure is stored by URL.
  const [failedUrl, setFailedUrl] = useState(null);

  const packType = getPackType(product.form);
  const dimensions = { width: size, height: size };

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        dimensions,
        { backgroundColor: packTints[packType] },
        style,
      ]}
    >
      {url && url !== failedUrl ? (
        <Image
          source={{ uri: url }}
          resizeMode="contain"
          style={dimensions}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <PackDrawing type={packType} size={size * DRAWING_SIZE_RATIO} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
