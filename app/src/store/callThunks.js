import { recordCallPress } from './callSlice';
import { showToast } from './toastSlice';

export const callNumber =
  (number) =>
  async (dispatch, _getState, { diagnostics, linking }) => {
    dispatch(recordCallPress());
    try {
      await linking.openDialler(number);
    } catch (error) {
      diagnostics.reportError('dialler_failed', error);
      dispatch(showToast(`The call did not start. Dial ${number} by hand.`));
    }
  };
