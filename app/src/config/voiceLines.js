import CLIP_MANIFEST from '../../assets/audio/voice/manifest.json';
import { AED_STEPS, PADS_ATTACHED_STEP } from './aedSteps';
import { COACHING_LINES } from './coaching';
import { LESSONS } from './lessons';
import { OPENING_BREATH_LINES, PROMPTS } from './prompts';
import { PRACTICE_CALL_STEP, PROTOCOLS } from './protocols';
import { RECOVERY_CARDS } from './recovery';
import { VOICE_RATES } from './settings';

const listVariants = (voiceLine) => [voiceLine, voiceLine.brief, voiceLine.withSensor].filter(Boolean);

/** Every `{ audioFile, speech }` that ships as a clip. A line that several age groups share appears once for each. */
export const VOICE_LINES = [
  ...Object.values(PROTOCOLS).flatMap((protocol) => [...protocol.steps, protocol.breathTechniqueLine]),
  PRACTICE_CALL_STEP,
  ...OPENING_BREATH_LINES,
  ...Object.values(AED_STEPS).flatMap(Object.values),
  PADS_ATTACHED_STEP,
  ...Object.values(PROMPTS),
  ...COACHING_LINES,
  ...Object.values(RECOVERY_CARDS),
  ...Object.values(LESSONS).flat(),
].flatMap(listVariants);

/** Returns the duration of the clip of `voiceLine` at the slowest voice rate. */
export const getMaxClipDurationMs = (voiceLine) => (1000 * CLIP_MANIFEST[voiceLine.audioFile].durationSec) / VOICE_RATES[0];
