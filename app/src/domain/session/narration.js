import { REMINDERS } from '../../config/prompts';
import { PROTOCOLS } from '../../config/protocols';
import { clamp } from '../../helpers/math';
import { isInBreathBreak } from './phase';

export const STEP_DURATION_MS = 4900;
export const PUSH_STEP_INDEX = 3;

const PUSH_STEP_START_MS = PUSH_STEP_INDEX * STEP_DURATION_MS;
const REMINDER_INTERVAL_MS = 20000;

export const getStepIndex = (session) => Math.min(Math.floor(session.narrationMs / STEP_DURATION_MS), PUSH_STEP_INDEX);

export const getStep = (session) => PROTOCOLS[session.ageGroup].steps[getStepIndex(session)];

export const isAtPushStep = (session) => getStepIndex(session) === PUSH_STEP_INDEX;

export const showStep = (session, stepIndex) => {
  const clampedIndex = clamp(stepIndex, 0, PUSH_STEP_INDEX);
  if (clampedIndex === getStepIndex(session)) return session;
  return { ...session, narrationMs: clampedIndex * STEP_DURATION_MS, reminderCount: 0 };
};

/** Returns the most recent reminder, or null before the first. */
export const getReminder = (session) => {
  if (session.reminderCount === 0) return null;
  const reminders = [PROTOCOLS[session.ageGroup].depthReminder, ...REMINDERS];
  return reminders[(session.reminderCount - 1) % reminders.length];
};

/** A reminder that falls due during a breath break is deferred until the break ends. */
export const advanceNarration = (session, elapsedMs) => {
  const narrationMs = session.narrationMs + elapsedMs;
  const dueReminderCount = Math.max(0, Math.floor((narrationMs - PUSH_STEP_START_MS) / REMINDER_INTERVAL_MS));
  return { ...session, narrationMs, reminderCount: isInBreathBreak(session) ? session.reminderCount : dueReminderCount };
};
