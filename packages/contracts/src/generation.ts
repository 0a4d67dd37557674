import { z } from 'zod';

export const MAX_SYSTEM_LENGTH = 4_000;
export const MAX_USER_LENGTH = 24_000;

export const NARRATION_LENGTHS = ['short', 'standard'] as const;
export const narrationLengthSchema = z.enum(NARRATION_LENGTHS);
export type NarrationLength = z.infer<typeof narrationLengthSchema>;

export const generateRequestSchema = z.object({
  system: z.string().trim().min(1).max(MAX_SYSTEM_LENGTH),
  user: z.string().trim().min(1).max(MAX_USER_LENGTH),
});
export type GenerateRequest = z.infer<typeof generateRequestSchema>;

export const generateResponseSchema = z.object({ text: z.string() });
export type GenerateResponse = z.infer<typeof generateResponseSchema>;
