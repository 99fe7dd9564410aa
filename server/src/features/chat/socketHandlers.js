import { messageInputSchema } from '@calendula/domain/schemas/chat.js';
import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import { createErrorResponse } from '../../platform/errorResponses.js';
import { ApiError, parseInput } from '../../platform/errors.js';
import { assertAuthenticated } from '../../platform/guards.js';
import { calculateSha256 } from '../../platform/secrets.js';
import { findSessionByAccessToken } from '../auth/sessionQueries.js';
import { findUser } from '../users/queries.js';
import { sendMessage } from './messages.js';

const MESSAGE_LIMIT = {
  name: 'chatMessage',
  maxCount: 1000,
  windowSeconds: 600,
};
const MAX_PENDING_EVENT_COUNT = 500;

// A socket outlives its handshake, so its token is checked again for every event.
async function authenticateSender({ pool, clock }, socket) {
  if (!socket.data.user) {
    throw new ApiError(403, 'FORBIDDEN', 'message:send needs a customer token');
  }

  const session = await findSessionByAccessToken(pool, {
    accessTokenHash: calculateSha256(socket.handshake.auth.token),
    now: clock.getNow(),
  });
  return assertAuthenticated(session && (await findUser(pool, session.userId)));
}

function createErrorAck({ logger }, error, language = DEFAULT_LANGUAGE) {
  return createErrorResponse(error, { language, logger }).body;
}

/** Resolves to the ack, `{message}` or `{error}`. Never rejects. */
async function processSendEvent(context, socket, payload) {
  let user;

  try {
    user = await authenticateSender(context, socket);
    await context.rateLimiter.countAttempt(MESSAGE_LIMIT, user.id);
    const input = parseInput(messageInputSchema, payload);

    return { message: await sendMessage(context, { userId: user.id, input }) };
  } catch (error) {
    return createErrorAck(context, error, user?.language);
  }
}

/** Processes a socket's events one at a time, so that messages are stored in the order sent. */
function createEventQueue(context, socket) {
  let lastAck = Promise.resolve();
  let pendingCount = 0;

  return async function enqueueEvent(payload) {
    if (pendingCount >= MAX_PENDING_EVENT_COUNT) {
      return createErrorAck(
        context,
        new ApiError(
          429,
          'RATE_LIMITED',
          `${pendingCount} events are pending`,
          { retryAfterSeconds: 1 },
        ),
      );
    }

    pendingCount += 1;
    lastAck = lastAck.then(() => processSendEvent(context, socket, payload));
    const ack = await lastAck;
    pendingCount -= 1;
    return ack;
  };
}

export function registerChatSocketHandlers(io, context) {
  io.on('connection', socket => {
    const enqueueEvent = createEventQueue(context, socket);

    socket.on('message:send', async (...args) => {
      const sendAck = typeof args.at(-1) === 'function' ? args.pop() : null;

      const ack = await enqueueEvent(args[0]);
      sendAck?.(ack);

      // The disconnection makes the app refresh its token and connect again.
      if (ack.error?.code === 'UNAUTHORIZED') {
        socket.disconnect();
      }
    });
  });
}
