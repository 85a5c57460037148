/*
 * The coaching script of the guided view. A line's `speech` is also shown on the card.
 * A line applies while every entry of its `conditions` equals the same entry of `getCoachingContext(session)`.
 */
import { AGE_GROUPS, VENTILATION_MODES } from './sessionModel';

const DEPTH_REPEAT_INTERVAL_MS = 75000;
const ANNOUNCED_MINUTES = [2, 4, 6, 8, 10, 15, 20, 25, 30];

export const DEFAULT_REPEAT_INTERVAL_MS = 180000;

/** The first of these that is due comes before any line of ROTATING_LINES. */
export const PRIORITY_LINES = [
  ...ANNOUNCED_MINUTES.map((elapsedMinutes) => ({
    speech: `${elapsedMinutes} minutes so far. Keep going.`,
    audioFile: `coaching-minutes-${elapsedMinutes}`,
    conditions: { elapsedMinutes },
  })),
  {
    speech: 'Push 5 to 6 centimetres deep. At least 2 inches.',
    audioFile: 'coaching-depth-adult',
    conditions: { ageGroup: AGE_GROUPS.adult },
    repeatIntervalMs: DEPTH_REPEAT_INTERVAL_MS,
  },
  {
    speech: 'Push about 5 centimetres deep. That is 2 inches.',
    audioFile: 'coaching-depth-child',
    conditions: { ageGroup: AGE_GROUPS.child },
    repeatIntervalMs: DEPTH_REPEAT_INTERVAL_MS,
  },
  {
    speech: 'Push about 4 centimetres deep. An inch and a half.',
    audioFile: 'coaching-depth-infant',
    conditions: { ageGroup: AGE_GROUPS.infant },
    repeatIntervalMs: DEPTH_REPEAT_INTERVAL_MS,
  },
  {
    speech: 'Is help on the way? If not, call again now.',
    audioFile: 'coaching-help-on-the-way',
    conditions: { isPractice: false, hasPressedCall: true, isListeningToCall: false },
    repeatIntervalMs: Infinity,
  },
];

/** These are spoken in turn. */
export const ROTATING_LINES = [
  {
    speech: 'Keep your arms straight. Use your body weight.',
    audioFile: 'coaching-arms-adult',
    conditions: { ageGroup: AGE_GROUPS.adult },
  },
  {
    speech: 'Keep your arm straight. Use two hands for a big child.',
    audioFile: 'coaching-arms-child',
    conditions: { ageGroup: AGE_GROUPS.child },
  },
  { speech: 'Do not stop if they gasp. Gasping is not breathing.', audioFile: 'coaching-gasping' },
  {
    speech: 'If nobody has called for help, call now, on speaker.',
    audioFile: 'coaching-call',
    conditions: { isPractice: false, hasPressedCall: false },
  },
  { speech: 'If someone is free, send them to find an AED.', audioFile: 'coaching-fetch-aed', conditions: { hasAed: false } },
  {
    speech: 'If they drowned, give 2 breaths after every 30 pushes.',
    audioFile: 'coaching-drowning',
    conditions: { ventilationMode: VENTILATION_MODES.handsOnly },
  },
  { speech: 'Let the chest come all the way up after each push.', audioFile: 'coaching-recoil' },
  {
    speech: 'If you see something in the mouth, take it out. Never feel for it.',
    audioFile: 'coaching-object',
    conditions: { ventilationMode: VENTILATION_MODES.cycles },
  },
  { speech: 'You may feel a rib crack. Keep pushing.', audioFile: 'coaching-ribs' },
  { speech: 'You are doing the right thing. Stay with the beat.', audioFile: 'coaching-right-thing' },
  {
    speech: 'If your hands cannot reach round, use the heel of one hand.',
    audioFile: 'coaching-hands-infant',
    conditions: { ageGroup: AGE_GROUPS.infant },
  },
  { speech: 'If someone is free, ask them to open the door for the crew.', audioFile: 'coaching-door' },
  { speech: 'Go on until they wake and breathe normally, or help takes over.', audioFile: 'coaching-when-to-stop' },
  { speech: 'If they vomit, roll them on their side, wipe the mouth, and go on.', audioFile: 'coaching-vomit' },
  { speech: 'It is hard work. Every push helps.', audioFile: 'coaching-every-push' },
];

export const COACHING_LINES = [...PRIORITY_LINES, ...ROTATING_LINES];
