import { ACTIVE_ORDER_STATUSES } from '@calendula/domain/orderStatus.js';
import { normalizePhone } from '@calendula/domain/phone.js';
import { uuidParamsSchema } from '@calendula/domain/schemas/common.js';
import {
  staffOrderListQuerySchema,
  statusChangeSchema,
} from '@calendula/domain/schemas/orders.js';
import { parseInput } from '../../platform/errors.js';
import { canAccessPharmacy, requireStaff } from '../../platform/guards.js';
import { changeOrderStatus, getOrder, getOrderPage } from './service.js';

// Staff must get the code from the customer, or it would prove nothing.
function hidePickupCode(order) {
  return { ...order, pickupCode: null };
}

function parseStaffOrder({ params, staff }) {
  return {
    orderId: parseInput(uuidParamsSchema, params).id,
    isVisible: order => canAccessPharmacy(staff, order.pharmacyId),
  };
}

/** A null filter matches no order. */
function parseSearchText(text) {
  if (!text) {
    return {};
  }

  const customerPhone = normalizePhone(text);
  return customerPhone
    ? { customerPhone }
    : { number: /^[№#]?\s*(\d{1,15})$/.exec(text)?.[1] ?? null };
}

export function registerOrderStaffRoutes(app, context) {
  const { pool } = context;
  const guard = requireStaff('pharmacist');

  app.get('/staff/orders', guard, async (request, response) => {
    const { staff } = request;
    const { query, status, pharmacyId, active, sort, ...paging } = parseInput(
      staffOrderListQuerySchema,
      request.query,
    );
    // An active status implies `active`, which selects the small partial indexes.
    const isActive =
      active ?? (ACTIVE_ORDER_STATUSES.includes(status) || undefined);

    const page = await getOrderPage(pool, {
      ...paging,
      active: isActive,
      sort: sort ?? (isActive ? 'oldest' : 'newest'),
      filters: {
        status,
        pharmacyId: staff.isChainWide ? pharmacyId : staff.pharmacyId,
        ...parseSearchText(query),
      },
    });
    response.json({ ...page, items: page.items.map(hidePickupCode) });
  });

  app.get('/staff/orders/:id', guard, async (request, response) => {
    response.json(
      hidePickupCode(await getOrder(pool, parseStaffOrder(request))),
    );
  });

  app.post('/staff/orders/:id/status', guard, async (request, response) => {
    const change = {
      ...parseInput(statusChangeSchema, request.body),
      actor: 'staff',
      staffId: request.staff.id,
    };
    const order = await changeOrderStatus(context, {
      ...parseStaffOrder(request),
      change,
    });

    response.json(hidePickupCode(order));
  });
}
