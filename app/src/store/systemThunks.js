import { formatHandoverSummary } from '../domain/handoverSummary';
import { showToast } from './toastSlice';

export const callNumber =
  (number) =>
  async (dispatch, _getState, { diagnostics, linking }) => {
    try {
      await linking.openDialler(number);
    } catch {
      diagnostics.reportFailure('dialler_failed');
      dispatch(showToast(`The call did not start. Dial ${number} by hand.`));
    }
  };

export const shareHandoverSummary =
  (record, events) =>
  async (dispatch, _getState, { dateFormatter, diagnostics, shareSheet }) => {
    try {
      await shareSheet.shareText(formatHandoverSummary(record, events, dateFormatter));
    } catch {
      diagnostics.reportFailure('share_failed');
      dispatch(showToast('Could not open sharing. Please try again.'));
    }
  };
