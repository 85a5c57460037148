import { formatShortDuration } from '../helpers/format';

const DESCRIPTIONS = {
  start: () => 'CPR started',
  cycle_end: ({ firstNumber, lastNumber }) =>
    firstNumber === lastNumber ? `Cycle ${firstNumber} completed` : `Cycles ${firstNumber}–${lastNumber} completed`,
  pause: ({ at, resumedAt }) => `Paused for ${formatShortDuration(resumedAt - at)}`,
  aed_arrived: () => 'AED arrived',
  aed_analyse: () => 'AED analysed',
  shock: ({ firstNumber }) => `Shock ${firstNumber} delivered`,
  end: () => 'CPR ended',
};

/** Returns `{ at, type, text }` for the start and for each notable event of an ended session. Consecutive cycles form one entry. */
export const buildTimeline = (events) => {
  const entries = [{ at: 0, type: 'start' }];
  const countsByType = {};

  for (const { at, type } of events) {
    const lastEntry = entries.at(-1);
    const number = (countsByType[type] ?? 0) + 1;
    countsByType[type] = number;

    if (type === 'resume') {
      const pauseEntry = entries.findLast((entry) => entry.type === 'pause');
      if (pauseEntry) pauseEntry.resumedAt = at;
    } else if (type === 'cycle_end' && lastEntry.type === 'cycle_end') {
      lastEntry.lastNumber = number;
    } else if (type in DESCRIPTIONS) {
      // A pause with no resume event lasts until the session's last event.
      entries.push({ at, type, firstNumber: number, lastNumber: number, resumedAt: events.at(-1).at });
    }
  }

  return entries.map((entry) => ({ at: entry.at, type: entry.type, text: DESCRIPTIONS[entry.type](entry) }));
};
