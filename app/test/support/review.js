import { buildReview } from '../../src/domain/review';
import { startAnalysis } from '../../src/domain/session/aedGuide';
import { undoDecision } from '../../src/domain/session/decisions';
import { endSession } from '../../src/domain/session/lifecycle';
import { createSessionReport } from '../../src/domain/session/report';
import { buildSession, elapseTime } from './liveSession';

const MEASURED_RECORD = { status: 'saved', avgRate: 110, inTargetPct: 100, totalCompressions: 30, estimatedCompressions: 0 };

export const TEAM_OPTIONS = { viewMode: 'pro', rescuers: 2 };

/** Returns the Review of a session that ran `steps` and was then ended, unless they ended it. */
export const reviewSession = (steps, options) => {
  const session = buildSession([steps, endSession], options);
  const report = createSessionReport(session);
  return buildReview(report);
};

/** Returns the Review of `events`, with a record that has a rate and no estimate. */
export const reviewEvents = (events) => buildReview({ record: MEASURED_RECORD, events });

export const analyzeRhythm = (durationMs, recordDecision) => [startAnalysis, elapseTime(durationMs), recordDecision];

export const undoLastDecision = (session) => undoDecision(session, session.decisions.at(-1));
