import { createCallFailedToast } from '../config/toasts';
import { recordCallPress } from './callSlice';
import { showToast } from './toastSlice';

export const callNumber =
  (number) =>
  async (dispatch, _getState, { diagnostics, linking }) => {
    dispatch(recordCallPress());
    try {
      await linking.openDialer(number);
    } catch (error) {
      diagnostics.reportError('dialler_failed', error);
      dispatch(showToast(createCallFailedToast(number)));
    }
  };
