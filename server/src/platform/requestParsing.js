import querystring from 'node:querystring';
import express from 'express';
import { ApiError } from './errors.js';

export const parseJsonBody = express.json({ limit: '1mb' });

/** An empty parameter, as in `?pharmacyId=&cursor=`, counts as omitted. */
export function parseQueryString(text) {
  return Object.fromEntries(
    Object.entries(querystring.parse(text)).filter(([, value]) => value !== ''),
  );
}

/** Without it, JSON sent under another Content-Type would be reported as missing fields. */
export function rejectUnparsedBody(request, response, next) {
  if (
    request.body === undefined &&
    Number(request.headers['content-length']) > 0 &&
    !request.is('multipart')
  ) {
    throw new ApiError(
      415,
      'CONTENT_TYPE_UNSUPPORTED',
      'Content-Type must be application/json or multipart/form-data',
    );
  }
  next();
}
