import { ApiError } from './errors.js';

// The auth feature sets `request.user` and `request.staff` from the bearer token.

/** Returns `principal` (a user, a session or a staff member), or throws a 401 if there is none. */
export function assertAuthenticated(principal) {
  if (!principal) {
    throw new ApiError(
      401,
      'UNAUTHORIZED',
      'The token is missing, unknown or expired',
    );
  }
  return principal;
}

export function requireUser(request, response, next) {
  assertAuthenticated(request.user);
  next();
}

/** Returns middleware that admits an admin and the other `roles`. */
export function requireStaff(...roles) {
  const allowedRoles = ['admin', ...roles];

  return function checkStaffRole({ user, staff }, response, next) {
    assertAuthenticated(user ?? staff);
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
