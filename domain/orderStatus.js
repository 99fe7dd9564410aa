export const ORDER_TYPES = ['pickup', 'delivery'];
export const ACTIVE_ORDER_STATUSES = [
  'placed',
  'assembling',
  'ready',
  'courier',
];
export const ORDER_STATUSES = [
  ...ACTIVE_ORDER_STATUSES,
  'completed',
  'cancelled',
  'expired',
];

export const ORDER_HOLD_HOURS = 48;
export const PICKUP_CODE_LENGTH = 4;
export const MAX_ACTIVE_ORDER_COUNT = 10;

/** The statuses of an order that is neither cancelled nor expired, in sequence. */
export const FULFILMENT_STEPS = {
  pickup: ['placed', 'assembling', 'ready', 'completed'],
  delivery: ['placed', 'assembling', 'courier', 'completed'],
};

const TRANSITIONS = [
  { from: 'placed', to: 'assembling', actors: ['staff'] },
  { from: 'placed', to: 'cancelled', actors: ['customer', 'staff', 'system'] },
  { from: 'assembling', to: 'ready', actors: ['staff'], type: 'pickup' },
  { from: 'assembling', to: 'courier', actors: ['staff'], type: 'delivery' },
  {
    from: 'assembling',
    to: 'cancelled',
    actors: ['customer', 'staff', 'system'],
  },
  { from: 'ready', to: 'completed', actors: ['staff'] },
  { from: 'ready', to: 'cancelled', actors: ['staff', 'system'] },
  { from: 'ready', to: 'expired', actors: ['system'] },
  { from: 'courier', to: 'completed', actors: ['staff'] },
  { from: 'courier', to: 'cancelled', actors: ['staff', 'system'] },
];

/** `actor` is `customer`, `staff` or `system` (expiry and account deletion). */
export function isTransitionAllowed(order, status, actor) {
  return TRANSITIONS.some(
    ({ from, to, actors, type = order.type }) =>
      from === order.status &&
      to === status &&
      type === order.type &&
      actors.includes(actor),
  );
}

export function isOrderActive(order) {
  return ACTIVE_ORDER_STATUSES.includes(order.status);
}

/** Returns the next fulfilment step, or null for a finished order. */
export function getNextOrderStatus(order) {
  const steps = FULFILMENT_STEPS[order.type];

  return isOrderActive(order) ? steps[steps.indexOf(order.status) + 1] : null;
}
