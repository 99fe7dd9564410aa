import {
  cartPharmacySelected,
  cartQtyChanged,
} from '../../../src/redux/slices/cartSlice';

/** Requests a query as a screen that opens and closes would, and resolves with `{data, error}`. */
export function loadQuery(app, endpoint, arg) {
  return app.dispatch(
    endpoint.initiate(arg, { subscribe: false, forceRefetch: true }),
  );
}

export function fillCart(app, { product, qty = 1, pharmacy }) {
  app.dispatch(cartQtyChanged({ product: { images: [], ...product }, qty }));

  if (pharmacy) {
    app.dispatch(cartPharmacySelected(pharmacy.id));
  }
}
