import { randomUUID } from 'node:crypto';
import { generateEvents } from './generateEvents.js';

const MIN_TARGET_RATE = 100;
const MAX_TARGET_RATE = 120;
const EVENT_INDEX_DIGIT_COUNT = 8;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const createEventId = (sessionId, index) =>
  sessionId.slice(0, -EVENT_INDEX_DIGIT_COUNT) + index.toString(16).padStart(EVENT_INDEX_DIGIT_COUNT, '0');

const calculateTotals = (events) => {
  const filterEvents = (type) => events.filter((event) => event.type === type);
  const sumTimesMs = (type) => sumValues(filterEvents(type).map((event) => event.at));
  const pausedMs = sumTimesMs('resume') - sumTimesMs('pause');
  const rates = filterEvents('compression')
    .map((event) => event.value)
    .filter((rate) => rate !== null);
  const ratesInTarget = rates.filter((rate) => rate >= MIN_TARGET_RATE && rate <= MAX_TARGET_RATE);

  return {
    durationSec: Math.floor((events.at(-1).at - pausedMs) / 1000),
    totalCompressions: filterEvents('compression').length,
    estimatedCompressions: 0,
    cyclesCompleted: filterEvents('cycle_end').length,
    avgRate: Math.round(sumValues(rates) / rates.length),
    inTargetPct: Math.round((100 * ratesInTarget.length) / rates.length),
    shocks: filterEvents('shock').length,
  };
};

/**
 * Returns a saved session in the API's format, with totals that agree with its events. Only the default `id` is random.
 * A cycle of 30 compressions lasts about 21 s. `pauseAfterCycle` and `shockAfterCycle` are optional and count from 1.
 */
export const generateSession = ({
  id = randomUUID(),
  startedAt = '2026-01-15T10:00:00.000Z',
  ageGroup = 'adult',
  rescuers = 1,
  isPractice = false,
  inputMode = 'tap',
  note = '',
  cycleCount = 5,
  ratePerMinute = 110,
  pauseAfterCycle,
  shockAfterCycle,
} = {}) => {
  const compressionsPerCycle = ageGroup !== 'adult' && rescuers === 2 ? 15 : 30;
  const events = generateEvents({ cycleCount, compressionsPerCycle, ratePerMinute, pauseAfterCycle, shockAfterCycle });
  const endedAt = new Date(Date.parse(startedAt) + events.at(-1).at).toISOString();

  return {
    id,
    startedAt,
    endedAt,
    ageGroup,
    rescuers,
    isPractice,
    inputMode,
    ...calculateTotals(events),
    note,
    status: 'saved',
    updatedAt: endedAt,
    deleted: false,
    events: events.map((event, index) => ({ id: createEventId(id, index), sessionId: id, ...event })),
  };
};
