import { isSessionRecord } from '../../domain/sessionRecord';
import { createSerialQueue } from '../../helpers/async';
import { decodeEvents, encodeEvents } from './eventCodec';

const RECORD_PREFIX = 'session:';
const EVENTS_PREFIX = 'events:';

/** Returns the store of saved sessions. Its operations run one at a time, so `changeSession` is an atomic read-modify-write. */
export const createSessionRepository = ({ storage }) => {
  const runExclusive = createSerialQueue();

  const readRecord = async (id) => {
    const value = await storage.readValue(RECORD_PREFIX + id);
    return isSessionRecord(value) ? value : null;
  };

  // In both functions, the order ensures that an interrupted write never leaves a visible record without its events.
  const writeSession = async ({ record, events }) => {
    if (events && !record.deleted) await storage.writeValue(EVENTS_PREFIX + record.id, encodeEvents(events));
    await storage.writeValue(RECORD_PREFIX + record.id, record);
    if (record.deleted) await storage.removeValue(EVENTS_PREFIX + record.id);
  };

  const removeSession = async (id) => {
    await storage.removeValue(RECORD_PREFIX + id);
    await storage.removeValue(EVENTS_PREFIX + id);
  };

  return {
    /** Resolves with `{ records, unreadableCount }`. Tombstones are included, and no events are read. */
    listRecords: () =>
      runExclusive(async () => {
        const values = await storage.readValues(await storage.listKeys(RECORD_PREFIX));
        const records = values.filter(isSessionRecord);
        return { records, unreadableCount: values.length - records.length };
      }),

    /** Resolves with null if the events are missing or unreadable. */
    readEvents: (id) => runExclusive(async () => decodeEvents(await storage.readValue(EVENTS_PREFIX + id))),

    /**
     * Calls `getChange` with the stored record or null, and applies its result: null changes nothing, `{ record: null }` removes the
     * session, and `{ record, events }` writes it (`events` is optional). Resolves with the record that is stored afterwards, or null.
     */
    changeSession: (id, getChange) =>
      runExclusive(async () => {
        const storedRecord = await readRecord(id);
        const change = getChange(storedRecord);
        if (change === null) return storedRecord;
        await (change.record === null ? removeSession(id) : writeSession(change));
        return change.record;
      }),
  };
};
