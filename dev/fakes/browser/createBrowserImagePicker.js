import { DeviceError } from '../../../src/services/DeviceError';
import { createFakeImagePicker } from '../createFakeImagePicker';

// A queued image is a data URI in localStorage, whose quota is about 5 MB.
const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

function selectFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function convertToJpeg(file) {
  const bitmap = await createImageBitmap(file).catch(error => {
    throw new DeviceError('FAILED', error.message);
  });
  const scale = Math.min(
    1,
    MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );

  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);

  return {
    uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY),
    width: canvas.width,
    height: canvas.height,
    type: 'image/jpeg',
    name: `${crypto.randomUUID()}.jpg`,
  };
}

export function createBrowserImagePicker() {
  return {
    ...createFakeImagePicker(),

    async pickImage() {
      const file = await selectFile();

      return file ? convertToJpeg(file) : null;
    },
  };
}
