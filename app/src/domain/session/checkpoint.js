const CHECKPOINT_INTERVAL_MS = 1000;

const IMMEDIATE_FIELDS = [
  'id',
  'status',
  'phase',
  'note',
  'ageGroup',
  'rescuers',
  'ventilationMode',
  'inputMode',
  'viewMode',
  'sound',
  'callPressedAt',
  'hasAed',
  'decisions',
];

const getIntervalIndex = (session) => Math.floor(session.offsetMs / CHECKPOINT_INTERVAL_MS);

/** `checkpointedSession` is the state that was last written, or null. Counts and timers alone cause one write per second. */
export const shouldWriteCheckpoint = (checkpointedSession, session) =>
  checkpointedSession === null ||
  IMMEDIATE_FIELDS.some((field) => checkpointedSession[field] !== session[field]) ||
  checkpointedSession.aedGuide?.stepId !== session.aedGuide?.stepId ||
  getIntervalIndex(session) > getIntervalIndex(checkpointedSession);
