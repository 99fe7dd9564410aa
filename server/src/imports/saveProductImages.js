import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PRODUCT_IMAGE_COUNT } from '@calendula/domain/schemas/products.js';
import { CommandError } from '../platform/command.js';
import { ApiError } from '../platform/errors.js';
import { savePublicImage } from '../platform/media.js';
import { quoteValue } from './createImportReport.js';
import { ValueError } from './values/text.js';

const MAX_IMAGE_FILE_MEGABYTES = 30;
const WORKER_COUNT = 4;

// A comma separates paths only after an extension, since «Капли 0,1%.jpg» is one name.
const PATH_SEPARATOR_PATTERN = /[;|\n]|(?<=\.[a-z]{3,4}) ?,/i;

function splitPaths(text) {
  return text
    .split(PATH_SEPARATOR_PATTERN)
    .map(part => part.trim().replaceAll('\\', '/'))
    .filter(Boolean);
}

function assertInsideDirectory(directory, filePath) {
  const relativePath = path.relative(directory, filePath);

  if (
    relativePath.split(path.sep)[0] === '..' ||
    path.isAbsolute(relativePath)
  ) {
    throw new ValueError("it is outside the import file's directory");
  }
}

async function readImageFile(directory, relativePath) {
  const requestedPath = path.resolve(directory, relativePath);
  assertInsideDirectory(directory, requestedPath);

  // A symbolic link may lead outside as well.
  const filePath = await realpath(requestedPath);
  assertInsideDirectory(directory, filePath);

  const stats = await stat(filePath);
  if (!stats.isFile() || stats.size > MAX_IMAGE_FILE_MEGABYTES * 2 ** 20) {
    throw new ValueError(
      `it must be a file of at most ${MAX_IMAGE_FILE_MEGABYTES} MB`,
    );
  }
  return readFile(filePath);
}

/** Returns a function that stores each file once, however many products share it. */
function createImageSaver(directory, mediaDirectory) {
  const resultsByPath = new Map();

  return function saveImage(relativePath) {
    if (!resultsByPath.has(relativePath)) {
      resultsByPath.set(
        relativePath,
        readImageFile(directory, relativePath).then(bytes =>
          savePublicImage({ mediaDirectory, collection: 'products', bytes }),
        ),
      );
    }
    return resultsByPath.get(relativePath);
  };
}

async function saveRecordImages(table, record, saveImage) {
  const relativePaths = splitPaths(record.values.images);
  if (relativePaths.length > MAX_PRODUCT_IMAGE_COUNT) {
    table.addError(
      record,
      'images',
      `has ${relativePaths.length} images; the limit is ${MAX_PRODUCT_IMAGE_COUNT}`,
    );
    return [];
  }

  const images = new Set();
  for (const relativePath of relativePaths) {
    try {
      images.add(await saveImage(relativePath));
    } catch (error) {
      if (!(
        error instanceof ValueError ||
        error instanceof ApiError ||
        error.syscall
      )) {
        throw error;
      }
      table.addError(
        record,
        'images',
        `cannot import the image ${quoteValue(relativePath)}: ${error.message}`,
      );
    }
  }
  return [...images];
}

/** Stores the images that `records` name, and returns a Map from each sku to its API paths. */
export async function saveProductImages({
  config,
  file,
  table,
  records,
  onProgress,
}) {
  if (!config.mediaDirectory) {
    throw new CommandError(
      "The file names images: set MEDIA_DIRECTORY to the server's media directory.",
    );
  }

  const saveImage = createImageSaver(
    await realpath(path.dirname(file.path)),
    config.mediaDirectory,
  );
  const imagesBySku = new Map();
  const sharedIterator = records.values();

  async function runWorker() {
    for (const record of sharedIterator) {
      imagesBySku.set(
        record.values.sku,
        await saveRecordImages(table, record, saveImage),
      );
      onProgress({ stage: 'images', count: imagesBySku.size });
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return imagesBySku;
}
