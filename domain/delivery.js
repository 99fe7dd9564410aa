import { countCoveredLines } from './cartLines.js';
import { calculateDistanceMeters } from './geo.js';
import { MS_PER_HOUR } from './moscowTime.js';
import { isClosedAt } from './openingHours.js';

export const DELIVERY_MIN_SUBTOTAL_KOPECKS = 100_000;
export const DELIVERY_SLOT_HOURS = 2;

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
export function isDeliverySlotAvailable({ slotStart, hub, now }) {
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

/** Picks, of `{hub, lines}` candidates, the one that covers the most lines, then the nearest. */
export function selectDeliveryHub(candidates, destination) {
  const getDistanceMeters = ({ hub }) =>
    destination ? calculateDistanceMeters(hub, destination) : 0;

  return [...candidates].sort(
    (left, right) =>
      countCoveredLines(right.lines) - countCoveredLines(left.lines) ||
      getDistanceMeters(left) - getDistanceMeters(right),
  )[0];
}
