import { nanoid } from '@reduxjs/toolkit';
import { ordersApi } from '../../api/ordersApi';
import {
  cartCleared,
  cartSubmitted,
  selectCart,
  selectCartRequest,
} from '../slices/cartSlice';

/** Orders the cart and clears it. Resolves with `{data: order}` or `{error}`. */
export function placeOrder({ expectedTotalKopecks }) {
  return async (dispatch, getState, { flushStorage }) => {
    dispatch(cartSubmitted(nanoid()));
    const order = {
      ...selectCartRequest(getState()),
      idempotencyKey: selectCart(getState()).idempotencyKey,
      expectedTotalKopecks,
    };

    // The key is stored first, so that a retry after a crash is recognized.
    await flushStorage();
    const result = await dispatch(
      ordersApi.endpoints.createOrder.initiate(order, { track: false }),
    );

    if (result.data) {
      dispatch(cartCleared());
    }
    return result;
  };
}
