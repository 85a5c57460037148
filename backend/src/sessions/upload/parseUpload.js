import { createMalformedBodyError } from '../../http/bodyErrors.js';
import { checkJsonStructure } from './jsonStructure.js';
import { parseSession } from './parseSession.js';

/**
 * @typedef {object} Upload A validated session, ready to be stored.
 * @property {string} id
 * @property {Date} updatedAt
 * @property {boolean} deleted
 * @property {Buffer} jsonBytes The record with its events. As objects, they can take 20 times the memory while waiting for PostgreSQL.
 */

const parseJson = (bytes) => {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw createMalformedBodyError();
  }
};

/** Erases the content of a deleted session. `deleted` and `events` must be the last keys, for the column `sessions.deleted`. */
const serializeSession = ({ deleted, events, ...fields }) => {
  const storedSession = deleted ? { ...fields, note: '', deleted, events: [] } : { ...fields, deleted, events };
  return JSON.stringify(storedSession);
};

/** Returns the Upload in the Buffer `body`, or throws `invalid_request`. */
export const parseUpload = (body) => {
  checkJsonStructure(body);
  const input = parseJson(body);
  const session = parseSession(input);
  const json = serializeSession(session);
  return { id: session.id, updatedAt: new Date(session.updatedAt), deleted: session.deleted, jsonBytes: Buffer.from(json) };
};
