import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound } from '../../platform/errors.js';
import { createPage } from '../../platform/paging.js';
import {
  clearWaitingState,
  countWaitingConversations,
  findConversation,
  listConversations,
} from './conversationQueries.js';
import { listLastMessages } from './messageQueries.js';

export async function getConversation(client, conversationId) {
  return assertFound(
    await findConversation(client, conversationId),
    'CONVERSATION_NOT_FOUND',
  );
}

export async function getConversationPage(client, query) {
  const rows = await listConversations(client, {
    ...query,
    limit: query.limit + 1,
  });
  const { items, nextCursor } = createPage(
    rows,
    query.limit,
    row => row.cursor,
  );
  const lastMessages = await listLastMessages(
    client,
    items.map(({ id }) => id),
  );

  return {
    items: items
      .map(({ cursor, ...conversation }) => ({
        ...conversation,
        lastMessage: lastMessages.find(
          message => message.conversationId === conversation.id,
        ),
      }))
      // An account may be deleted between the two queries.
      .filter(conversation => conversation.lastMessage),
    nextCursor,
    waitingCount: await countWaitingConversations(client),
  };
}

/** Takes a conversation that needs no reply out of the queue. `readSequence` is the last message that staff saw. */
export async function resolveConversation(
  { pool, clock, realtime },
  { conversationId, readSequence, staff },
) {
  await runInTransaction(pool, async client => {
    if (!(await clearWaitingState(client, { conversationId, readSequence }))) {
      throw new ApiError(
        409,
        'CONVERSATION_CHANGED',
        `A message follows readSequence ${readSequence}`,
      );
    }

    await recordStaffAction(client, {
      staff,
      action: 'chat.resolve',
      entityId: conversationId,
      now: clock.getNow(),
    });
  });

  realtime.signalStaff('chat:changed');
  return getConversation(pool, conversationId);
}
