import { createTaskQueue } from '../../utils/createTaskQueue';

// At most 900 KB in UTF-8. Android cannot read an AsyncStorage value over 2 MB.
const MAX_CHUNK_LENGTH = 300_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;
const SLOTS = ['chunks-a', 'chunks-b'];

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

function getChunkKey(key, slot, index) {
  return `${key}:${slot}:${index}`;
}

/**
 * Stores a value of any length. A long one is written in chunks to the unused one of two slots,
 * and only then does `key` name that slot, so an interrupted write keeps the previous value.
 */
export function createChunkedStorage(storage) {
  const enqueueTask = createTaskQueue();

  async function readChunks(key, slot, index = 0) {
    const chunk = await storage.getItem(getChunkKey(key, slot, index));

    return chunk === null
      ? []
      : [chunk, ...(await readChunks(key, slot, index + 1))];
  }

  // In descending order, so that an interruption leaves no chunk after a gap.
  async function removeChunks(key, slot) {
    const { length } = await readChunks(key, slot);

    for (let index = length - 1; index >= 0; index -= 1) {
      await storage.removeItem(getChunkKey(key, slot, index));
    }
  }

  /** Resolves with the slot that holds the chunks. */
  async function writeChunks(key, value) {
    const storedValue = await storage.getItem(key);
    const slot = SLOTS.find(name => name !== storedValue);

    await removeChunks(key, slot);
    for (const [index, chunk] of splitIntoChunks(value).entries()) {
      await storage.setItem(getChunkKey(key, slot, index), chunk);
    }

    return slot;
  }

  async function readValue(key) {
    const storedValue = await storage.getItem(key);

    return SLOTS.includes(storedValue)
      ? (await readChunks(key, storedValue)).join('')
      : storedValue;
  }

  async function writeValue(key, value) {
    const storedValue =
      value.length > MAX_CHUNK_LENGTH ? await writeChunks(key, value) : value;
    await storage.setItem(key, storedValue);

    const unusedSlots = SLOTS.filter(slot => slot !== storedValue);
    await Promise.all(unusedSlots.map(slot => removeChunks(key, slot)));
  }

  return {
    getItem: key => enqueueTask(() => readValue(key)),
    setItem: (key, value) => enqueueTask(() => writeValue(key, value)),
  };
}
