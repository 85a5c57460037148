import { createSlice } from '@reduxjs/toolkit';
import { setAccount } from './accountSlice';

const INITIAL_STATE = { email: null, isEnteringCode: false };

/** The progress of the sign-in form. It outlives the Account screen, so that a code can still be entered after Back. */
const signInSlice = createSlice({
  name: 'signIn',
  initialState: INITIAL_STATE,
  reducers: {
    showCodeForm: (_state, { payload: email }) => ({ email, isEnteringCode: true }),
    showEmailForm(state) {
      state.isEnteringCode = false;
    },
  },
  extraReducers: (builder) => builder.addCase(setAccount, () => INITIAL_STATE),
});

export const signInReducer = signInSlice.reducer;
export const { showCodeForm, showEmailForm } = signInSlice.actions;
export const selectSignIn = (state) => state.signIn;
