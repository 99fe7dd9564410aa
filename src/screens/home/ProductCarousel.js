import { FlatList, StyleSheet } from 'react-native';
import SectionHeader from '../../components/view/SectionHeader';
import useSlideWidth from '../../hooks/useSlideWidth';
import { spacing } from '../../styles/layout';
import ProductCard from './ProductCard';
import WideProductCard from './WideProductCard';

/** Draws nothing without `products`. `action` is `{label, onPress}`. */
export default function ProductCarousel({
  title,
  action,
  products,
  hasWideCards = false,
}) {
  const slideWidth = useSlideWidth(products.length);

  if (products.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={title} action={action} />
      <FlatList
        horizontal
        aria-label={title}
        data={products}
        renderItem={({ item }) =>
          hasWideCards ? (
            <WideProductCard product={item} width={slideWidth} />
          ) : (
            <ProductCard product={item} />
          )
        }
        decelerationRate="fast"
        snapToInterval={hasWideCards ? slideWidth + spacing.sm : undefined}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
