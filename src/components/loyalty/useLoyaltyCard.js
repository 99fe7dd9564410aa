import { excludeExpiredBonuses } from '@calendula/domain/bonuses.js';
import { useSelector } from 'react-redux';
import { useGetLoyaltyCardQuery } from '../../api/loyaltyApi';
import useNow from '../../hooks/useNow';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';

/** The card's query, skipped for a guest. A stored card loses the bonuses that expire while offline. */
export default function useLoyaltyCard() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useGetLoyaltyCardQuery(undefined, { skip: !isSignedIn });
  const now = useNow();

  return {
    ...query,
    currentData:
      query.currentData && excludeExpiredBonuses(query.currentData, now),
  };
}
