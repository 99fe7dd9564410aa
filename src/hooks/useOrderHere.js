import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import {
  cartPharmacySelected,
  selectCartLineCount,
  selectCartQty,
} from '../redux/slices/cartSlice';
import useChangeCartQty from './useChangeCartQty';

/** Returns `orderHere(pharmacyId)`. With a `product`, the cart then holds at least `minQty` of it. */
export default function useOrderHere({ product, minQty = 1 } = {}) {
  const changeCartQty = useChangeCartQty();
  const navigation = useNavigation();
  const store = useStore();

  return function orderHere(pharmacyId) {
    store.dispatch(cartPharmacySelected(pharmacyId));
    if (product) {
      const cartQty = selectCartQty(store.getState(), product.id);
      changeCartQty(product, Math.max(cartQty, minQty, 1));
    }

    if (selectCartLineCount(store.getState()) === 0) {
      navigation.navigate('Search', { pharmacyId, inStock: true });
    } else {
      navigation.navigate('Cart', undefined, { pop: true });
    }
  };
}
