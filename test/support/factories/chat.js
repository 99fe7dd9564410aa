import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { saveAttachment } from '../../../server/src/features/chat/attachments.js';
import { sendMessage } from '../../../server/src/features/chat/messages.js';

/** Sends a message as `customer`, or as the pharmacist if `staff` is given. */
export function createTestMessage(server, { customer, staff, ...input }) {
  return sendMessage(server.context, {
    userId: customer.id,
    staff,
    input: { clientId: randomUUID(), text: 'Здравствуйте', ...input },
  });
}

export function createTestReply(server, options) {
  return createTestMessage(server, { ...options, staff: { id: randomUUID() } });
}

/** Sends the replies «Ответ 1» to «Ответ `count`». */
export async function createTestReplies(server, { customer, count }) {
  const replies = [];
  for (let number = 1; number <= count; number += 1) {
    replies.push(
      await createTestReply(server, { customer, text: `Ответ ${number}` }),
    );
  }
  return replies;
}

/** Returns `{attachment, width, height}`. */
export async function createTestAttachment(server, { customer }) {
  const bytes = await sharp({
    create: { width: 64, height: 48, channels: 3, background: 'orange' },
  })
    .png()
    .toBuffer();

  return saveAttachment(server.context, { userId: customer.id, bytes });
}
