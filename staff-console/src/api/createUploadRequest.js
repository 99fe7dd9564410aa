const UPLOAD_TIMEOUT_MS = 120_000;

export function createUploadRequest({ url, file, schema }) {
  const body = new FormData();
  body.append('file', file);

  return { url, method: 'POST', body, schema, timeoutMs: UPLOAD_TIMEOUT_MS };
}
