import {
  findDeliveryErrors,
  listDeliverySlots,
  selectDeliveryHub,
} from '@calendula/domain/delivery.js';
import { assertFound } from '../../platform/errors.js';
import {
  findPharmacy,
  getServiceArea,
  listDeliveryHubs,
} from '../pharmacies/queries.js';
import { getAddress } from '../users/service.js';
import { listCartCoverage } from './coverage.js';

const UNRESOLVED = { pharmacy: null, address: null, deliverySlots: [] };

async function resolvePickup(client, { cart, now }) {
  if (!cart.pharmacyId) {
    return { ...UNRESOLVED, errors: [{ code: 'PHARMACY_REQUIRED' }] };
  }

  const pharmacy = assertFound(
    await findPharmacy(client, { pharmacyId: cart.pharmacyId, now }),
    'PHARMACY_NOT_FOUND',
  );
  return pharmacy.active
    ? { ...UNRESOLVED, pharmacy, errors: [] }
    : { ...UNRESOLVED, errors: [{ code: 'PHARMACY_UNAVAILABLE' }] };
}

async function resolveDelivery(client, { cart, user, now }) {
  const address = cart.addressId
    ? await getAddress(client, { userId: user?.id, addressId: cart.addressId })
    : null;
  const serviceArea = await getServiceArea(client);
  const hubs = await listDeliveryHubs(client, now);
  if (hubs.length === 0 || serviceArea.features.length === 0) {
    return { ...UNRESOLVED, errors: [{ code: 'DELIVERY_UNAVAILABLE' }] };
  }

  const coverage = await listCartCoverage(client, {
    lines: cart.lines,
    user,
    now,
    isDeliveryHubOnly: true,
  });
  const hub = selectDeliveryHub({ hubs, coverage, address });

  return {
    pharmacy: hub,
    address,
    deliverySlots: listDeliverySlots(hub, now),
    errors: findDeliveryErrors({
      address,
      serviceArea,
      slotStart: cart.slotStart,
      hub,
      now,
    }),
  };
}

/** Returns `{pharmacy, address, deliverySlots, errors}`. `pharmacy` is null if none can fulfil the cart. */
export function resolveFulfilment(client, request) {
  return request.cart.type === 'pickup'
    ? resolvePickup(client, request)
    : resolveDelivery(client, request);
}
