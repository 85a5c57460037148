import { CHANGE_TYPES } from '../../domain/storageChange';
import { createSerialQueue } from '../../helpers/async';
import { decodeEvents, encodeEvents } from './eventCodec';
import { READ_STATUSES } from './versionedStorage';

const RECORD_PREFIX = 'session:';
const EVENTS_PREFIX = 'events:';

/** Returns the store of saved sessions. Its operations run one at a time, and leave a value of a newer format as it is. */
export const createSessionRepository = ({ storage }) => {
  const runExclusive = createSerialQueue();
  const changedRecords = new Map();

  const writeEvents = async (id, events) => {
    if (await storage.isWritable(EVENTS_PREFIX + id)) await storage.writeValue(EVENTS_PREFIX + id, encodeEvents(events));
  };

  const removeEvents = async (id) => {
    if (await storage.isWritable(EVENTS_PREFIX + id)) await storage.removeValue(EVENTS_PREFIX + id);
  };

  // In both functions, the order ensures that an interrupted write never leaves a visible record without its events.
  const writeSession = async ({ record, events }) => {
    if (events && !record.deleted) await writeEvents(record.id, events);
    await storage.writeValue(RECORD_PREFIX + record.id, record);
    changedRecords.set(record.id, record);
    if (record.deleted) await removeEvents(record.id);
  };

  const removeSession = async (id) => {
    await storage.removeValue(RECORD_PREFIX + id);
    changedRecords.set(id, null);
    await removeEvents(id);
  };

  return {
    /** Resolves with `{ records, unreadableIds }`. Tombstones are included, and no events are read. */
    listRecords: () =>
      runExclusive(async () => {
        const keys = await storage.listKeys(RECORD_PREFIX);
        const entries = await storage.readEntries(keys);
        const unreadableKeys = keys.filter((_, index) => entries[index].data === null);
        return {
          records: entries.map((entry) => entry.data).filter(Boolean),
          unreadableIds: unreadableKeys.map((key) => key.slice(RECORD_PREFIX.length)),
        };
      }),

    /** Resolves with null if the record is missing or unreadable. */
    readRecord: (id) =>
      runExclusive(async () => {
        const { data } = await storage.readEntry(RECORD_PREFIX + id);
        return data;
      }),

    /** Resolves with null if the events are missing or unreadable. */
    readEvents: (id) =>
      runExclusive(async () => {
        const { data } = await storage.readEntry(EVENTS_PREFIX + id);
        return data && decodeEvents(data);
      }),

    /**
     * An atomic read-modify-write. `getChange` receives the stored record, or null if it is missing or unreadable, and returns a
     * storage change. Resolves with `{ previousRecord, record }`.
     */
    applyChange: (id, getChange) =>
      runExclusive(async () => {
        const { status, data: previousRecord } = await storage.readEntry(RECORD_PREFIX + id);
        const change = getChange(previousRecord);
        if (change.type === CHANGE_TYPES.none || status === READ_STATUSES.newer) return { previousRecord, record: previousRecord };

        if (change.type === CHANGE_TYPES.remove) {
          await removeSession(id);
          return { previousRecord, record: null };
        }
        await writeSession(change);
        return { previousRecord, record: change.record };
      }),

    countChangedRecords: () => changedRecords.size,

    /** Returns `{ id, record }` for each session that changed since the last call. `record` is null after a removal. */
    takeChangedRecords() {
      const changes = [...changedRecords].map(([id, record]) => ({ id, record }));
      changedRecords.clear();
      return changes;
    },
  };
};
