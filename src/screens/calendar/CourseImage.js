import { StyleSheet } from 'react-native';
import ProductImage from '../../components/product/ProductImage';
import IconTile from '../../components/view/IconTile';
import { radii } from '../../styles/layout';

/** `product` is absent for a free-text course. */
export default function CourseImage({ product, size }) {
  return product ? (
    <ProductImage product={product} size={size} />
  ) : (
    <IconTile icon="pill" tone="info" size={size} style={styles.tile} />
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.control },
});
