import { getLoyaltyTier } from '@calendula/domain/bonuses.js';
import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import { createErrorResponse } from '../../platform/errorResponses.js';
import { assertAuthenticated } from '../../platform/guards.js';
import { listSocketRooms } from '../../platform/realtime.js';
import { calculateSha256 } from '../../platform/secrets.js';
import { findSessionByAccessToken } from './sessionQueries.js';
import { STAFF_TOKEN_PREFIX } from './staffAccess.js';
import { findStaffAccount, findStaffToken } from './staffQueries.js';

async function findTokenUser({ pool, clock }, accessToken) {
  const session = await findSessionByAccessToken(pool, {
    accessTokenHash: calculateSha256(accessToken),
    now: clock.getNow(),
  });

  return (
    session && {
      id: session.userId,
      sessionId: session.sessionId,
      cardId: session.cardId,
      discountPercent: getLoyaltyTier(session.paidTotalKopecks).discountPercent,
    }
  );
}

/** Returns `{user, staff}`, one of which may be null. A role is read each time, so revocation is immediate. */
async function authenticateToken(context, { token, isRoleNeeded }) {
  let user = null;
  let staff = null;

  if (token.startsWith(STAFF_TOKEN_PREFIX)) {
    staff = await findStaffToken(context.pool, calculateSha256(token));
  } else {
    user = await findTokenUser(context, token);
  }
  if (user && isRoleNeeded) {
    staff = await findStaffAccount(context.pool, user.id);
  }

  assertAuthenticated(user ?? staff);
  return { user, staff };
}

/** An invalid token is a 401 on public routes too: otherwise a customer would get a guest's prices. */
export function createAuthenticator(context) {
  return async function authenticateRequest(request, response, next) {
    const { authorization } = request.headers;
    const { user = null, staff = null } = authorization
      ? await authenticateToken(context, {
          token: authorization.replace(/^Bearer /i, ''),
          isRoleNeeded: request.path.startsWith('/staff/'),
        })
      : {};

    request.user = user;
    request.staff = staff;
    next();
  };
}

/** Sets `socket.data` to `{user, staff}` and joins the socket to its rooms. */
export function registerSocketAuthentication(io, context) {
  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;

    try {
      socket.data = await authenticateToken(context, {
        token: typeof token === 'string' ? token : '',
        isRoleNeeded: true,
      });
      next();
    } catch (error) {
      const { body } = createErrorResponse(error, {
        language: DEFAULT_LANGUAGE,
        logger: context.logger,
      });
      next(Object.assign(new Error(body.error.code), { data: body.error }));
    }
  });

  io.on('connection', socket => socket.join(listSocketRooms(socket.data)));
}
