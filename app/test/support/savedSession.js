import { randomUUID } from 'node:crypto';
import { endSession } from '../../src/domain/session/lifecycle';
import { createSessionReport } from '../../src/domain/session/report';
import { createSavedRecord } from '../../src/domain/sessionRecord';
import { encodeEvents } from '../../src/services/storage/eventCodec';
import { FORMAT_VERSION } from '../../src/services/storage/storedFormats';
import { addCompressions, buildSession } from './liveSession';

const SAVE_TIME_MS = Date.parse('2026-06-01T12:00:00.000Z');

/** Returns the `{ record, events }` of a session that ran `steps`, with `overrides` applied to the record. */
export const buildSavedSession = ({ steps = [addCompressions(30)], ...overrides } = {}) => {
  const session = buildSession([...steps, endSession], { id: randomUUID() });
  const { record, events } = createSessionReport(session);
  return { record: { ...createSavedRecord(record, { owner: null, nowMs: SAVE_TIME_MS }), ...overrides }, events };
};

const createStorageEntry = (key, data) => [key, JSON.stringify({ formatVersion: FORMAT_VERSION, data })];

/** Returns the storage of a phone whose disclaimer is acknowledged. */
export const createStorageEntries = ({ settings, sessions = [] } = {}) => [
  createStorageEntry('settings', { isDisclaimerAcknowledged: true, ...settings }),
  ...sessions.flatMap(({ record, events }) => [
    createStorageEntry(`session:${record.id}`, record),
    createStorageEntry(`events:${record.id}`, encodeEvents(events)),
  ]),
];
