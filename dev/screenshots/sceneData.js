import { getSuccessBody } from '../createApiClient.js';

/** The sample product with a seven-digit price. The screenshots' database renames it to LONG_NAME. */
export const LONG_NAME_PRODUCT = 'Спинраза';
export const LONG_NAME =
  'Спинраза (нусинерсен, 2′-О-метоксиэтилфосфоротиоатолигонуклеотид), раствор для интратекального введения без консервантов, в комплекте с принадлежностями для люмбальной пункции: иглой спинальной стерильной, шприцем трёхкомпонентным, салфетками антисептическими и пластырной повязкой';

/** An account with no name, phone or history. */
export const NEW_CUSTOMER = { email: 'new@example.com' };

export const POPULAR_PRODUCT = 'Нурофен Форте';

// Each function below returns a scene's `params`: a function of the scene's context.

export function selectProduct(name, otherParams) {
  return ({ getProductId }) => ({
    productId: getProductId(name),
    ...otherParams,
  });
}

export async function fetchProduct({ api, getProductId }, name) {
  return getSuccessBody(await api.get(`/products/${getProductId(name)}`));
}

export function selectOrder(status) {
  return async ({ api }) => {
    const { items } = getSuccessBody(await api.get('/orders'));

    return { orderId: items.find(order => order.status === status).id };
  };
}
