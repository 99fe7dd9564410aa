import { DeviceError } from '../../src/services/DeviceError';

const SAMPLE_IMAGE = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAEAAAAAwCAMAAACWlYwtAAAAA1BMVEX/mj5TLXYMAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAGklEQVRIie3BgQAAAADDoPlTX+AIVQEAAHQNDDAAAWReGocAAAAASUVORK5CYII=',
  width: 64,
  height: 48,
  type: 'image/png',
};

/** Its images have data URIs, so they survive a restart with the stored state. */
export function createFakeImagePicker() {
  const storedNames = new Set();
  const nextResults = [];
  let imageCount = 0;

  return {
    async pickImage() {
      const result =
        nextResults.length > 0 ? nextResults.shift() : SAMPLE_IMAGE;
      if (result instanceof DeviceError) {
        throw result;
      }
      if (!result) {
        return null;
      }

      imageCount += 1;
      const image = { name: `photo-${imageCount}.png`, ...result };
      storedNames.add(image.name);

      return image;
    },
    getImageUri: image => image.uri,
    createUploadPart({ uri, name, type }) {
      const bytes = Uint8Array.from(atob(uri.split(',')[1]), character =>
        character.charCodeAt(0),
      );

      return new File([bytes], name, { type });
    },
    async deleteImage(image) {
      storedNames.delete(image.name);
    },
    async deleteAllImages() {
      storedNames.clear();
    },

    /** A null image stands for a cancelled picker. */
    setNextImage(image) {
      nextResults.push(image);
    },
    setNextError(code) {
      nextResults.push(
        new DeviceError(code, `Image picker failed with ${code}`),
      );
    },
    getStoredImageNames: () => [...storedNames],
  };
}
