import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { StyleSheet, View } from 'react-native';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { sizes, spacing } from '../../styles/layout';
import AppPressable from '../view/AppPressable';
import AppText from '../view/AppText';
import ProductImage from './ProductImage';

const IMAGE_SIZE = 64;
const NARROW_IMAGE_SIZE = 44;

/** A compact product: its name over the `price` and `control` elements. `lineCount` limits the name and the details. */
export default function ProductLine({
  product,
  note,
  lineCount = 2,
  price,
  control,
  onPress,
}) {
  const isNarrow = useIsNarrowWindow();
  const indentStyle = !isNarrow && styles.indented;

  return (
    <View style={styles.line}>
      <AppPressable style={[styles.summary, indentStyle]} onPress={onPress}>
        <ProductImage
          product={product}
          size={isNarrow ? NARROW_IMAGE_SIZE : IMAGE_SIZE}
          style={!isNarrow && styles.sideImage}
        />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={lineCount}>
            {product.name}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={lineCount}
          >
            {formatProductDetails(product)}
          </AppText>
          {Boolean(note) && (
            <AppText variant="caption" weight="bold" color="info">
              {note}
            </AppText>
          )}
        </View>
      </AppPressable>
      <View style={[styles.priceRow, indentStyle]}>
        <View accessible style={styles.price}>
          {price}
        </View>
        {control}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
  },
  // The image spans both rows, so it is out of the flow and they are indented.
  sideImage: { position: 'absolute', top: spacing.md, left: 0 },
  indented: { paddingLeft: IMAGE_SIZE + spacing.md },
  texts: { flex: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  price: { flexGrow: 1, maxWidth: '100%' },
});
