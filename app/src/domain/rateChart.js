import { clamp } from '../helpers/math';
import { isSameRun } from './rate';

const BUCKET_COUNT = 150;
const AXIS_STEP = 20;
const DEFAULT_AXIS = { min: 80, max: 140 };
const MAX_AXIS_RATE = 200;

/** A longer gap is plotted at this length, so that a session resumed days later stays readable. */
const MAX_PLOTTED_GAP_MS = 300000;

/** Adds `plotMs`, the position on the time axis, to each event. */
const positionEvents = (events) => {
  let omittedMs = 0;
  return events.map((event, index) => {
    omittedMs += Math.max(0, event.at - (events[index - 1]?.at ?? 0) - MAX_PLOTTED_GAP_MS);
    return { at: event.at, type: event.type, value: event.value, plotMs: event.at - omittedMs };
  });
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

const findSlowest = (points) => points.reduce((slowest, point) => (point.value < slowest.value ? point : slowest));
const findFastest = (points) => points.reduce((fastest, point) => (point.value > fastest.value ? point : fastest));

/** Keeps both ends of `run` and the extremes of each time bucket, so that no peak or gap is lost. */
const downsampleRun = (run, bucketMs) => {
  const getBucketIndex = (point) => Math.floor(point.plotMs / bucketMs);
  const buckets = groupAdjacent(run, (previous, point) => getBucketIndex(previous) === getBucketIndex(point));
  const keptPoints = new Set([run[0], run.at(-1), ...buckets.map(findSlowest), ...buckets.map(findFastest)]);
  return [...keptPoints].sort((first, second) => first.at - second.at);
};

/** Returns the data of the rate-over-time chart, or null if no compression in `events` has a rate. */
export const buildRateChart = (events) => {
  const positionedEvents = positionEvents(events);
  const points = positionedEvents.filter((event) => event.type === 'compression' && event.value !== null);
  if (points.length === 0) return null;

  const lastEvent = positionedEvents.at(-1);
  const plotEndMs = Math.max(lastEvent.plotMs, 1);
  const minRate = Math.round(findSlowest(points).value);
  const maxRate = Math.round(findFastest(points).value);
  const runs = groupAdjacent(points, (previous, point) => isSameRun(previous.at, point.at));

  return {
    runs: runs.map((run) => downsampleRun(run, plotEndMs / BUCKET_COUNT)),
    shocks: positionedEvents.filter((event) => event.type === 'shock'),
    endMs: lastEvent.at,
    plotEndMs,
    minRate,
    maxRate,
    axisMin: Math.min(Math.floor(minRate / AXIS_STEP) * AXIS_STEP, DEFAULT_AXIS.min),
    axisMax: clamp(Math.ceil(maxRate / AXIS_STEP) * AXIS_STEP, DEFAULT_AXIS.max, MAX_AXIS_RATE),
  };
};
