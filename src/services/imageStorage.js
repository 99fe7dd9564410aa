import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** iOS moves the app's container on each update, so a path is derived from the name on every use. */
function getDirectoryPath() {
  return `${fs.dirs.DocumentDir}/attachments`;
}

function getImagePath({ name }) {
  return `${getDirectoryPath()}/${name}`;
}

async function createDirectory() {
  if (!(await fs.exists(getDirectoryPath()))) {
    await fs.mkdir(getDirectoryPath());
  }
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(getDirectoryPath());
  }
}

async function deletePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export function getImageUri(image) {
  return `file://${getImagePath(image)}`;
}

/** Moves a picked file out of the cache, which the system may clear before a queued upload. */
export async function storeImage(temporaryUri) {
  const temporaryPath = decodeURI(temporaryUri.replace('file://', ''));
  const name = temporaryPath.split('/').pop();

  await createDirectory();
  await fs.mv(temporaryPath, getImagePath({ name }));

  return { name, uri: getImageUri({ name }) };
}

export function deleteImage(image) {
  return deletePath(getImagePath(image));
}

export function deleteAllImages() {
  return deletePath(getDirectoryPath());
}
