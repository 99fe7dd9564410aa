import { getPageItems } from '@calendula/domain/client/pagination.js';
import { useSelector } from 'react-redux';
import { useGetCategoriesQuery } from '../../api/categoriesApi';
import { useGetActiveOrdersQuery } from '../../api/ordersApi';
import { useGetPharmaciesQuery } from '../../api/pharmaciesApi';
import { useGetPurchasedProductsQuery } from '../../api/productsApi';
import useLoyaltyCard from '../../components/loyalty/useLoyaltyCard';
import useProductList from '../../components/product/useProductList';
import useCurrentPromotions from '../../components/promotion/useCurrentPromotions';
import {
  selectFavoritePharmacyId,
  selectIsSignedIn,
} from '../../redux/slices/sessionSlice';

const CAROUSEL_PRODUCT_COUNT = 10;
const MAX_ORDER_COUNT = 3;

/** Returns the latest order, and earlier ready ones, which expire if they are not collected. */
function listFeaturedOrders(activeOrders) {
  return activeOrders
    .filter(({ status }, index) => index === 0 || status === 'ready')
    .slice(0, MAX_ORDER_COUNT);
}

export default function useHomeContent() {
  const pharmacyId = useSelector(selectFavoritePharmacyId);
  const accountOptions = { skip: !useSelector(selectIsSignedIn) };

  const categoriesQuery = useGetCategoriesQuery();
  const purchasedQuery = useGetPurchasedProductsQuery(
    { pharmacyId },
    accountOptions,
  );
  const promotedQuery = useProductList({
    promoted: true,
    limit: CAROUSEL_PRODUCT_COUNT,
  });
  // Replaces promoted products when there are none. Prescription drugs must not be advertised.
  const suggestedQuery = useProductList(
    { rx: false, limit: CAROUSEL_PRODUCT_COUNT },
    { skip: promotedQuery.currentData?.pages[0].totalCount !== 0 },
  );
  const promotionsQuery = useCurrentPromotions();
  const pharmaciesQuery = useGetPharmaciesQuery();
  const ordersQuery = useGetActiveOrdersQuery(undefined, accountOptions);
  const cardQuery = useLoyaltyCard();

  const startedQueries = [
    categoriesQuery,
    purchasedQuery,
    promotedQuery,
    suggestedQuery,
    promotionsQuery,
    pharmaciesQuery,
    ordersQuery,
    cardQuery,
  ].filter(query => !query.isUninitialized);

  return {
    activeOrders: listFeaturedOrders(ordersQuery.currentData ?? []),
    hasCategories: categoriesQuery.currentData?.length !== 0,
    purchasedProducts:
      purchasedQuery.currentData?.slice(0, CAROUSEL_PRODUCT_COUNT) ?? [],
    promotedProducts: getPageItems(promotedQuery.currentData),
    suggestedProducts: getPageItems(suggestedQuery.currentData),
    refetchAll: () => Promise.all(startedQueries.map(query => query.refetch())),
  };
}
