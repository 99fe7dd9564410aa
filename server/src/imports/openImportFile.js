import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { compose } from 'node:stream';
import { createGunzip } from 'node:zlib';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import { CommandError } from '../platform/command.js';

const BYTES_PER_MEGABYTE = 2 ** 20;
const CHUNK_SIZE_BYTES = 2 ** 16;
const SAMPLE_CHUNK_COUNT = 2;
const ENCODINGS = ['UTF-8', 'windows-1251', 'UTF-16LE', 'UTF-16BE'];

function createByteStream(filePath) {
  const stream = createReadStream(filePath, {
    highWaterMark: CHUNK_SIZE_BYTES,
  });

  return /\.gz$/i.test(filePath)
    ? compose(stream, createGunzip({ chunkSize: CHUNK_SIZE_BYTES }))
    : stream;
}

/** Checks the unpacked size, and samples the first text that is not ASCII, however late it starts. */
async function scanContent(filePath, assertSize) {
  const sampleChunks = [];
  let head;
  let sizeBytes = 0;

  for await (const chunk of createByteStream(filePath)) {
    head ??= chunk;
    sizeBytes += chunk.length;
    assertSize(sizeBytes);

    if (
      sampleChunks.length < SAMPLE_CHUNK_COUNT &&
      (sampleChunks.length > 0 || !isAscii(chunk))
    ) {
      sampleChunks.push(chunk);
    }
  }

  if (sizeBytes === 0) {
    throw new CommandError('The file is empty.');
  }
  return {
    head,
    sample: sampleChunks.length > 0 ? Buffer.concat(sampleChunks) : head,
  };
}

async function inspectFile(filePath, assertSize) {
  try {
    const stats = await stat(filePath);
    if (!stats.isFile()) {
      throw new CommandError(`${filePath} is not a regular file.`);
    }
    assertSize(stats.size);

    return await scanContent(filePath, assertSize);
  } catch (error) {
    if (error.code?.startsWith('Z_')) {
      throw new CommandError(
        `The gzip file is truncated or damaged: ${error.message}.`,
      );
    }
    throw error.syscall
      ? new CommandError(`Cannot read the file: ${error.message}.`)
      : error;
  }
}

/** Opens a file, gzipped or not, that holds at most `maxMegabytes` when unpacked. `head` is its first bytes. */
export async function openImportFile(filePath, maxMegabytes) {
  function assertSize(sizeBytes, formatMaxMegabytes = Infinity) {
    const limitMegabytes = Math.min(maxMegabytes, formatMaxMegabytes);
    if (sizeBytes > limitMegabytes * BYTES_PER_MEGABYTE) {
      throw new CommandError(
        `The file is too large: the size limit is ${limitMegabytes} MB, unpacked.`,
      );
    }
  }

  const { head, sample } = await inspectFile(filePath, assertSize);

  return {
    path: filePath,
    head,
    assertSize,
    readBytes: () => createByteStream(filePath),

    async *readText() {
      const { encoding } = jschardet.detect(sample, {
        detectEncodings: ENCODINGS,
        minimumThreshold: 0,
      });
      if (!encoding) {
        throw new CommandError(
          `The file is not text in one of the encodings ${ENCODINGS.join(', ')}.`,
        );
      }

      const decoder = iconv.getDecoder(encoding);
      for await (const chunk of createByteStream(filePath)) {
        yield decoder.write(chunk);
      }
      yield decoder.end() ?? '';
    },
  };
}
