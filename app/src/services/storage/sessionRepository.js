import { createSerialQueue } from '../../helpers/async';
import { decodeEvents, encodeEvents } from './eventCodec';

const RECORD_PREFIX = 'session:';
const EVENTS_PREFIX = 'events:';

/** Returns the store of saved sessions. Its operations run one at a time, so `changeSession` is an atomic read-modify-write. */
export const createSessionRepository = ({ storage }) => {
  const runExclusive = createSerialQueue();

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
        const keys = await storage.listKeys(RECORD_PREFIX);
        const entries = await storage.readEntries(keys);
        const records = entries.map((entry) => entry.data).filter(Boolean);
        return { records, unreadableCount: keys.length - records.length };
      }),

    /** Resolves with null if the events are missing or unreadable. */
    readEvents: (id) =>
      runExclusive(async () => {
        const { data } = await storage.readEntry(EVENTS_PREFIX + id);
        return data && decodeEvents(data);
      }),

    /**
     * Calls `getChange` with the stored record or null, and applies its result: null changes nothing, `{ record: null }` removes the
     * session, and `{ record, events }` writes it (`events` is optional). Resolves with the record that is stored afterwards, or null.
     */
    changeSession: (id, getChange) =>
      runExclusive(async () => {
        const { data: storedRecord } = await storage.readEntry(RECORD_PREFIX + id);
        const change = getChange(storedRecord);
        if (change === null) return storedRecord;
        // The events are written first, so a record of a newer format must be detected before that.
        await storage.assertWritable(RECORD_PREFIX + id);
        await (change.record === null ? removeSession(id) : writeSession(change));
        return change.record;
      }),
  };
};
