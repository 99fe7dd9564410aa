import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  cartQtyChanged,
  selectCartQty,
  selectIsCartFull,
} from '../redux/slices/cartSlice';
import { showToast } from '../utils/showToast';

/** Returns `changeCartQty(product, qty)`, which shows an error if the cart cannot take a new line. */
export default function useChangeCartQty() {
  const { t } = useTranslation();
  const store = useStore();

  return function changeCartQty(product, qty) {
    const state = store.getState();

    if (selectCartQty(state, product.id) === 0 && selectIsCartFull(state)) {
      showToast(t('validation.tooManyLines'), { tone: 'error' });
    } else {
      store.dispatch(cartQtyChanged({ product, qty }));
    }
  };
}
