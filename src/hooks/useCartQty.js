import { useSelector } from 'react-redux';
import { selectCartQty } from '../redux/slices/cartSlice';
import useChangeCartQty from './useChangeCartQty';

/** Returns `[qty, setQty]` for one product. Changes to other cart lines cause no render. */
export default function useCartQty(product) {
  const changeCartQty = useChangeCartQty();
  const qty = useSelector(state => selectCartQty(state, product.id));

  return [qty, nextQty => changeCartQty(product, nextQty)];
}
