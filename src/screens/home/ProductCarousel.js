import { FlatList, StyleSheet } from 'react-native';
import SectionHeader from '../../components/view/SectionHeader';
import { spacing } from '../../styles/layout';
import ProductCard from './ProductCard';

/** Draws nothing without `products`. `action` is `{label, onPress}`. */
export default function ProductCarousel({ title, action, products }) {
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
        renderItem={({ item }) => <ProductCard product={item} />}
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
