import './support/mockDeviceLibraries';
import { createBrowserImagePicker } from '../../../dev/fakes/browser/createBrowserImagePicker';
import { createFakePushService } from '../../../dev/fakes/createFakePushService';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createNativeServices } from '../../../src/services/createNativeServices';

const nativeServices = createNativeServices();
const fakeServices = createFakeServices({ apiUrl: 'http://localhost' });

function getInterface(service) {
  return {
    type: typeof service,
    members: Object.fromEntries(
      Object.entries(service).map(([name, member]) => [name, typeof member]),
    ),
  };
}

test('the fakes and the adapters provide the same services', () => {
  expect(Object.keys(fakeServices).sort()).toEqual(
    Object.keys(nativeServices).sort(),
  );
});

test.each([
  ...Object.entries(fakeServices),
  ['push', createFakePushService(fakeServices)],
  ['imagePicker', createBrowserImagePicker()],
])('the %s fake has every member of its adapter (%#)', (name, fake) => {
  expect(getInterface(fake)).toMatchObject(getInterface(nativeServices[name]));
});

describe.each([
  ['adapter', nativeServices],
  ['fake', fakeServices],
])('the %s', (implementation, { keyValueStorage, socket }) => {
  test('returns a stored value', async () => {
    await keyValueStorage.setItem('language', 'ru');

    expect(await keyValueStorage.getItem('language')).toBe('ru');
  });

  test('returns null for a removed key', async () => {
    await keyValueStorage.setItem('cart', '[]');
    await keyValueStorage.removeItem('cart');

    expect(await keyValueStorage.getItem('cart')).toBeNull();
  });

  test('does not connect the socket on creation', () => {
    expect(socket.active).toBe(false);
  });
});
