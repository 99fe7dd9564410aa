import multer from 'multer';
import pLimit from 'p-limit';
import { ApiError } from './errors.js';

const MAX_IMAGE_MEGABYTES = 10;

// Decoding an image takes tens of megabytes and a thread of the pool that also reads files.
const runSerially = pLimit(1);

const parseUpload = multer({
  limits: { fileSize: MAX_IMAGE_MEGABYTES * 2 ** 20, files: 1, fields: 10 },
}).single('file');

/** Reads the multipart field `file`, and returns `processBytes(bytes)`. Uploads are processed one at a time. */
export async function processUpload(request, response, processBytes) {
  const error = await new Promise(resolve =>
    parseUpload(request, response, resolve),
  );

  if (error?.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(413, 'IMAGE_TOO_LARGE', error.message, {
      maxMegabytes: MAX_IMAGE_MEGABYTES,
    });
  }
  if (error || !request.file) {
    throw new ApiError(
      400,
      'FILE_REQUIRED',
      error?.message ?? 'The multipart field "file" is missing',
    );
  }
  return runSerially(processBytes, request.file.buffer);
}
