import {
  productListQuerySchema,
  productQuerySchema,
} from '@calendula/domain/schemas/products.js';
import { parseInput } from '../../platform/errors.js';
import { searchProducts } from './search.js';

/** Returns what prices and stock depend on: the pharmacy, the customer and the time. */
export function parsePricing({ clock }, { query, user }) {
  const { pharmacyId } = parseInput(productQuerySchema, query);

  return { pharmacyId, user, now: clock.getNow() };
}

export function createSearchHandler(context) {
  return async function handleSearch({ query, user }, response) {
    const listQuery = parseInput(productListQuerySchema, query);

    response.json(
      await searchProducts(
        context.pool,
        listQuery,
        parsePricing(context, { query, user }),
      ),
    );
  };
}
