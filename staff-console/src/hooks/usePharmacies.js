import { useGetPharmaciesQuery } from '../api/pharmaciesApi';

const STALE_AFTER_SECONDS = 300;

/** The pharmacies that the staff member may see; empty until they are loaded. */
export default function usePharmacies() {
  const { data = [] } = useGetPharmaciesQuery(undefined, {
    refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  });

  return data;
}
