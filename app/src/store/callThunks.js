import { SERVICES } from '../config/countryModel';
import { createCallFailedToast } from '../config/toasts';
import { CALL_SHEETS, closeCallSheet, openCallSheet, recordCallPress } from './callSlice';
import { selectCallOptions } from './countrySlice';
import { selectIsSessionInProgress, selectLiveSession } from './live/liveSlice';
import { showToast } from './toastSlice';

// A call from before the session has a negative offset.
const selectHasCalledInSession = (state) => {
  if (!selectIsSessionInProgress(state)) return false;
  const { callPressedAt } = selectLiveSession(state);
  return callPressedAt !== null && callPressedAt >= 0;
};

/** Opens the dialler without a confirmation. */
export const openDialer =
  (number) =>
  async (dispatch, _getState, { diagnostics, linking }) => {
    dispatch(closeCallSheet());
    try {
      await linking.openDialer(number);
    } catch (error) {
      diagnostics.reportError('dialer_failed', error);
      dispatch(showToast(createCallFailedToast(number)));
      return;
    }
    dispatch(recordCallPress(number));
  };

/** Opens the dialler with `number`. It asks first if a practice session is loaded, or if the caller passes `isPractice`. */
export const callNumber =
  (number, { isPractice = false } = {}) =>
  (dispatch, getState) => {
    const needsConfirmation = isPractice || selectLiveSession(getState())?.isPractice;
    if (needsConfirmation) dispatch(openCallSheet({ name: CALL_SHEETS.practiceConfirmation, props: { number } }));
    else dispatch(openDialer(number));
  };

/** Calls `service`. It opens the call sheet instead if there are two numbers to choose from, or for a second call in a session. */
export const callService =
  (service, { isPractice = false } = {}) =>
  (dispatch, getState) => {
    const options = selectCallOptions(getState(), service);
    const needsSheet = options.length > 1 || selectHasCalledInSession(getState());
    if (needsSheet) dispatch(openCallSheet({ name: CALL_SHEETS.call, props: { service, isPractice } }));
    else dispatch(callNumber(options[0].number, { isPractice }));
  };

export const showCallScript = () => openCallSheet({ name: CALL_SHEETS.call, props: { service: SERVICES.ambulance } });
