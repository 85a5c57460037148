import { z } from 'zod';
import { AED_STEP_IDS } from '../../config/aedSteps';
import { STEP_IDS } from '../../config/protocols';
import {
  AGE_GROUPS,
  DRILLS,
  GUIDELINES,
  INPUT_MODES,
  PACES,
  PHASES,
  SENSOR_STATUSES,
  STATUSES,
  VENTILATION_MODES,
  VIEW_MODES,
} from '../../config/sessionModel';

/**
 * @typedef {object} LiveSession The state of an unsaved session: the fields of `liveSessionSchema`, and `eventLog`.
 * Every rule in this directory is a pure function that takes one, and returns a value or the next one.
 * A field whose name ends in `At` is an offset from `startedAt` in ms, like the `at` of an event.
 */

const counter = z.number().default(0);
const flag = z.boolean().default(false);
const defineOptional = (schema) => schema.nullable().default(null);
const defineGroup = (fields) => z.looseObject(fields).prefault({});

const soundSchema = defineGroup({ isVoiceOn: z.boolean().default(true), isBeatOn: z.boolean().default(true) });

export const sensorSchema = defineGroup({
  status: z.enum(SENSOR_STATUSES).default(SENSOR_STATUSES.ok),
  idleMs: counter,
  isOnChest: flag,
  isTapOfferDismissed: flag,
});

/** A checkpoint stores this state as it is. A new field needs a default, which older checkpoints then receive. */
export const liveSessionSchema = z.looseObject({
  id: z.string(),
  startedAt: z.iso.datetime(),
  isPractice: z.boolean(),
  drill: defineOptional(z.enum(DRILLS)),
  status: z.enum(STATUSES).default(STATUSES.active),
  phase: z.enum(PHASES).default(PHASES.opening),
  note: z.string().default(''),

  // Options
  ageGroup: z.enum(AGE_GROUPS),
  rescuers: z.literal([1, 2]),
  guideline: z.enum(GUIDELINES).default(GUIDELINES.aha),
  ventilationMode: defineOptional(z.enum(VENTILATION_MODES)),
  inputMode: z.enum(INPUT_MODES).default(INPUT_MODES.tap),
  viewMode: z.enum(VIEW_MODES),
  sound: soundSchema,
  soundBeforeMute: defineOptional(soundSchema),

  // Clocks. `offsetMs` is the time since `startedAt`, and `pauseMs` is the length of the current pause. The others stop during a pause.
  offsetMs: counter,
  activeMs: counter,
  pauseMs: counter,
  phaseMs: counter,
  roundMs: counter,
  beatOriginMs: counter,
  nextBeatIndex: counter,
  lastActivity: defineGroup({ offsetMs: counter, activeMs: counter }),
  isUnattended: flag,

  // Steps and coaching
  stepId: z.enum(STEP_IDS).default(STEP_IDS.check),
  stepMs: counter,
  isInBackground: flag,
  isHandsStepUnseen: flag,
  callPressedAt: defineOptional(z.number()),
  coaching: defineGroup({
    current: defineOptional(z.looseObject({ audioFile: z.string(), startAt: z.number() })),
    startAtByAudioFile: z.record(z.string(), z.number()).default({}),
  }),
  remainingMsByNotice: z.record(z.string(), z.number()).default({}),

  // Measured compressions
  cycleCompressions: counter,
  run: defineGroup({ length: counter, startAt: counter }),
  hasMeasuredRun: flag,
  rateWindow: z.array(z.number()).default([]),
  intervalPaces: z.array(z.enum(PACES)).default([]),
  pacePrompt: defineOptional(z.looseObject({ pace: z.enum(PACES), offsetMs: z.number() })),
  sensor: sensorSchema,

  // Pacing and breaths. `pacing.interval` is the paced event that is not logged yet.
  pacing: defineOptional(
    z.looseObject({ count: counter, stretchAt: defineOptional(z.number()), interval: defineOptional(z.looseObject({})) })
  ),
  breathBreak: defineGroup({ isPaced: flag, carryCount: counter, ageGroup: defineOptional(z.enum(AGE_GROUPS)) }),

  // AED. `isAnalysisOpen` is true while a logged analysis awaits its decision, and `decisions` are the events that can be undone.
  hasAed: flag,
  aedGuide: defineOptional(z.looseObject({ stepId: z.enum(AED_STEP_IDS), stepMs: counter, idleMs: counter, isReopened: flag })),
  isAnalysisOpen: flag,
  decisions: z.array(z.looseObject({ at: z.number(), type: z.string() })).default([]),

  // Running totals, so that no live figure needs the whole event log
  loggedProtocol: defineOptional(z.looseObject({})),
  countsByMode: defineGroup({ tap: counter, sensor: counter }),
  totals: defineGroup({
    compressionCount: counter,
    cycleCount: counter,
    pacedBeatCount: counter,
    pacedCycleCount: counter,
    analysisCount: counter,
    shockCount: counter,
    ratedCount: counter,
    rateSum: counter,
    inTargetCount: counter,
    lastCompressionMs: defineOptional(z.number()),
  }),
});
