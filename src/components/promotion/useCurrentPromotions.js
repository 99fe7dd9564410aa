import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { useGetPromotionsQuery } from '../../api/promotionsApi';
import useNow from '../../hooks/useNow';

/** The promotions query. A stored list loses the promotions that end while offline. */
export default function useCurrentPromotions() {
  const query = useGetPromotionsQuery();
  const today = getMoscowDate(useNow());

  return {
    ...query,
    currentData: query.currentData?.filter(({ endsAt }) => endsAt >= today),
  };
}
