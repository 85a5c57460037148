/* The few sentences that the Summary gives a rescuer to say to the ambulance crew. */
import { formatShortDuration } from '../../helpers/format';
import { AED_OUTCOME_MISSING, describeCirculation, END_MISSING } from './entries';
import { describeUnrecordedSuffix } from './figures';
import { ENTRY_TYPES } from './model';

const MS_PER_MINUTE = 60000;

/** From this duration on, rounding to the minute changes it by a tenth at most. */
const MIN_ROUNDED_DURATION_MS = 5 * MS_PER_MINUTE;

const describeCprTime = ({ metrics }) => {
  const { cprMs } = metrics;
  const spokenMs = cprMs < MIN_ROUNDED_DURATION_MS ? cprMs : Math.round(cprMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  return `${formatShortDuration(spokenMs)} of CPR${describeUnrecordedSuffix(metrics)}.`;
};

const describeShocks = ({ record, metrics: { lastShock, isAedOutcomeMissing } }, formatClockTime) => {
  if (record.shocks === 0) return isAedOutcomeMissing ? `${AED_OUTCOME_MISSING}.` : 'No shock logged.';
  const timeText = lastShock === null || lastShock.isLoggedLate ? 'an unknown time' : formatClockTime(lastShock.at);
  const sentence = record.shocks === 1 ? `One shock, at ${timeText}.` : `${record.shocks} shocks, the last at ${timeText}.`;
  return isAedOutcomeMissing ? `${sentence} The AED may have given more.` : sentence;
};

const describeLastCirculation = ({ timeline }, formatClockTime) => {
  const entry = timeline.findLast(({ type }) => type === ENTRY_TYPES.rosc);
  if (!entry) return null;
  const restartText = entry.restartAt === null ? '' : `, CPR restarted at ${formatClockTime(entry.restartAt)}`;
  return `${describeCirculation(entry)} at ${formatClockTime(entry.at)}${restartText}.`;
};

/** Returns `{ headline, text }`. */
export const describeCrewBriefing = (review, { formatTime }) => {
  const formatClockTime = (at) => formatTime(Date.parse(review.record.startedAt) + at);
  const sentences = [
    describeCprTime(review),
    describeShocks(review, formatClockTime),
    describeLastCirculation(review, formatClockTime),
    review.record.endedAt === null && `${END_MISSING}.`,
  ];
  return { headline: `CPR started at ${formatClockTime(0)}`, text: sentences.filter(Boolean).join(' ') };
};
