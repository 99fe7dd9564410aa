import path from 'node:path';

const GENERATED_DATA_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../.data',
);

export const ARTWORK_DIRECTORY = path.join(import.meta.dirname, 'artwork');
export const SOURCE_DATA_DIRECTORY = path.join(import.meta.dirname, 'data');
export const IMAGE_CACHE_DIRECTORY = path.join(
  GENERATED_DATA_DIRECTORY,
  '.sample-images',
);

export function getMediaDirectory(databaseUrl) {
  return path.join(GENERATED_DATA_DIRECTORY, new URL(databaseUrl).pathname);
}
