import { updateSettings } from '../settingsSlice';
import { clearAccount, selectAccount, setAccount } from './accountSlice';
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
    const { userId } = selectAccount(getState());
    const token = await diagnostics.captureErrors('token_store_failed', () => readUserToken(tokenStore, userId));
    dispatch(clearAccount());
    await diagnostics.captureErrors('sign_out_failed', () => backupApi.revokeToken(token));
  };
