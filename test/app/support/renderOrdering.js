import { renderApp } from './renderApp';
import { fillCart } from './storeActions';

/** Opens the cart with `qty` packs of `product`. Without a `pharmacy` the cart uses the favorite. */
export function renderCart(server, { customer, product, pharmacy, qty }) {
  return renderApp({
    server,
    customer,
    route: { name: 'Cart' },
    beforeRender: app => fillCart(app, { product, qty, pharmacy }),
  });
}

export function renderOrder(server, { customer, order }) {
  return renderApp({
    server,
    customer,
    route: { name: 'OrderDetail', params: { orderId: order.id } },
  });
}
