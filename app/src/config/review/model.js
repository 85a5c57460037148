/* The names that the review of a session uses. A review is derived from the events, so none of these values is stored. */
import { EVENT_TYPES } from '../sessionModel';

/** `opening` is the time before the first compression. */
export const SEGMENT_KINDS = {
  opening: 'opening',
  measured: 'measured',
  paced: 'paced',
  pause: 'pause',
  circulation: 'circulation',
  unrecorded: 'unrecorded',
};

/** A timeline entry has the type of its event. The start has no event. */
export const ENTRY_TYPES = { ...EVENT_TYPES, start: 'start' };

export const FINDING_IDS = {
  fading: 'fading',
  uneven: 'uneven',
  tooFast: 'tooFast',
  tooSlow: 'tooSlow',
  steadyRate: 'steadyRate',
  longPauses: 'longPauses',
  shortPauses: 'shortPauses',
  noPauses: 'noPauses',
};
