import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  cartPharmacySelected,
  cartQtyChanged,
  selectCartLineCount,
  selectCartQty,
  selectIsCartFull,
} from '../redux/slices/cartSlice';
import { showToast } from '../utils/showToast';

/** Returns `orderHere(pharmacyId)`. With a `product`, the cart then holds at least `minQty` of it. */
export default function useOrderHere({ product, minQty = 1 } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();

  function addProduct() {
    const cartQty = selectCartQty(store.getState(), product.id);
    if (cartQty === 0 && selectIsCartFull(store.getState())) {
      showToast(t('validation.tooManyLines'), { tone: 'error' });
      return;
    }

    store.dispatch(
      cartQtyChanged({ product, qty: Math.max(cartQty, minQty, 1) }),
    );
  }

  return function orderHere(pharmacyId) {
    store.dispatch(cartPharmacySelected(pharmacyId));
    if (product) {
      addProduct();
    }

    if (selectCartLineCount(store.getState()) === 0) {
      navigation.navigate('Search', { pharmacyId, inStock: true });
    } else {
      navigation.navigate('Cart', undefined, { pop: true });
    }
  };
}
