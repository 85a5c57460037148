import { FORMAT_VERSION, parseStoredData } from './storedFormats';

/** `newer` is a value that a later release wrote. */
export const READ_STATUSES = { ok: 'ok', missing: 'missing', unreadable: 'unreadable', newer: 'newer' };

const parseEntry = (key, json) => {
  if (json === null) return { status: READ_STATUSES.missing, data: null };
  try {
    const { formatVersion, data } = JSON.parse(json);
    if (formatVersion > FORMAT_VERSION) return { status: READ_STATUSES.newer, data: null };
    return { status: READ_STATUSES.ok, data: parseStoredData(key, formatVersion, data) };
  } catch (error) {
    return { status: READ_STATUSES.unreadable, data: null, error };
  }
};

/** Stores JSON values with their format version, and migrates and validates them on reading. An I/O error rejects. */
export const createVersionedStorage = (keyValueStorage) => {
  // The keys that are known not to hold a newer format.
  const writableKeys = new Set();

  /** Resolves with `{ status, data }` for each key. `data` is null unless `status` is ok, and an unreadable entry has an `error`. */
  const readEntries = async (keys) => {
    const pairs = await keyValueStorage.multiGet(keys);
    return pairs.map(([key, json]) => {
      const entry = parseEntry(key, json);
      if (entry.status !== READ_STATUSES.newer) writableKeys.add(key);
      return entry;
    });
  };

  const readEntry = async (key) => {
    const [entry] = await readEntries([key]);
    return entry;
  };

  /** Resolves with false if `key` holds a value of a newer format, which must stay as it is for the release that wrote it. */
  const isWritable = async (key) => {
    if (!writableKeys.has(key)) await readEntry(key);
    return writableKeys.has(key);
  };

  const assertWritable = async (key) => {
    if (!(await isWritable(key))) throw new Error(`The value of ${key} has a format version above ${FORMAT_VERSION}`);
  };

  return {
    isWritable,
    readEntries,
    readEntry,

    async writeValue(key, data) {
      await assertWritable(key);
      await keyValueStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
    },

    async removeValue(key) {
      await assertWritable(key);
      await keyValueStorage.removeItem(key);
    },

    async listKeys(prefix) {
      const keys = await keyValueStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix));
    },
  };
};
