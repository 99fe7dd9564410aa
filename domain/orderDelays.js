import { createDeliverySlot } from './delivery.js';
import { MS_PER_MINUTE } from './moscowTime.js';

const MAX_PICKUP_STATUS_MINUTES = { placed: 15, assembling: 30 };
const MIN_DELIVERY_LEAD_MINUTES = { placed: 60, assembling: 30 };

function getPickupDeadlineMs({ status, history }) {
  const durationMinutes = MAX_PICKUP_STATUS_MINUTES[status] ?? Infinity;

  return Date.parse(history.at(-1).createdAt) + durationMinutes * MS_PER_MINUTE;
}

// A delivery may be ordered two days ahead, so its deadlines follow its slot and not its age.
function getDeliveryDeadlineMs({ status, slotStart }) {
  if (status === 'courier') {
    return Date.parse(createDeliverySlot(slotStart).end);
  }

  return status in MIN_DELIVERY_LEAD_MINUTES
    ? Date.parse(slotStart) - MIN_DELIVERY_LEAD_MINUTES[status] * MS_PER_MINUTE
    : Infinity;
}

/** Tells whether staff should already have moved `order` to its next status. */
export function isOrderOverdue(order, now) {
  const deadlineMs =
    order.type === 'pickup'
      ? getPickupDeadlineMs(order)
      : getDeliveryDeadlineMs(order);

  return now.getTime() >= deadlineMs;
}
