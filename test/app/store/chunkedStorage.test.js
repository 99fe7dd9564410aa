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

  expect(await deviceStorage.getItem('key:1')).toBe('\u{1F48A}b');
});

test('keeps nothing of a longer value that was still being written', async () => {
  const { deviceStorage, storage } = createStorages();

  await Promise.all([
    storage.setItem('key', THREE_CHUNK_TEXT),
    storage.setItem('key', 'short'),
  ]);

  expect(deviceStorage.getEntries()).toEqual({ key: '1', 'key:0': 'short' });
});

test('returns null when a chunk is absent', async () => {
  const { deviceStorage, storage } = createStorages();
  await storage.setItem('key', THREE_CHUNK_TEXT);

  await deviceStorage.removeItem('key:1');

  expect(await storage.getItem('key')).toBeNull();
});
