import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import sharp from 'sharp';
import { CommandError } from './command.js';
import { ApiError } from './errors.js';
import { calculateSha256 } from './secrets.js';

const MAX_IMAGE_MEGAPIXELS = 50;
const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const PUBLIC_IMAGE_SIZES_PX = { list: 320, full: 1200 };

sharp.cache(false);

// WebP is smaller and keeps transparency; JPEG encodes five times as fast.
const ENCODERS = {
  webp: image => image.webp({ quality: 85, effort: 2 }),
  jpeg: image =>
    image
      .flatten({ background: 'white' })
      .jpeg({ quality: 85, optimiseCoding: false }),
};

/** Re-encodes an image upright and without metadata. Returns `{data, info: {width, height}}`. */
export async function encodeImage(bytes, maxSizePx, outputFormat) {
  try {
    const image = sharp(bytes, {
      limitInputPixels: MAX_IMAGE_MEGAPIXELS * 1e6,
      failOn: 'error',
    });
    const { format } = await image.metadata();
    if (!IMAGE_FORMATS.includes(format)) {
      throw new Error(
        `format must be one of ${IMAGE_FORMATS}, received ${format}`,
      );
    }

    return await ENCODERS[outputFormat](image)
      .autoOrient()
      .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw error.message.includes('pixel limit')
      ? new ApiError(413, 'IMAGE_TOO_MANY_PIXELS', error.message, {
          maxMegapixels: MAX_IMAGE_MEGAPIXELS,
        })
      : new ApiError(415, 'IMAGE_UNREADABLE', error.message);
  }
}

/** Writes through a temporary file, so that a reader never gets a partial one. */
export async function writeMediaFile(filePath, data) {
  const temporaryPath = `${filePath}.${randomUUID()}`;

  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}

/** Creates `mediaDirectory` if necessary, and throws a CommandError unless a file can be written there. */
export async function prepareMediaDirectory(mediaDirectory) {
  const probePath = path.join(mediaDirectory, `.probe-${randomUUID()}`);

  try {
    await writeMediaFile(probePath, '');
    await rm(probePath);
  } catch (error) {
    throw new CommandError(
      `Cannot write to ${mediaDirectory}: ${error.code}. Set MEDIA_DIRECTORY to a writable directory.`,
    );
  }
}

/**
 * Stores an image that anyone may read, and returns `/media/<collection>/<hash>-full.webp`.
 * The list size is beside it, as `<hash>-list.webp`.
 */
export async function savePublicImage({ mediaDirectory, collection, bytes }) {
  const imageId = calculateSha256(bytes).toString('hex').slice(0, 32);

  for (const [sizeName, sizePx] of Object.entries(PUBLIC_IMAGE_SIZES_PX)) {
    const { data } = await encodeImage(bytes, sizePx, 'webp');
    await writeMediaFile(
      path.join(
        mediaDirectory,
        'public',
        collection,
        `${imageId}-${sizeName}.webp`,
      ),
      data,
    );
  }
  return `/media/${collection}/${imageId}-full.webp`;
}

/** The directory of a customer's private files. Account deletion removes it whole. */
export function getUserMediaDirectory(mediaDirectory, userId) {
  return path.join(mediaDirectory, 'users', userId);
}

export function servePublicImages(mediaDirectory) {
  // A file is named by the hash of its content, so it never changes.
  return express.static(path.join(mediaDirectory, 'public'), {
    immutable: true,
    maxAge: '1y',
    index: false,
    redirect: false,
  });
}
