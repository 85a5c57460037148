import { TOASTS } from '../config/toasts';
import { formatHandoverSummary } from '../domain/handoverSummary';
import { showToast } from './toastSlice';

export const shareHandoverSummary =
  (record, events) =>
  async (dispatch, _getState, { dateFormatter, diagnostics, shareSheet }) => {
    try {
      await shareSheet.shareText(formatHandoverSummary(record, events, dateFormatter));
    } catch (error) {
      diagnostics.reportError('share_failed', error);
      dispatch(showToast(TOASTS.shareFailed));
    }
  };
