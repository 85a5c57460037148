import { ENTRY_TYPES, SEGMENT_KINDS } from '../../config/review/model';
import { EVENT_TYPES, PACES } from '../../config/sessionModel';
import { clamp } from '../../helpers/math';
import { classifyRate, isSameRun, TARGET_RATE } from '../rate';

const BUCKET_COUNT = 150;
const AXIS_STEP = 20;
const DEFAULT_AXIS = { min: 80, max: 140 };
const MAX_AXIS_RATE = 200;

/** A longer gap is plotted at this length, so that a session resumed days later stays readable. */
const MAX_PLOTTED_GAP_MS = 300000;
const GAP_KINDS = [SEGMENT_KINDS.opening, SEGMENT_KINDS.pause, SEGMENT_KINDS.unrecorded];

/** Returns a function that maps an offset to its position on the time axis, in ms. */
const createTimeScale = (segments) => {
  const longGaps = segments.filter((segment) => GAP_KINDS.includes(segment.kind) && segment.durationMs > MAX_PLOTTED_GAP_MS);
  const getOmittedMs = (gap, at) => Math.max(0, Math.min(at, gap.endAt) - gap.startAt - MAX_PLOTTED_GAP_MS);
  return (at) => longGaps.reduce((plotMs, gap) => plotMs - getOmittedMs(gap, at), at);
};

/** Splits `items` between each two adjacent items for which `isSameGroup(previous, item)` is false. */
const groupAdjacent = (items, isSameGroup) => {
  const groups = [];
  items.forEach((item, index) => {
    if (index > 0 && isSameGroup(items[index - 1], item)) groups.at(-1).push(item);
    else groups.push([item]);
  });
  return groups;
};

const findSlowest = (points) => points.reduce((slowest, point) => (point.rate < slowest.rate ? point : slowest));
const findFastest = (points) => points.reduce((fastest, point) => (point.rate > fastest.rate ? point : fastest));
const compareByPosition = (first, second) => first.plotMs - second.plotMs;

/** Keeps both ends of `run` and the extremes of each time bucket, so that no peak or gap is lost. */
const downsampleRun = (run, bucketMs) => {
  const getBucketIndex = (point) => Math.floor(point.plotMs / bucketMs);
  const buckets = groupAdjacent(run, (previous, point) => getBucketIndex(previous) === getBucketIndex(point));
  const keptPoints = new Set([run[0], run.at(-1), ...buckets.map(findSlowest), ...buckets.map(findFastest)]);
  return [...keptPoints].sort(compareByPosition);
};

/** Returns the line from each of `points` to the next. A single point gives a line of no length, which is drawn as a dot. */
const connectPoints = (points) =>
  points.length === 1 ? [{ from: points[0], to: points[0] }] : points.slice(1).map((to, index) => ({ from: points[index], to }));

const splitAtTargetLimits = ({ from, to }) => {
  const crossings = [TARGET_RATE.min, TARGET_RATE.max]
    .filter((rate) => rate > Math.min(from.rate, to.rate) && rate < Math.max(from.rate, to.rate))
    .map((rate) => ({ rate, plotMs: from.plotMs + ((to.plotMs - from.plotMs) * (rate - from.rate)) / (to.rate - from.rate) }));
  return connectPoints([from, ...crossings.sort(compareByPosition), to]);
};

const classifyLine = ({ from, to }) => ({ from, to, isInTarget: classifyRate((from.rate + to.rate) / 2) === PACES.good });

const buildRatePlot = (points, plotEndMs) => {
  const minRate = Math.round(findSlowest(points).rate);
  const maxRate = Math.round(findFastest(points).rate);
  const runs = groupAdjacent(points, (previous, point) => isSameRun(previous.plotMs, point.plotMs));
  const downsampledRuns = runs.map((run) => downsampleRun(run, plotEndMs / BUCKET_COUNT));
  return {
    lines: downsampledRuns.flatMap(connectPoints).flatMap(splitAtTargetLimits).map(classifyLine),
    minRate,
    maxRate,
    axisMin: Math.min(Math.floor(minRate / AXIS_STEP) * AXIS_STEP, DEFAULT_AXIS.min),
    axisMax: clamp(Math.ceil(maxRate / AXIS_STEP) * AXIS_STEP, DEFAULT_AXIS.max, MAX_AXIS_RATE),
  };
};

/** Returns the compressions of `review` that have a rate, or none if they are too few for the record to have one. */
export const listRatedCompressions = ({ record, events }) =>
  record.avgRate === null ? [] : events.filter((event) => event.type === EVENT_TYPES.compression && event.value !== null);

/** Returns the data of the chart of `review`. `ratePlot` is null if no rate was measured, and the chart is then its `strip` alone. */
export const buildRateChart = (review) => {
  const { segments, timeline } = review;
  const getPlotMs = createTimeScale(segments);
  const endAt = segments.at(-1)?.endAt ?? 0;
  const plotEndMs = Math.max(getPlotMs(endAt), 1);
  const points = listRatedCompressions(review).map(({ at, value }) => ({ plotMs: getPlotMs(at), rate: value }));
  const timedShocks = timeline.filter((entry) => entry.type === ENTRY_TYPES.shock && !entry.isLoggedLate);

  return {
    ratePlot: points.length > 0 ? buildRatePlot(points, plotEndMs) : null,
    strip: segments.map((segment) => ({ ...segment, plotStartMs: getPlotMs(segment.startAt), plotEndMs: getPlotMs(segment.endAt) })),
    shockPositionsMs: timedShocks.map((shock) => getPlotMs(shock.at)),
    endAt,
    plotEndMs,
    hasShortenedGap: plotEndMs < endAt,
  };
};
