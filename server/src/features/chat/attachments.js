import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { addMilliseconds, MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { ATTACHMENT_PATH_PREFIX } from '@calendula/domain/schemas/chat.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound } from '../../platform/errors.js';
import {
  encodeImage,
  getUserMediaDirectory,
  writeMediaFile,
} from '../../platform/media.js';
import {
  clearAttachmentExpiry,
  findAttachment,
  insertAttachment,
} from './attachmentQueries.js';

// The full size keeps the handwriting on a prescription legible.
const FULL_SIZE_PX = 2048;
const PREVIEW_SIZE_PX = 720;
const UNUSED_ATTACHMENT_LIFETIME_MS = MS_PER_DAY;

function getAttachmentDirectory({ mediaDirectory }, { id, userId }) {
  return path.join(getUserMediaDirectory(mediaDirectory, userId), 'chat', id);
}

function getAttachmentFilePath(config, attachment, size) {
  return path.join(getAttachmentDirectory(config, attachment), `${size}.jpg`);
}

export async function saveAttachment(
  { pool, config, clock },
  { userId, bytes },
) {
  const full = await encodeImage(bytes, FULL_SIZE_PX, 'jpeg');
  const preview = await encodeImage(full.data, PREVIEW_SIZE_PX, 'jpeg');
  const { width, height } = full.info;
  const expiresAt = addMilliseconds(
    clock.getNow(),
    UNUSED_ATTACHMENT_LIFETIME_MS,
  );

  // The files are written while the user is locked, so a concurrent account deletion removes them.
  return runInTransaction(pool, async client => {
    const attachment = assertFound(
      await insertAttachment(client, { userId, width, height, expiresAt }),
      'CONVERSATION_NOT_FOUND',
    );
    for (const [size, { data }] of Object.entries({ full, preview })) {
      await writeMediaFile(
        getAttachmentFilePath(config, attachment, size),
        data,
      );
    }

    return {
      attachment: ATTACHMENT_PATH_PREFIX + attachment.id,
      width,
      height,
    };
  });
}

/** Exempts the user's attachment at `attachmentPath` from the purge, and returns its id. */
export async function retainAttachment(client, { attachmentPath, userId }) {
  const attachmentId = attachmentPath.slice(ATTACHMENT_PATH_PREFIX.length);

  return assertFound(
    await clearAttachmentExpiry(client, { attachmentId, userId }),
    'ATTACHMENT_NOT_FOUND',
  ).id;
}

/** Returns JPEG bytes. Staff omit `userId`. */
export async function readAttachment(
  { pool, config },
  { attachmentId, userId, size },
) {
  const attachment = assertFound(
    await findAttachment(pool, { attachmentId, userId }),
    'ATTACHMENT_NOT_FOUND',
  );

  try {
    return await readFile(getAttachmentFilePath(config, attachment, size));
  } catch (error) {
    // The purge job or an account deletion may remove the file after the query.
    throw error.code === 'ENOENT'
      ? new ApiError(
          404,
          'ATTACHMENT_NOT_FOUND',
          `Attachment ${attachmentId} has no file`,
        )
      : error;
  }
}

export function deleteAttachmentFiles(config, attachment) {
  return rm(getAttachmentDirectory(config, attachment), {
    recursive: true,
    force: true,
  });
}
