import { createSerialQueue } from '../../helpers/async';
import { decodeEvents, encodeEvents } from './eventCodec';

const HEAD_PREFIX = 'checkpoint:';

const getChunkPrefix = (sessionId) => `checkpoint-events:${sessionId}:`;

const getChunkKey = (sessionId, chunkIndex) => getChunkPrefix(sessionId) + chunkIndex;

const listChunkKeys = (sessionId, chunkCount) => Array.from({ length: chunkCount }, (_, index) => getChunkKey(sessionId, index));

/**
 * Returns the store of unsaved sessions. A checkpoint is one head, which holds the state and the open event chunk, and one value per
 * closed chunk. A chunk is written once, before the first head that counts it, so a kill at any write leaves a consistent checkpoint.
 */
export const createCheckpointRepository = ({ diagnostics, storage }) => {
  const runExclusive = createSerialQueue();
  const unwrittenSessions = new Map();
  const writtenChunkCounts = new Map();
  let currentOwner = null;

  const writeLatestState = async (sessionId) => {
    if (!unwrittenSessions.has(sessionId)) return;
    const { eventLog, ...state } = unwrittenSessions.get(sessionId);
    unwrittenSessions.delete(sessionId);

    const chunkCount = eventLog.closedChunks.length;
    for (let index = writtenChunkCounts.get(sessionId) ?? 0; index < chunkCount; index += 1) {
      await storage.writeValue(getChunkKey(sessionId, index), encodeEvents(eventLog.closedChunks[index]));
      writtenChunkCounts.set(sessionId, index + 1);
    }
    const head = { state, owner: currentOwner, chunkCount, openChunk: encodeEvents(eventLog.openChunk) };
    await storage.writeValue(HEAD_PREFIX + sessionId, head);
  };

  /** An unreadable chunk loses only its own events, because the totals are in the head. */
  const readCheckpoint = async (headKey) => {
    const { status, data: head, error } = await storage.readEntry(headKey);
    if (head === null) throw new Error(`The value of ${headKey} has the status ${status}`, { cause: error });

    const { state, owner, chunkCount, openChunk } = head;
    const chunkEntries = await storage.readEntries(listChunkKeys(state.id, chunkCount));
    const closedChunks = chunkEntries.map(({ data }) => decodeEvents(data ?? []));
    writtenChunkCounts.set(state.id, chunkCount);
    const session = { ...state, eventLog: { closedChunks, openChunk: decodeEvents(openChunk) } };
    return { session, owner };
  };

  return {
    /** Each later write stores `owner`, because another account may be signed in when the checkpoint is recovered. */
    setOwner(owner) {
      currentOwner = owner;
    },

    /** Calls made while a write is in flight are coalesced into one write of the latest `session`. */
    writeCheckpoint(session) {
      unwrittenSessions.set(session.id, session);
      return runExclusive(() => writeLatestState(session.id));
    },

    /** Resolves with `{ checkpoints, unreadableCount }`. A checkpoint is `{ session, owner }`. */
    listCheckpoints: () =>
      runExclusive(async () => {
        const headKeys = await storage.listKeys(HEAD_PREFIX);
        const results = await Promise.all(
          headKeys.map((key) => diagnostics.captureErrors('checkpoint_corrupt', () => readCheckpoint(key)))
        );
        const checkpoints = results.filter(Boolean);
        return { checkpoints, unreadableCount: headKeys.length - checkpoints.length };
      }),

    removeCheckpoint: (sessionId) =>
      runExclusive(async () => {
        await storage.removeValue(HEAD_PREFIX + sessionId);
        const chunkKeys = await storage.listKeys(getChunkPrefix(sessionId));
        await Promise.all(chunkKeys.map(storage.removeValue));
      }),
  };
};
