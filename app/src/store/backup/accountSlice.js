import { createSelector, createSlice } from '@reduxjs/toolkit';
import { hydrateStore } from '../lifecycleSlice';

/** `nextSince` is the download cursor. `isTokenRejected` is true if the sign-out was not the user's choice. */
const SIGNED_OUT_ACCOUNT = { signedIn: false, userId: null, email: null, nextSince: null, isTokenRejected: false };

const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_ACCOUNT,
  reducers: {
    setAccount: (_state, { payload: { userId, email } }) => ({ ...SIGNED_OUT_ACCOUNT, signedIn: true, userId, email }),
    clearAccount: () => SIGNED_OUT_ACCOUNT,
    expireAccount: (state) => ({ ...SIGNED_OUT_ACCOUNT, email: state.email, isTokenRejected: true }),
    setNextSince(state, { payload: nextSince }) {
      state.nextSince = nextSince;
    },
  },
  extraReducers: (builder) => builder.addCase(hydrateStore, (state, { payload }) => ({ ...state, ...payload.account })),
});

export const accountReducer = accountSlice.reducer;
export const { setAccount, clearAccount, expireAccount, setNextSince } = accountSlice.actions;

export const selectAccount = (state) => state.account;

export const selectIsSignedIn = (state) => state.account.signedIn;

/** Returns the signed-in account in the form that session records store as `owner`, or null. */
export const selectOwner = createSelector([selectAccount], ({ signedIn, userId, email }) => (signedIn ? { userId, email } : null));
