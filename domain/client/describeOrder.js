import i18n from 'i18next';
import { createDeliverySlot } from '../delivery.js';
import { getLastOpenTime } from '../openingHours.js';
import { formatAddress } from './formatAddress.js';
import { formatRelativeDateTime, formatTime } from './formatDate.js';

const STATUS_APPEARANCES = {
  placed: { icon: 'receipt-text-check-outline', tone: 'info' },
  assembling: { icon: 'package-variant', tone: 'pending' },
  ready: { icon: 'package-variant-closed-check', tone: 'success' },
  courier: { icon: 'truck-fast-outline', tone: 'success' },
  completed: { icon: 'check-circle-outline', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'error' },
  expired: { icon: 'timer-sand-complete', tone: 'error' },
};

export function describeOrderStatus(status) {
  return {
    ...STATUS_APPEARANCES[status],
    label: i18n.t(`orders.statuses.${status}`),
  };
}

/** `Сегодня, 17:00–19:00` */
export function formatDeliverySlot(slotStart, now) {
  const { start, end } = createDeliverySlot(slotStart);

  return `${formatRelativeDateTime(start, now)}–${formatTime(end)}`;
}

export function formatOrderDestination(order) {
  return order.address ? formatAddress(order.address) : order.pharmacyAddress;
}

/** The last time at which a ready order can be collected. `pharmacy` is null if it is not loaded. */
export function getPickupDeadline({ readyUntil }, pharmacy) {
  return (
    (pharmacy && getLastOpenTime(pharmacy, new Date(readyUntil))) ?? readyUntil
  );
}
