/* Every write to a saved session passes through here, which keeps the history slice a mirror of the repository. */
import { createWrite, NO_CHANGE } from '../domain/storageChange';
import { selectAllRecords, setChangedRecords } from './historySlice';

// An update of the slice copies every record. Batches that grow with the history keep the cost of a bulk change linear.
const BATCH_SIZE_FRACTION = 0.05;

/** Copies the repository's changed records to the slice. */
export const flushChangedRecords =
  () =>
  (dispatch, _getState, { sessionRepository }) => {
    const changes = sessionRepository.takeChangedRecords();
    if (changes.length > 0) dispatch(setChangedRecords(changes));
  };

/** Applies `getChange` to one of many sessions. The slice may lag until `flushChangedRecords`. Resolves with `{ previousRecord, record }`. */
export const changeSessionInBatch =
  (id, getChange) =>
  async (dispatch, getState, { sessionRepository }) => {
    const result = await sessionRepository.applyChange(id, getChange);
    const batchSize = selectAllRecords(getState()).length * BATCH_SIZE_FRACTION;
    if (sessionRepository.countChangedRecords() >= batchSize) dispatch(flushChangedRecords());
    return result;
  };

export const changeSession = (id, getChange) => async (dispatch) => {
  try {
    await dispatch(changeSessionInBatch(id, getChange));
  } finally {
    dispatch(flushChangedRecords());
  }
};

/** Replaces each loaded record for which `isMatch(record)` is true with `updateRecord(record)`. */
export const updateMatchingRecords = (isMatch, updateRecord) => async (dispatch, getState) => {
  // A record can change while the earlier ones are written, so it is matched again.
  const getChange = (record) => (record && isMatch(record) ? createWrite(updateRecord(record)) : NO_CHANGE);

  dispatch(flushChangedRecords());
  const records = selectAllRecords(getState()).filter(isMatch);
  try {
    for (const { id } of records) await dispatch(changeSessionInBatch(id, getChange));
  } finally {
    dispatch(flushChangedRecords());
  }
};
