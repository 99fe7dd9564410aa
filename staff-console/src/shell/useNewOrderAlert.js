import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useGetNewOrdersQuery } from '../api/ordersApi';
import { selectSettings } from '../redux/settingsSlice';
import { playOrderSound } from './orderSound';

/** Plays a sound for each order that arrives after the first load of a pharmacy's queue. */
export default function useNewOrderAlert() {
  const { isSoundEnabled, queuePharmacyId } = useSelector(selectSettings);
  const { currentData: orders } = useGetNewOrdersQuery(queuePharmacyId);
  const latestSeenRef = useRef(null);

  useEffect(() => {
    if (!orders) {
      return;
    }

    const orderNumber = Number(orders[0]?.number ?? 0);
    const isFirstLoad =
      latestSeenRef.current?.queuePharmacyId !== queuePharmacyId;
    const hasNewOrder =
      !isFirstLoad && orderNumber > latestSeenRef.current.orderNumber;

    if (isFirstLoad || hasNewOrder) {
      latestSeenRef.current = { queuePharmacyId, orderNumber };
    }
    if (hasNewOrder && isSoundEnabled) {
      playOrderSound();
    }
  }, [orders, queuePharmacyId, isSoundEnabled]);

  return { newOrderCount: orders?.length ?? 0 };
}
