import './support/mockDeviceLibraries';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createFakePermission } from '../../../dev/fakes/createFakePermission';
import { createImagePicker } from '../../../src/services/createImagePicker';

const ASSET = {
  uri: 'file:///tmp%20files/A1.jpg',
  width: 1536,
  height: 2048,
  type: 'image/jpg',
};

function createPicker({
  response = { assets: [ASSET] },
  cameraStatus = 'granted',
  hasFiles = false,
} = {}) {
  BlobUtil.fs.dirs.DocumentDir = '/container-1/Documents';
  BlobUtil.fs.exists.mockResolvedValue(hasFiles);
  launchCamera.mockResolvedValue(response);
  launchImageLibrary.mockResolvedValue(response);

  return createImagePicker({
    camera: createFakePermission({ initialStatus: cameraStatus }),
  });
}

test.each(['camera', 'gallery'])(
  'returns the stored JPEG from the %s',
  async source => {
    expect(await createPicker().pickImage(source)).toEqual({
      uri: 'file:///container-1/Documents/attachments/A1.jpg',
      name: 'A1.jpg',
      type: 'image/jpeg',
      width: 1536,
      height: 2048,
    });
  },
);

test('moves the picked file out of the temporary directory', async () => {
  await createPicker().pickImage('gallery');

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
    '/tmp files/A1.jpg',
    '/container-1/Documents/attachments/A1.jpg',
  );
});

test('excludes picked images from iOS backups', async () => {
  await createPicker().pickImage('gallery');

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/container-1/Documents/attachments',
  );
});

test('uploads from the new container after an iOS update', async () => {
  const picker = createPicker();
  const image = await picker.pickImage('gallery');

  BlobUtil.fs.dirs.DocumentDir = '/container-2/Documents';

  expect(picker.createUploadPart(image)).toEqual({
    uri: 'file:///container-2/Documents/attachments/A1.jpg',
    name: 'A1.jpg',
    type: 'image/jpeg',
  });
});

test('returns null when the user cancels', async () => {
  expect(
    await createPicker({ response: { didCancel: true } }).pickImage('gallery'),
  ).toBeNull();
});

test('does not open the camera without its permission', async () => {
  await expect(
    createPicker({ cameraStatus: 'denied' }).pickImage('camera'),
  ).rejects.toMatchObject({
    code: 'PERMISSION_DENIED',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['permission', 'PERMISSION_DENIED'],
  ['camera_unavailable', 'UNAVAILABLE'],
  ['others', 'FAILED'],
])('reports the picker error %s as %s', async (errorCode, expected) => {
  await expect(
    createPicker({ response: { errorCode } }).pickImage('camera'),
  ).rejects.toMatchObject({ code: expected });
});

test('deletes a stored image', async () => {
  await createPicker({ hasFiles: true }).deleteImage({ name: 'A1.jpg' });

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(
    '/container-1/Documents/attachments/A1.jpg',
  );
});

test('deletes nothing when no image was ever picked', async () => {
  await createPicker().deleteAllImages();

  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});
