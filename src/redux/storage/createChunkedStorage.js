import { createTaskQueue } from '../../utils/createTaskQueue';

// At most 900 KB in UTF-8. Android cannot read an AsyncStorage value over 2 MB.
const MAX_CHUNK_LENGTH = 300_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(text) {
  const chunks = [];

  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair cannot be encoded as UTF-8.
    const splitsPair = text.codePointAt(end - 1) > MAX_SINGLE_UNIT_CODE_POINT;

    chunks.push(text.slice(start, splitsPair ? end - 1 : end));
  }

  return chunks;
}

function getChunkKey(key, index) {
  return `${key}:${index}`;
}

/** Stores a value of any length: `key` holds the chunk count, and `key:index` each chunk. */
export function createChunkedStorage(storage) {
  const enqueueTask = createTaskQueue();

  async function listChunkKeys(key) {
    const length = Number(await storage.getItem(key));

    return Array.from({ length }, (_, index) => getChunkKey(key, index));
  }

  async function readValue(key) {
    const chunkKeys = await listChunkKeys(key);
    const chunks = await Promise.all(
      chunkKeys.map(chunkKey => storage.getItem(chunkKey)),
    );

    return chunks.length > 0 && !chunks.includes(null) ? chunks.join('') : null;
  }

  // An interrupted write leaves a chunk absent, so it never reads as a mix of two values.
  async function writeValue(key, value) {
    const chunks = splitIntoChunks(value);
    const previousKeys = await listChunkKeys(key);

    await Promise.all(
      previousKeys.map(chunkKey => storage.removeItem(chunkKey)),
    );
    await storage.setItem(key, String(chunks.length));
    await Promise.all(
      chunks.map((chunk, index) =>
        storage.setItem(getChunkKey(key, index), chunk),
      ),
    );
  }

  return {
    getItem: key => enqueueTask(() => readValue(key)),
    setItem: (key, value) => enqueueTask(() => writeValue(key, value)),
  };
}
