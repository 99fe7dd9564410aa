import { useNavigation } from '@react-navigation/native';
import AppPressable from '../view/AppPressable';

/** Opens the screen of `product`, a whole productSchema value, priced at `pharmacyId` or the favorite pharmacy. */
export default function ProductLink({
  product,
  pharmacyId,
  ...pressableProps
}) {
  const navigation = useNavigation();
  const params = { productId: product.id, pharmacyId, initialProduct: product };

  return (
    <AppPressable
      onPress={() => navigation.push('Product', params)}
      {...pressableProps}
    />
  );
}
