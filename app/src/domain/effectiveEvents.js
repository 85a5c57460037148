import { EVENT_TYPES } from '../config/sessionModel';

const EFFECTIVE_TYPES = new Set(Object.values(EVENT_TYPES).filter((type) => type !== EVENT_TYPES.undo));

/** Returns the set of those `events` that an undo event withdraws. */
export const findUndoneEvents = (events) => {
  const undoneEvents = new Set();
  for (const undo of events.filter((event) => event.type === EVENT_TYPES.undo)) {
    const target = events.find((event) => event.at === undo.value && event.type === undo.targetType && !undoneEvents.has(event));
    if (target) undoneEvents.add(target);
  }
  return undoneEvents;
};

/** Returns `events` without the undo events, what they withdraw, and types of a later release. The whole review reads this list. */
export const listEffectiveEvents = (events) => {
  const undoneEvents = findUndoneEvents(events);
  return events.filter((event) => EFFECTIVE_TYPES.has(event.type) && !undoneEvents.has(event));
};
