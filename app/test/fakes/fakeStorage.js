/**
 * An in-memory AsyncStorage. Tests may set `isReadFailing`, `isWriteFailing`, `readDelayMs`, and `onWrite(key, value)`, which runs
 * before each write.
 */
export const createFakeStorage = (initialEntries = []) => {
  const read = async (getResult) => {
    if (storage.readDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, storage.readDelayMs));
    if (storage.isReadFailing) throw new Error('Simulated storage read failure');
    return getResult();
  };

  const write = async (key, value) => {
    if (storage.isWriteFailing) throw new Error('Simulated storage write failure');
    storage.onWrite?.(key, value);
    if (value === null) storage.entries.delete(key);
    else storage.entries.set(key, value);
  };

  const getValue = (key) => {
    storage.readKeys.push(key);
    return storage.entries.get(key) ?? null;
  };

  const storage = {
    entries: new Map(initialEntries),
    readDelayMs: 0,
    readKeys: [],
    multiGet: (keys) => read(() => keys.map((key) => [key, getValue(key)])),
    getAllKeys: () => read(() => [...storage.entries.keys()]),
    setItem: write,
    removeItem: (key) => write(key, null),
  };
  return storage;
};

/** Makes `storage` fail to remove a checkpoint. Other writes succeed. */
export const failCheckpointRemoval = (storage) => {
  storage.onWrite = (key, value) => {
    if (key.startsWith('checkpoint:') && value === null) throw new Error('Simulated checkpoint removal failure');
  };
};
