import { useNavigation } from '@react-navigation/native';
import AppPressable from '../view/AppPressable';

/** Opens the product's screen, with the price at `pharmacyId` or else at the favorite pharmacy. */
export default function ProductLink({
  product,
  pharmacyId,
  onOpen,
  ...pressableProps
}) {
  const navigation = useNavigation();

  function handlePress() {
    onOpen?.();
    navigation.push('Product', { productId: product.id, pharmacyId });
  }

  return <AppPressable onPress={handlePress} {...pressableProps} />;
}
