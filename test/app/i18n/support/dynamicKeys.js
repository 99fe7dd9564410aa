import { LOYALTY_TIERS } from '@calendula/domain/bonuses.js';
import { WEEKDAYS } from '@calendula/domain/openingHours.js';
import {
  ACTIVE_ORDER_STATUSES,
  FULFILMENT_STEPS,
  ORDER_STATUSES,
  ORDER_TYPES,
} from '@calendula/domain/orderStatus.js';
import { chatMessageSchema } from '@calendula/domain/schemas/chat.js';
import { PRODUCT_SORTS } from '@calendula/domain/schemas/products.js';
import { LANGUAGES } from '@calendula/domain/schemas/users.js';

// Each key that the code builds at run time, with the values that replace its `*` segments.

const SENDERS = chatMessageSchema.shape.sender.options;
const TIERS = LOYALTY_TIERS.map(({ tier }) => tier);
const DISCOUNT_TYPES = ['percent', 'fixed'];
const LOYALTY_RULES = ['accrual', 'payment', 'tiers', 'coupons', 'expiry'];
const MAIL_SETTINGS = ['orderMailEnabled', 'bonusMailEnabled'];
const CLIENT_ERROR_CODES = [
  'NETWORK_ERROR',
  'TIMEOUT',
  'SERVER_ERROR',
  'INVALID_RESPONSE',
  'SESSION_CHANGED',
];

export const APP_DYNAMIC_KEYS = {
  'addresses.form.point.*': [
    'missing',
    'inside',
    'outside',
    'unchecked',
    'noDelivery',
  ],
  'calendar.courses.progress.*': ['upcoming', 'active', 'finished'],
  'calendar.day.status.*': [
    'empty',
    'pending',
    'partial',
    'taken',
    'skipped',
    'overdue',
  ],
  'calendar.dose.status.*': ['upcoming', 'due', 'overdue', 'taken', 'skipped'],
  'cart.line.noStock.*': ORDER_TYPES,
  'cart.line.otherPharmacy.*': ORDER_TYPES,
  'cart.line.partialStock.*': ORDER_TYPES,
  'cart.types.*': ORDER_TYPES,
  'catalog.filters.*': ['atFavorite', 'atPharmacy'],
  'catalog.sort.*': PRODUCT_SORTS,
  'chat.delivery.*': ['queued', 'sent', 'failed'],
  'chat.photo.errors.*': ['PERMISSION_DENIED', 'UNAVAILABLE'],
  'chat.sender.*': SENDERS,
  'checkout.payment.*': ORDER_TYPES,
  'common.date.deadlineWeekdays.*': WEEKDAYS,
  'common.language.*': LANGUAGES,
  'errors.*': [...CLIENT_ERROR_CODES, 'STORAGE_ERROR'],
  'loyalty.history.orderTypes.*': ['accrual', 'payment', 'refund'],
  'loyalty.history.types.*': ['accrual', 'payment', 'expiry'],
  'loyalty.rules.*.text': LOYALTY_RULES,
  'loyalty.rules.*.title': LOYALTY_RULES,
  'loyalty.tier.names.*': TIERS,
  'loyalty.tier.next.*': TIERS.slice(1),
  'orderNotifications.*': ORDER_STATUSES,
  'orders.amountDue.*': ORDER_TYPES,
  'orders.headlines.*': ACTIVE_ORDER_STATUSES,
  'orders.nextSteps.*': ORDER_STATUSES,
  'orders.statuses.*': ORDER_STATUSES,
  'pharmacies.onWeekday.*': WEEKDAYS,
  'pharmacies.shortWeekdays.*': WEEKDAYS,
  'pharmacies.status.*': [
    'open24h',
    'open',
    'closingSoon',
    'break',
    'closed',
    'unknown',
  ],
  'pharmacies.weekdays.*': WEEKDAYS,
  'product.availability.*': [
    'atFavorite',
    'atPharmacy',
    'anywhere',
    'elsewhere',
    'none',
  ],
  'product.facts.*': [
    'activeIngredient',
    'form',
    'dosage',
    'packSize',
    'manufacturer',
  ],
  'profile.notifications.*.subtitle': MAIL_SETTINGS,
  'profile.notifications.*.title': MAIL_SETTINGS,
};

export const CONSOLE_DYNAMIC_KEYS = {
  'account.roles.*': ['admin', 'pharmacist'],
  'chat.signatures.*': SENDERS,
  // The console never calls formatDeadline.
  'common.date.deadlineWeekdays.*': [],
  'common.language.*': LANGUAGES,
  'coupons.columns.*': ['coupon', 'discount', 'validUntil', 'redemptionCount'],
  'coupons.discountTypes.*': DISCOUNT_TYPES,
  'coupons.fields.*': DISCOUNT_TYPES,
  'errors.*': CLIENT_ERROR_CODES,
  'hours.modes.*': ['open', 'closed'],
  'navigation.*': ['orders', 'chat', 'promotions', 'coupons', 'hours'],
  'orders.cancellation.presets.*': [
    'outOfStock',
    'noPrescription',
    'customerRequest',
    'unreachable',
  ],
  'orders.facts.*': ORDER_TYPES,
  'orders.handover.*.done': ORDER_TYPES,
  'orders.handover.*.submit': ORDER_TYPES,
  'orders.handover.*.title': ORDER_TYPES,
  'orders.nextSteps.*.*': ORDER_TYPES.flatMap(type =>
    FULFILMENT_STEPS[type].slice(0, -1).map(status => `${type}.${status}`),
  ),
  'orders.outcomes.*': ['cancelled', 'expired'],
  'orders.sections.*': ACTIVE_ORDER_STATUSES,
  'orders.statuses.*': ORDER_STATUSES,
  'orders.views.*': ['queue', 'finished'],
  // The name of a form field, not a key.
  'products.*.promoPriceKopecks': [],
  'promotions.columns.*': ['banner', 'promotion', 'period'],
  'promotions.states.*': ['scheduled', 'running', 'ended'],
};

export function expandDynamicKeys(dynamicKeys) {
  return Object.entries(dynamicKeys).flatMap(([pattern, values]) =>
    values.map(value => pattern.replace(/\*(\.\*)*/, value)),
  );
}
