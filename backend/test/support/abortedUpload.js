import { once } from 'node:events';
import { request } from 'node:http';
import { constants, gzipSync } from 'node:zlib';

/** Sends `session` in `encoding` ('identity' or 'gzip'), then closes the connection without ending the request. */
export const sendAbortedUpload = async ({ url, token, session, encoding }) => {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Encoding': encoding, 'Content-Type': 'application/json' };
  const json = JSON.stringify(session);
  // Without compression, the server has inflated nearly all of the body when the connection closes.
  const body = encoding === 'gzip' ? gzipSync(json, { level: constants.Z_NO_COMPRESSION }) : json;

  const upload = request(`${url}/sessions/${session.id}`, { method: 'PUT', headers });
  upload.write(body, () => upload.destroy());
  await once(upload, 'error');
};
