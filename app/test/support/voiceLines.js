import { createHash } from 'node:crypto';
import { AED_STEPS, LIFT_PHONE_STEP, PADS_ATTACHED_STEP } from '../../src/config/aedSteps';
import { LESSONS } from '../../src/config/lessons';
import { PROMPTS, REMINDERS } from '../../src/config/prompts';
import { PROTOCOLS } from '../../src/config/protocols';

/** Every `{ audioFile, speech }` of a live session. A line that several age groups share appears once for each. */
export const SESSION_LINES = [
  ...Object.values(PROTOCOLS).flatMap((protocol) => [...protocol.steps, protocol.depthReminder]),
  ...Object.values(AED_STEPS).flat(),
  LIFT_PHONE_STEP,
  PADS_ATTACHED_STEP,
  ...Object.values(PROMPTS).flatMap((prompt) => (prompt.brief ? [prompt, prompt.brief] : [prompt])),
  ...REMINDERS,
];

export const VOICE_LINES = [...SESSION_LINES, ...Object.values(LESSONS).flat()];

export const hashTranscript = (speech) => createHash('sha256').update(speech).digest('hex').slice(0, 12);
