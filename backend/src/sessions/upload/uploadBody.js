import { finished } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { ApiError } from '../../http/ApiError.js';
import { createBodyTooLargeError, createMalformedBodyError } from '../../http/bodyErrors.js';

const MAX_BODY_BYTES = 8 * 1024 * 1024;

/** Returns an async iterable. Leaving it early does not destroy `request`, so the client still gets a response. */
const iterateInflatedChunks = (request) => {
  const isGzipped = request.get('Content-Encoding')?.toLowerCase() === 'gzip';
  if (!isGzipped) return request.iterator({ destroyOnReturn: false });

  const gunzip = createGunzip();
  finished(request).catch((error) => gunzip.destroy(error));
  return request.pipe(gunzip);
};

/**
 * Returns the inflated body of `request` as a Buffer, and adds each chunk to `reservation` as it arrives.
 * Express's parsers report a body only once it is whole, and the length of a gzipped body does not tell its inflated size.
 */
export const readUploadBody = async (request, reservation) => {
  if (!request.is('application/json')) throw createMalformedBodyError();

  const chunks = [];
  let byteCount = 0;
  try {
    for await (const chunk of iterateInflatedChunks(request)) {
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) throw createBodyTooLargeError(MAX_BODY_BYTES);
      reservation.reserveBytes(chunk.length);
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof ApiError ? error : createMalformedBodyError();
  }
  return Buffer.concat(chunks);
};

/** Resolves when the client has sent the rest of the body or has disconnected. Many clients read no response before that. */
export const discardUnreadBody = async (request) => {
  if (request.readableEnded) return;

  request.unpipe().resume();
  await Promise.allSettled([finished(request)]);
};
