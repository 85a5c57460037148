const FORMAT_VERSION = 1;

const parseEnvelope = (json) => {
  try {
    const envelope = JSON.parse(json);
    return envelope?.formatVersion === FORMAT_VERSION ? (envelope.data ?? null) : null;
  } catch {
    // Malformed JSON reads as null and stays in storage. The caller decides how to report it.
    return null;
  }
};

/** Stores JSON values with a format version. A missing, malformed or unsupported value reads as null. An I/O error rejects. */
export const createVersionedStorage = (keyValueStorage) => ({
  readValue: async (key) => parseEnvelope(await keyValueStorage.getItem(key)),

  readValues: async (keys) => (await keyValueStorage.multiGet(keys)).map(([, json]) => parseEnvelope(json)),

  writeValue: (key, data) => keyValueStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data })),

  removeValue: (key) => keyValueStorage.removeItem(key),

  listKeys: async (prefix) => (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
});
