import { z } from 'zod';
import { GUIDELINES, INPUT_MODES, VIEW_MODES } from './sessionModel';

export const VOICE_RATES = [0.8, 0.9, 1, 1.1, 1.2, 1.3];

const optionalTextSchema = z.string().nullable().catch(null);

/** A missing or invalid field falls back on its own, and unknown fields are kept. */
export const settingsSchema = z.looseObject({
  countryOverride: optionalTextSchema,
  detectedCountry: optionalTextSchema,
  voiceOn: z.boolean().catch(true),
  voiceRate: z.literal(VOICE_RATES).catch(1),
  metronomeOn: z.boolean().catch(true),
  defaultInput: z.enum(INPUT_MODES).catch(INPUT_MODES.tap),
  defaultView: z.enum(VIEW_MODES).catch(VIEW_MODES.guided),
  // Null selects the guideline of the resolved country.
  guideline: z.enum(GUIDELINES).nullable().catch(null),
  // An invalid value may have been an opt-out.
  diagnosticsOn: z.boolean().default(true).catch(false),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  isDisclaimerAcknowledged: z.boolean().catch(false),
  bannerCollapsedVersion: optionalTextSchema,
  dismissedSuggestions: z.array(z.object({ resolvedCode: z.string().nullable(), suggestedCode: z.string() })).catch([]),
  openedLessonIds: z.array(z.string()).catch([]),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Applies while the stored settings cannot be read, because they may hold an opt-out. */
export const FALLBACK_SETTINGS = { ...DEFAULT_SETTINGS, diagnosticsOn: false };
