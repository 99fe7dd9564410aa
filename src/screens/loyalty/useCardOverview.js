import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGetCouponsQuery } from '../../api/couponsApi';
import { useGetBonusTransactionsInfiniteQuery } from '../../api/loyaltyApi';
import useLoyaltyCard from '../../components/loyalty/useLoyaltyCard';

export default function useCardOverview() {
  const navigation = useNavigation();
  const cardQuery = useLoyaltyCard();
  const couponsQuery = useGetCouponsQuery();
  const transactionsQuery = useGetBonusTransactionsInfiniteQuery();

  function refreshOverview() {
    return Promise.all([
      cardQuery.refetch(),
      couponsQuery.refetch(),
      transactionsQuery.refetch({ refetchCachedPages: false }),
    ]);
  }

  // A tab stays mounted, and no socket event reports a purchase at a point of sale.
  useEffect(() => navigation.addListener('focus', refreshOverview));

  return { cardQuery, couponsQuery, transactionsQuery, refreshOverview };
}
