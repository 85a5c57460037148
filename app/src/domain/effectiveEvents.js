import { EVENT_TYPES } from '../config/sessionModel';

/** Returns the set of those `events` that an undo event withdraws. */
export const findUndoneEvents = (events) => {
  const undoneEvents = new Set();
  for (const undo of events.filter((event) => event.type === EVENT_TYPES.undo)) {
    undoneEvents.add(events.find((event) => event.at === undo.value && event.type === undo.targetType && !undoneEvents.has(event)));
  }
  return undoneEvents;
};

/** Returns `events` without the undo events and what they withdraw. Metrics, the timeline and the handover all read this list. */
export const listEffectiveEvents = (events) => {
  const undoneEvents = findUndoneEvents(events);
  return events.filter((event) => event.type !== EVENT_TYPES.undo && !undoneEvents.has(event));
};
