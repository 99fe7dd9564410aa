import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { CommandError } from '../../platform/command.js';
import { formatIssue } from '../createImportReport.js';
import { MAX_HEADER_ROW_NUMBER } from './header.js';

const DELIMITERS = [';', '\t', ',', '|'];
const MAX_ROW_LENGTH = 1_000_000;

/** Streams Papa's result for each chunk. Papa's own stream yields single rows and drops quoting errors. */
function createResultStream(file, dialect) {
  const textStream = Readable.from(file.readText(), { highWaterMark: 1 });
  const resultStream = new Readable({
    objectMode: true,
    highWaterMark: 2,
    read: () => textStream.resume(),
  });
  let readLength = 0;

  resultStream.on('close', () => textStream.destroy());
  textStream.on('data', text => {
    readLength += text.length;
  });
  Papa.parse(textStream, {
    ...dialect,
    chunk({ data, errors, meta }) {
      const result = {
        rows: data,
        errors,
        pendingLength: readLength - meta.cursor,
        isAfterLastLineBreak: textStream.readableEnded,
      };
      if (!resultStream.push(result)) {
        textStream.pause();
      }
    },
    complete: () => resultStream.push(null),
    error: error => resultStream.destroy(error),
  });

  return resultStream;
}

function assertWellFormed({ rows, errors, pendingLength }, firstRowNumber) {
  // An error past `rows` is in an incomplete row, which is parsed again with the next chunk.
  const quoteError = errors.find(error => error.row < rows.length);
  if (quoteError) {
    throw new CommandError(
      formatIssue({
        rowNumber: firstRowNumber + quoteError.row,
        message:
          'a value starts with a quote (") and does not end with one; the file is truncated, or the value must be enclosed in quotes with its own quotes doubled',
      }),
    );
  }

  if (pendingLength > MAX_ROW_LENGTH) {
    throw new CommandError(
      formatIssue({
        rowNumber: firstRowNumber + rows.length,
        message: `is longer than ${MAX_ROW_LENGTH} characters; look for an unclosed quote (")`,
      }),
    );
  }
}

async function* readBatches(file, dialect) {
  let firstRowNumber = 1;

  for await (const result of createResultStream(file, dialect)) {
    assertWellFormed(result, firstRowNumber);
    yield {
      rows: result.rows,
      firstRowNumber,
      isUnterminated: result.isAfterLastLineBreak,
    };
    firstRowNumber += result.rows.length;
  }
}

/** Splitting at LF also reads CRLF and a mix of the two, since cells are trimmed. */
function detectNewline(text) {
  return text.split(/\r(?![\r\n])/).length > text.split('\n').length
    ? '\r'
    : '\n';
}

/** Returns the file's reading under each delimiter that it may have. The header decides between them. */
export async function listCsvSources(file) {
  const texts = file.readText();
  const { value: firstText } = await texts.next();
  await texts.return();

  const declaredDelimiter = /^"?sep=(.)/i.exec(firstText)?.[1];
  const newline = detectNewline(firstText);

  return (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).map(
    delimiter => ({
      isDelimited: true,
      firstRows: Papa.parse(firstText, {
        delimiter,
        newline,
        preview: MAX_HEADER_ROW_NUMBER,
      }).data,
      readBatches: () => readBatches(file, { delimiter, newline }),
    }),
  );
}
