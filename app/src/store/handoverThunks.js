import { formatHandover } from '../config/review/handover';
import { TOASTS } from '../config/toasts';
import { buildReview } from '../domain/review';
import { createSessionReport } from '../domain/session/report';
import { selectLiveSession } from './live/liveSlice';
import { showToast } from './toastSlice';

/** `events` is null if they could not be read. */
export const shareHandoverSummary =
  (record, events) =>
  async (dispatch, _getState, { dateFormatter, diagnostics, shareSheet }) => {
    try {
      const review = buildReview({ record, events });
      await shareSheet.shareText(formatHandover(review, dateFormatter));
    } catch (error) {
      diagnostics.reportError('share_failed', error);
      dispatch(showToast(TOASTS.shareFailed));
    }
  };

/** Shares the unsaved session as it is now. The note goes as typed, because only a saved note has a length limit. */
export const shareLiveHandover = () => (dispatch, getState) => {
  const session = selectLiveSession(getState());
  const { record, events } = createSessionReport(session);
  return dispatch(shareHandoverSummary({ ...record, note: session.note }, events));
};
