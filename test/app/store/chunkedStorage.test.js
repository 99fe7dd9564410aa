import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeStorages';
import { createChunkedStorage } from '../../../src/redux/storage/createChunkedStorage';

const THREE_CHUNK_TEXT = 'я'.repeat(700_000);

function createStorages() {
  const deviceStorage = createFakeKeyValueStorage();

  return { deviceStorage, storage: createChunkedStorage(deviceStorage) };
}

test('returns null for a key that was never written', async () => {
  expect(await createStorages().storage.getItem('key')).toBeNull();
});

test('does not split a surrogate pair between chunks', async () => {
  const { deviceStorage, storage } = createStorages();

  await storage.setItem('key', `${'a'.repeat(299_999)}\u{1F48A}b`);

  expect(await deviceStorage.getItem('key:chunks-a:1')).toBe('\u{1F48A}b');
});

test('keeps nothing of a longer value that was still being written', async () => {
  const { deviceStorage, storage } = createStorages();

  await Promise.all([
    storage.setItem('key', THREE_CHUNK_TEXT),
    storage.setItem('key', 'short'),
  ]);

  expect(deviceStorage.getEntries()).toEqual({ key: 'short' });
});

/** Starts to replace a three-chunk value, and ends the process after `operationCount` writes and removals. */
async function interruptWrite(operationCount) {
  const { deviceStorage, storage } = createStorages();
  await storage.setItem('key', THREE_CHUNK_TEXT);

  let remainingCount = operationCount;
  const limitOperation =
    operation =>
    (...args) => {
      remainingCount -= 1;
      return remainingCount < 0
        ? Promise.reject(new Error('Process ended'))
        : operation(...args);
    };
  const write = createChunkedStorage({
    ...deviceStorage,
    setItem: limitOperation(deviceStorage.setItem),
    removeItem: limitOperation(deviceStorage.removeItem),
  }).setItem('key', 'ю'.repeat(800_000));
  await expect(write).rejects.toThrow('Process ended');

  return { deviceStorage, storage };
}

test.each([
  [1, 'я', 700_000],
  [3, 'я', 700_000],
  [4, 'ю', 800_000],
  [6, 'ю', 800_000],
])(
  'a write interrupted after %i operations leaves a whole value of «%s»',
  async (operationCount, letter, length) => {
    const { storage } = await interruptWrite(operationCount);

    const value = await storage.getItem('key');

    expect([...new Set(value), value.length]).toEqual([letter, length]);
  },
);

test.each([2, 5])(
  'removes the chunks of a write interrupted after %i operations',
  async operationCount => {
    const { deviceStorage, storage } = await interruptWrite(operationCount);

    await storage.setItem('key', 'short');

    expect(Object.keys(deviceStorage.getEntries())).toEqual(['key']);
  },
);
