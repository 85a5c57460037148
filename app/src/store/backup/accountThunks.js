import { getOwnerChange, isOwnedBy } from '../../domain/sync';
import { changeMatchingSessions, loadHistory } from '../historyThunks';
import { updateSettings } from '../settingsSlice';
import { clearAccount, expireAccount, selectAccount, selectOwner, setAccount } from './accountSlice';
import { readUserToken, writeUserToken } from './storedToken';

/** Rejects with an ApiError. */
export const requestSignInCode =
  (email) =>
  (_dispatch, _getState, { backupApi }) =>
    backupApi.requestCode(email);

/** Rejects if the server refuses `code` or the token cannot be stored. */
export const signIn =
  ({ email, code }) =>
  async (dispatch, _getState, { backupApi, tokenStore }) => {
    const { token, userId } = await backupApi.verifyCode(email, code);
    await writeUserToken(tokenStore, { userId, token });
    dispatch(updateSettings({ lastBackupAt: null }));
    dispatch(setAccount({ userId, email }));
  };

/** Also works offline. The server then keeps the token until it expires, but the phone no longer has it. */
export const signOut =
  () =>
  async (dispatch, getState, { backupApi, diagnostics, tokenStore }) => {
    const token = await diagnostics.captureErrors('token_store_failed', () => readUserToken(tokenStore, selectAccount(getState()).userId));
    dispatch(clearAccount());
    await diagnostics.captureErrors('sign_out_failed', () => backupApi.revokeToken(token));
  };

/** Erases the account on the server, signs out, and keeps its sessions on the phone as local only. Rejects if the server did not confirm. */
export const deleteCloudData =
  () =>
  async (dispatch, getState, { backupApi, diagnostics, tokenStore }) => {
    const owner = selectOwner(getState());
    try {
      await backupApi.deleteAccount(await readUserToken(tokenStore, owner.userId));
    } catch (error) {
      if (error.isUnauthorized) dispatch(expireAccount());
      throw error;
    }
    dispatch(clearAccount());

    await dispatch(loadHistory());
    const isOwned = (record) => isOwnedBy(record, owner);
    await dispatch(changeMatchingSessions(isOwned, (record) => getOwnerChange(record, null)));
  };
