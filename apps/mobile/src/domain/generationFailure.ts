import { z } from 'zod';

/** Why a tour or follow-up failed. `busy` is a 429 response or a content block. */
export const generationFailureSchema = z.enum(['busy', 'offline', 'other']);
export type GenerationFailure = z.infer<typeof generationFailureSchema>;
