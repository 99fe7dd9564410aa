import { useGetAnaloguesQuery } from '../../api/productsApi';

const MAX_ANALOGUE_COUNT = 10;

/** Lists the analogues that can replace a line with insufficient stock. A prescription drug is never swapped. */
export default function useReplacementAnalogues({ line, pharmacyId, type }) {
  const { currentData: analogues = [] } = useGetAnaloguesQuery(
    { productId: line.id, pharmacyId },
    { skip: line.rx || line.error.code !== 'INSUFFICIENT_STOCK' },
  );

  return analogues
    .filter(
      ({ availableQty, rx, pickupOnly }) =>
        availableQty > 0 && !rx && (type === 'pickup' || !pickupOnly),
    )
    .slice(0, MAX_ANALOGUE_COUNT);
}
