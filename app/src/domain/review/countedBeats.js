/* Release 1.0.0 stored each beat of "Count for me" as a compression without a rate, and counted it in `estimatedCompressions`. */
import { EVENT_TYPES } from '../../config/sessionModel';
import { countPacedBeats } from '../session/pacing';

const hasCountedBeats = (record, events) => record.estimatedCompressions > countPacedBeats(events);

/** The first compression of a measured run has no rate either, but the one after it does. */
const findCountedBeats = (events) => {
  const compressions = events.filter((event) => event.type === EVENT_TYPES.compression);
  return new Set(compressions.filter((event, index) => event.value === null && !compressions[index + 1]?.value));
};

/** Returns `events` with each such beat, and each cycle that one completed, as a paced event. */
export const convertCountedBeats = (record, events) => {
  if (!hasCountedBeats(record, events)) return events;
  const beats = findCountedBeats(events);

  return events.map((event, index) => {
    const isCycle = event.type === EVENT_TYPES.cycleEnd && beats.has(events[index - 1]);
    if (!isCycle && !beats.has(event)) return event;
    return { at: event.at, type: EVENT_TYPES.paced, value: isCycle ? 0 : 1, endAt: event.at, isCycle };
  });
};
