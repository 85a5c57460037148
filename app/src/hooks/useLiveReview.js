import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { buildReview } from '../domain/review';
import { createSessionReport } from '../domain/session/report';
import { selectLiveSession } from '../store/live/liveSlice';

/**
 * Returns the Review of the unsaved session. Building it reads the whole event log,
 * so it is rebuilt only when `getRevision(session)`, or one of its fields, changes.
 */
export const useLiveReview = (getRevision) => {
  const isSameRevision = (previousSession, nextSession) => shallowEqual(getRevision(previousSession), getRevision(nextSession));
  const session = useSelector(selectLiveSession, isSameRevision);

  return useMemo(() => {
    const report = createSessionReport(session);
    return buildReview(report);
  }, [session]);
};
