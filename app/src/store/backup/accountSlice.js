import { createSelector, createSlice } from '@reduxjs/toolkit';
import { LOCAL_SESSION_POLICIES } from '../../config/syncModel';
import { SIGNED_OUT_ACCOUNT } from '../../domain/accountSchema';
import { hydrateStore } from '../lifecycleSlice';

const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_ACCOUNT,
  reducers: {
    setAccount(state, { payload: { userId, email } }) {
      const otherUserIds = state.knownUserIds.filter((knownUserId) => knownUserId !== userId);
      return {
        ...SIGNED_OUT_ACCOUNT,
        signedIn: true,
        userId,
        email,
        knownUserIds: [...otherUserIds, userId],
        // On a phone that another account has used, the local sessions may be someone else's.
        localSessionPolicy: otherUserIds.length > 0 ? LOCAL_SESSION_POLICIES.ask : LOCAL_SESSION_POLICIES.add,
        hasPendingDownloads: true,
      };
    },
    clearAccount: ({ knownUserIds }) => ({ ...SIGNED_OUT_ACCOUNT, knownUserIds }),
    expireAccount: ({ userId, email, knownUserIds }) => ({ ...SIGNED_OUT_ACCOUNT, userId, email, knownUserIds, isTokenRejected: true }),
    addKnownUserIds(state, { payload: userIds }) {
      for (const userId of new Set(userIds)) {
        if (!state.knownUserIds.includes(userId)) state.knownUserIds.push(userId);
      }
    },
    setLocalSessionPolicy(state, { payload: policy }) {
      state.localSessionPolicy = policy;
    },
    setDownloadCursor(state, { payload: { nextSince, hasMore } }) {
      state.nextSince = nextSince;
      state.hasPendingDownloads = hasMore;
    },
    setDeletionUnconfirmed(state, { payload: isDeletionUnconfirmed }) {
      state.isDeletionUnconfirmed = isDeletionUnconfirmed;
    },
  },
  // A late read must not undo a sign-in that happened before it.
  extraReducers: (builder) => builder.addCase(hydrateStore, (state, { payload }) => (state.signedIn ? state : payload.account)),
});

export const accountReducer = accountSlice.reducer;
export const {
  setAccount,
  clearAccount,
  expireAccount,
  addKnownUserIds,
  setLocalSessionPolicy,
  setDownloadCursor,
  setDeletionUnconfirmed,
} = accountSlice.actions;

export const selectAccount = (state) => state.account;

export const selectIsSignedIn = (state) => state.account.signedIn;

export const selectIncludesLocalSessions = (state) => state.account.localSessionPolicy === LOCAL_SESSION_POLICIES.add;

/** Returns the `owner` of new sessions: the signed-in account, the account whose token was rejected, or null. */
export const selectCurrentOwner = createSelector([(state) => state.account.userId, (state) => state.account.email], (userId, email) =>
  email === null ? null : { userId, email }
);

/** Returns the signed-in account in the form that records store as `owner`, or null. */
export const selectOwner = (state) => (selectIsSignedIn(state) ? selectCurrentOwner(state) : null);
