import { productPageSchema } from '@calendula/domain/schemas/products.js';
import { getSuccessBody } from '../../dev/createApiClient.js';

/** Reads `GET /products` through `api`, and checks each response against its schema. */
export function createCatalogClient(api) {
  async function getPage(parameters) {
    const response = await api.get(
      `/products?${new URLSearchParams(parameters)}`,
    );

    return productPageSchema.parse(getSuccessBody(response));
  }

  async function listNames(parameters) {
    return (await getPage(parameters)).items.map(product => product.name);
  }

  return { getPage, listNames };
}
