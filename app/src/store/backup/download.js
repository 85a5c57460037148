import { getDownloadChange } from '../../domain/sync';
import { selectRecord } from '../historySlice';
import { changeSession } from '../historyThunks';
import { selectAccount, setNextSince } from './accountSlice';
import { countRestoredSession } from './backupSlice';

const mergeRemoteSession = (remote, owner) => async (dispatch, getState) => {
  const { id, deleted } = remote.record;
  const isRestored = !deleted && selectRecord(getState(), id) === null;
  await dispatch(changeSession(id, (localRecord) => getDownloadChange(localRecord, remote, owner)));
  if (isRestored) dispatch(countRestoredSession());
};

/** Merges the server's changes into the phone's sessions. The cursor advances only after a whole page is stored. */
export const downloadSessions =
  ({ owner, token, isCancelled }) =>
  async (dispatch, getState, { backupApi }) => {
    while (!isCancelled()) {
      const page = await backupApi.listSessions(token, selectAccount(getState()).nextSince);
      for (const remote of page.sessions) {
        if (isCancelled()) return;
        await dispatch(mergeRemoteSession(remote, owner));
      }
      if (isCancelled()) return;
      dispatch(setNextSince(page.nextSince));
      if (!page.hasMore) return;
    }
  };
