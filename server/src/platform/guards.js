import { ApiError } from './errors.js';

// The auth feature sets `request.user` and `request.staff` from the bearer token.

export function createUnauthorizedError() {
  return new ApiError(
    401,
    'UNAUTHORIZED',
    'The token is missing, unknown or expired',
  );
}

export function requireUser(request, response, next) {
  if (!request.user) {
    throw createUnauthorizedError();
  }
  next();
}

/** Returns middleware that admits an admin and the other `roles`. */
export function requireStaff(...roles) {
  const allowedRoles = ['admin', ...roles];

  return function checkStaffRole({ user, staff }, response, next) {
    if (!user && !staff) {
      throw createUnauthorizedError();
    }
    if (!allowedRoles.includes(staff?.role)) {
      throw new ApiError(
        403,
        'FORBIDDEN',
        `The route needs one of the roles: ${allowedRoles}`,
      );
    }
    next();
  };
}

export function canAccessPharmacy(staff, pharmacyId) {
  return staff.isChainWide || staff.pharmacyId === pharmacyId;
}
