import { z } from 'zod';
import { type GenerationFailure, generationFailureSchema } from './generationFailure';

export const MAX_QUESTION_LENGTH = 300;

export const followUpSchema = z.object({
  id: z.string(),
  tourId: z.string(),
  question: z.string(),
  /** What "that part" refers to: the sentence being spoken or, in reading mode, the sentences in view. */
  currentSentence: z.string().nullable(),
  answer: z.string().nullable(),
  status: z.enum(['pending', 'answered', 'failed']),
  failure: generationFailureSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

/** An unsent question. `currentSentence` is set when its first character is typed. */
export type QuestionDraft = Pick<FollowUp, 'question' | 'currentSentence'>;

/** Returns the trimmed question, or null when it has no visible character or exceeds MAX_QUESTION_LENGTH. */
export function parseQuestion(input: string): string | null {
  const question = input.normalize('NFC').trim();
  const hasVisibleCharacter = /[\p{L}\p{N}\p{P}\p{S}]/u.test(question);
  return hasVisibleCharacter && question.length <= MAX_QUESTION_LENGTH ? question : null;
}

export function createFollowUp(
  fields: Pick<FollowUp, 'id' | 'tourId' | 'question' | 'currentSentence'>,
): FollowUp {
  return { ...fields, answer: null, status: 'pending', failure: null, createdAt: new Date().toISOString() };
}

export function completeFollowUp(followUp: FollowUp, answer: string): FollowUp {
  return followUp.status === 'pending' ? { ...followUp, status: 'answered', answer } : followUp;
}

export function failFollowUp(followUp: FollowUp, failure: GenerationFailure): FollowUp {
  return followUp.status === 'pending' ? { ...followUp, status: 'failed', failure } : followUp;
}

export function restartFollowUp(followUp: FollowUp): FollowUp {
  return followUp.status === 'failed' ? { ...followUp, status: 'pending', failure: null } : followUp;
}
