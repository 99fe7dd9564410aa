import {
  FULFILMENT_STEPS,
  isOrderActive,
} from '@calendula/domain/orderStatus.js';

function getLatestStepState(order) {
  if (isOrderActive(order)) {
    return 'current';
  }
  return order.status === 'completed' ? 'passed' : 'failed';
}

/** Returns `{status, createdAt, state}` for each past step and, for an active order, each upcoming one. */
export function listTimelineSteps(order) {
  const pastSteps = order.history.map(step => ({
    ...step,
    state: step.status === order.status ? getLatestStepState(order) : 'passed',
  }));
  const upcomingStatuses = isOrderActive(order)
    ? FULFILMENT_STEPS[order.type].slice(pastSteps.length)
    : [];

  return [
    ...pastSteps,
    ...upcomingStatuses.map(status => ({
      status,
      createdAt: null,
      state: 'upcoming',
    })),
  ];
}
