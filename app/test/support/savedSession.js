import { randomUUID } from 'node:crypto';
import { listEvents } from '../../src/domain/session/eventLog';
import { endSession } from '../../src/domain/session/lifecycle';
import { createSessionRecord } from '../../src/domain/sessionRecord';
import { encodeEvents } from '../../src/services/storage/eventCodec';
import { addCompressions, buildSession } from './liveSession';

const SAVE_TIME_MS = Date.parse('2026-06-01T12:00:00.000Z');

/** Returns the `{ record, events }` of a session that ran `steps`, with `overrides` applied to the record. */
export const buildSavedSession = ({ steps = [addCompressions(30)], ...overrides } = {}) => {
  const session = buildSession([...steps, endSession], { id: randomUUID() });
  return { record: { ...createSessionRecord(session, { owner: null, nowMs: SAVE_TIME_MS }), ...overrides }, events: listEvents(session) };
};

const createStorageEntry = (key, data) => [key, JSON.stringify({ formatVersion: 1, data })];

/** Returns the storage of a phone whose disclaimer is acknowledged. */
export const createStorageEntries = ({ settings, sessions = [] } = {}) => [
  createStorageEntry('settings', { isDisclaimerAcknowledged: true, ...settings }),
  ...sessions.flatMap(({ record, events }) => [
    createStorageEntry(`session:${record.id}`, record),
    createStorageEntry(`events:${record.id}`, encodeEvents(events)),
  ]),
];
