import {
  useGetAnaloguesQuery,
  useGetProductQuery,
  useGetProductStockQuery,
  useGetVariantsQuery,
} from '../../api/productsApi';
import useProductArgs from './useProductArgs';

/** `params.initialProduct` is the list's copy, shown until the response arrives and when offline. */
export default function useProductPage(params) {
  const args = useProductArgs(params);
  const productQuery = useGetProductQuery(args);
  const variantsQuery = useGetVariantsQuery(args);
  const analoguesQuery = useGetAnaloguesQuery(args);
  const stockQuery = useGetProductStockQuery(args.productId);

  const isMissing = productQuery.error?.status === 404;
  const product = isMissing
    ? undefined
    : (productQuery.currentData ?? params.initialProduct);
  const queries = [productQuery, variantsQuery, analoguesQuery, stockQuery];

  function refetchAll() {
    return Promise.all(queries.map(query => query.refetch()));
  }

  return {
    product,
    isMissing,
    productQuery: {
      ...productQuery,
      currentData: product,
      refetch: refetchAll,
    },
    variants: variantsQuery.currentData ?? [],
    analoguesQuery,
    stockQuery,
    refetchAll,
  };
}
