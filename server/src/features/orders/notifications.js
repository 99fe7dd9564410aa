import { getLastOpenTime } from '@calendula/domain/openingHours.js';
import { enqueueMail } from '../../platform/mailOutbox.js';
import { findPharmacy } from '../pharmacies/queries.js';
import { findUser } from '../users/queries.js';

const STAFF_CHANGE_MAIL_TEMPLATES = {
  ready: 'orderReady',
  courier: 'orderWithCourier',
  cancelled: 'orderCancelled',
};

/** Call it after the commit. */
export function emitOrderStatus(realtime, order, actor) {
  const { id: orderId, number, type, status } = order;

  realtime.emitToUser(order.userId, 'order:status', {
    orderId,
    number,
    type,
    status,
    actor,
  });
  realtime.signalStaff('orders:changed', order.pharmacyId);
}

async function getPickupDeadline(client, { pharmacyId, readyUntil }, now) {
  const pharmacy = await findPharmacy(client, { pharmacyId, now });

  return getLastOpenTime(pharmacy, readyUntil) ?? readyUntil;
}

/** The mail names no medicine, so it also omits the cancellation reason, which might. */
export async function enqueueStatusMail(client, { order, actor, now }) {
  const template =
    actor === 'staff' && STAFF_CHANGE_MAIL_TEMPLATES[order.status];
  if (!template || !(await findUser(client, order.userId)).orderMailEnabled) {
    return;
  }

  const { number, pharmacyAddress, pickupCode, totalKopecks } = order;
  const pickupDeadline =
    order.readyUntil && (await getPickupDeadline(client, order, now));
  await enqueueMail(client, {
    userId: order.userId,
    template,
    parameters: {
      number,
      pharmacyAddress,
      pickupCode,
      pickupDeadline,
      totalKopecks,
    },
    now,
  });
}
