import { LANGUAGES, narrationLengthSchema } from '@tour-guide/contracts';
import { z } from 'zod';
import { languageListSchema, parseOptions } from '../src/commands/parseOptions';

const OPTIONS = {
  url: { type: 'string', default: 'http://localhost:3000' },
  languages: { type: 'string', default: LANGUAGES.join(',') },
  length: { type: 'string', default: 'standard' },
  articles: { type: 'string' },
  output: { type: 'string' },
} as const;

const optionsSchema = z.object({
  url: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  languages: languageListSchema,
  length: narrationLengthSchema,
  articles: z.string().optional(),
  output: z.string().optional(),
});

export type EvaluationOptions = z.infer<typeof optionsSchema>;

export function parseEvaluationOptions(args: string[]): EvaluationOptions {
  return parseOptions({ args, options: OPTIONS }, optionsSchema);
}
