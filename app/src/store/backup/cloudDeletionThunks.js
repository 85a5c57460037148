import { TOASTS } from '../../config/toasts';
import { assignOwner } from '../../domain/sessionRecord';
import { isOwnedBy } from '../../domain/sync';
import { loadHistory } from '../historyThunks';
import { updateMatchingRecords } from '../historyWriteThunks';
import { showToast } from '../toastSlice';
import { clearAccount, expireAccount, selectAccount, selectOwner, setDeletionUnconfirmed } from './accountSlice';
import { setDeletingCloudData } from './backupSlice';
import { readUserToken } from './storedToken';

/** Keeps the sessions of the erased account of `owner` as local only, and then signs out. After a kill, the next launch finishes it. */
const completeDeletion =
  (owner, toast) =>
  async (dispatch, _getState, { diagnostics }) => {
    const isOwned = (record) => isOwnedBy(record, owner);
    const makeLocal = (record) => assignOwner(record, null);

    await dispatch(loadHistory());
    await diagnostics.captureErrors('session_write_failed', () => dispatch(updateMatchingRecords(isOwned, makeLocal)));
    dispatch(clearAccount());
    dispatch(showToast(toast));
  };

/** Signs out after a 401. If the response to a deletion was lost, the 401 is the sign that the account is gone. */
export const handleRejectedToken = () => async (dispatch, getState) => {
  const { isDeletionUnconfirmed } = selectAccount(getState());
  const owner = selectOwner(getState());
  if (isDeletionUnconfirmed) await dispatch(completeDeletion(owner, TOASTS.cloudDataProbablyDeleted));
  else dispatch(expireAccount());
};

/** If the response to a deletion was lost, a token that still works shows that the account was not erased. */
export const handleAcceptedToken = () => (dispatch, getState) => {
  if (!selectAccount(getState()).isDeletionUnconfirmed) return;
  dispatch(setDeletionUnconfirmed(false));
  dispatch(showToast(TOASTS.cloudDataNotDeleted));
};

/** Erases the account on the server. Without a confirmation, the backup run that follows finds out what happened. */
export const deleteCloudData =
  () =>
  async (dispatch, getState, { backupApi, diagnostics, tokenStore }) => {
    const owner = selectOwner(getState());
    const wasDeletionUnconfirmed = selectAccount(getState()).isDeletionUnconfirmed;
    dispatch(setDeletingCloudData(true));
    dispatch(setDeletionUnconfirmed(true));
    try {
      const token = await readUserToken(tokenStore, owner.userId);
      await backupApi.deleteAccount(token);
      await dispatch(completeDeletion(owner, TOASTS.cloudDataDeleted));
    } catch (error) {
      if (error.isUnauthorized && wasDeletionUnconfirmed) {
        await dispatch(completeDeletion(owner, TOASTS.cloudDataProbablyDeleted));
      } else if (error.isUnauthorized) {
        dispatch(expireAccount());
        dispatch(showToast(TOASTS.cloudDeletionNeedsSignIn));
      } else if (!error.isUnreachable) {
        diagnostics.reportError('account_deletion_failed', error);
      }
    } finally {
      dispatch(setDeletingCloudData(false));
    }
  };
