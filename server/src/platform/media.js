import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import multer from 'multer';
import sharp from 'sharp';
import { ApiError } from './errors.js';
import { calculateSha256 } from './secrets.js';

const MAX_IMAGE_MEGABYTES = 10;
const MAX_IMAGE_MEGAPIXELS = 50;
const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const PUBLIC_IMAGE_SIZES_PX = { list: 320, full: 1200 };

sharp.cache(false);

/** Re-encodes an image as upright WebP without metadata. Returns `{data, info: {width, height}}`. */
export async function encodeImage(bytes, maxSizePx) {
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

    return await image
      .autoOrient()
      .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 85, effort: 2 })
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

/**
 * Stores an image that anyone may read, and returns `/media/<collection>/<hash>-full.webp`.
 * The list size is beside it, as `<hash>-list.webp`.
 */
export async function savePublicImage({ mediaDirectory, collection, bytes }) {
  const imageId = calculateSha256(bytes).toString('hex').slice(0, 32);

  for (const [sizeName, sizePx] of Object.entries(PUBLIC_IMAGE_SIZES_PX)) {
    const { data } = await encodeImage(bytes, sizePx);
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

const parseUpload = multer({
  limits: { fileSize: MAX_IMAGE_MEGABYTES * 2 ** 20, files: 1, fields: 10 },
}).single('file');

/** Returns the bytes of the multipart field `file`. */
export async function readUploadedFile(request, response) {
  const error = await new Promise(resolve =>
    parseUpload(request, response, resolve),
  );

  if (error?.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(413, 'IMAGE_TOO_LARGE', error.message, {
      maxMegabytes: MAX_IMAGE_MEGABYTES,
    });
  }
  if (error || !request.file) {
    throw new ApiError(
      400,
      'FILE_REQUIRED',
      error?.message ?? 'The multipart field "file" is missing',
    );
  }
  return request.file.buffer;
}
