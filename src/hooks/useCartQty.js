import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import {
  cartQtyChanged,
  selectCartQty,
  selectIsCartFull,
} from '../redux/slices/cartSlice';
import { showToast } from '../utils/showToast';

/** Returns `[qty, setQty]` for one product. Changes to other cart lines cause no render. */
export default function useCartQty(product) {
  const { t } = useTranslation();
  const store = useStore();
  const qty = useSelector(state => selectCartQty(state, product.id));

  function setQty(nextQty) {
    if (qty === 0 && selectIsCartFull(store.getState())) {
      showToast(t('validation.tooManyLines'), { tone: 'error' });
      return;
    }

    store.dispatch(cartQtyChanged({ product, qty: nextQty }));
  }

  return [qty, setQty];
}
