import { type Language, languageSchema, NARRATION_LENGTHS } from '@tour-guide/contracts';
import { z } from 'zod';

export const SPEECH_RATES = [0.75, 1, 1.25] as const;
export type SpeechRate = (typeof SPEECH_RATES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const settingsSchema = z.object({
  language: languageSchema,
  narrationLength: z.enum(NARRATION_LENGTHS),
  speechRate: z.literal(SPEECH_RATES),
  unitSystem: z.enum(UNIT_SYSTEMS),
  onboarded: z.boolean(),
  hasDismissedAiNotice: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    narrationLength: 'standard',
    speechRate: 1,
    unitSystem: 'metric',
    onboarded: false,
    hasDismissedAiNotice: false,
  };
}
