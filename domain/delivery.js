import { calculateDistanceMeters, isInServiceArea } from './geo.js';
import { MS_PER_HOUR } from './moscowTime.js';
import { isClosedAt } from './openingHours.js';

export const DELIVERY_MIN_SUBTOTAL_KOPECKS = 100_000;
const DELIVERY_SLOT_HOURS = 2;

const LEAD_TIME_HOURS = 2;
const BOOKING_WINDOW_HOURS = 48;

function getEarliestSlotStartMs(now) {
  const nextWholeHour = Math.floor(now.getTime() / MS_PER_HOUR) + 1;

  return (nextWholeHour + LEAD_TIME_HOURS) * MS_PER_HOUR;
}

/** Returns the `{start, end}` window, as ISO 8601 times, that begins at `slotStart`. */
export function createDeliverySlot(slotStart) {
  const start = new Date(slotStart);
  const end = new Date(start.getTime() + DELIVERY_SLOT_HOURS * MS_PER_HOUR);

  return { start: start.toISOString(), end: end.toISOString() };
}

export function listDeliverySlots(hub, now) {
  const earliestStartMs = getEarliestSlotStartMs(now);

  return Array.from(
    { length: BOOKING_WINDOW_HOURS / DELIVERY_SLOT_HOURS },
    (_, index) =>
      new Date(earliestStartMs + index * DELIVERY_SLOT_HOURS * MS_PER_HOUR),
  )
    .filter(start => !isClosedAt(hub, start))
    .map(createDeliverySlot);
}

/**
 * Accepts any whole hour in the booking window, not only the listed slots:
 * the list shifts every hour, and an earlier choice must stay valid.
 */
function isDeliverySlotAvailable({ slotStart, hub, now }) {
  const start = new Date(slotStart);
  const offsetHours =
    (start.getTime() - getEarliestSlotStartMs(now)) / MS_PER_HOUR;

  return (
    Number.isInteger(offsetHours) &&
    offsetHours >= 0 &&
    offsetHours < BOOKING_WINDOW_HOURS &&
    !isClosedAt(hub, start)
  );
}

/** Picks the hub that covers the most lines of a cart, then the nearest to `address` if there is one. */
export function selectDeliveryHub({ hubs, coverage, address }) {
  const coveredLineCounts = new Map(
    coverage.map(entry => [entry.pharmacyId, entry.coveredLineCount]),
  );

  const [best] = hubs
    .map(hub => ({
      hub,
      coveredLineCount: coveredLineCounts.get(hub.id) ?? 0,
      distanceMeters: address ? calculateDistanceMeters(hub, address) : 0,
    }))
    .sort(
      (left, right) =>
        right.coveredLineCount - left.coveredLineCount ||
        left.distanceMeters - right.distanceMeters,
    );
  return best.hub;
}

/** Returns a `{code}` for each problem with a delivery's address and slot. */
export function findDeliveryErrors({
  address,
  serviceArea,
  slotStart,
  hub,
  now,
}) {
  const errors = [];

  if (!address) {
    errors.push({ code: 'ADDRESS_REQUIRED' });
  } else if (!isInServiceArea(address, serviceArea)) {
    errors.push({ code: 'ADDRESS_OUTSIDE_AREA' });
  }

  if (!slotStart) {
    errors.push({ code: 'SLOT_REQUIRED' });
  } else if (!isDeliverySlotAvailable({ slotStart, hub, now })) {
    errors.push({ code: 'SLOT_UNAVAILABLE' });
  }
  return errors;
}

export function findDeliveryMinimumError(subtotalKopecks) {
  const missingKopecks = DELIVERY_MIN_SUBTOTAL_KOPECKS - subtotalKopecks;

  return missingKopecks > 0
    ? {
        code: 'DELIVERY_MINIMUM_NOT_MET',
        minTotalKopecks: DELIVERY_MIN_SUBTOTAL_KOPECKS,
        missingKopecks,
      }
    : null;
}
