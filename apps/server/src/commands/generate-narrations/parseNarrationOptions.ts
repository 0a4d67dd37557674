import { narrationLengthSchema } from '@tour-guide/contracts';
import { z } from 'zod';
import { normalizeRegionName } from '../../catalog/normalizeRegionName';
import { languageListSchema, parseOptions } from '../parseOptions';

export const USAGE =
  'Usage: npm run generate:narrations -- --languages en,de [--region NAME] [--limit 200] ' +
  '[--narration-length short|standard] [--concurrency 4] [--dry-run] [--overwrite]';

const OPTIONS = {
  languages: { type: 'string' },
  region: { type: 'string' },
  limit: { type: 'string', default: '200' },
  'narration-length': { type: 'string', default: 'standard' },
  concurrency: { type: 'string', default: '4' },
  'dry-run': { type: 'boolean', default: false },
  overwrite: { type: 'boolean', default: false },
} as const;

const countSchema = z
  .string()
  .regex(/^[1-9]\d{0,6}$/, 'must be an integer from 1 to 9999999')
  .transform(Number);

const optionsSchema = z
  .object({
    languages: languageListSchema,
    region: z.string().transform(normalizeRegionName).optional(),
    limit: countSchema,
    'narration-length': narrationLengthSchema,
    concurrency: countSchema,
    'dry-run': z.boolean(),
    overwrite: z.boolean(),
  })
  .transform(
    ({ 'narration-length': length, 'dry-run': isDryRun, overwrite: shouldOverwrite, ...options }) => ({
      ...options,
      length,
      isDryRun,
      shouldOverwrite,
    }),
  );

export type NarrationOptions = z.infer<typeof optionsSchema>;

export function parseNarrationOptions(args: string[]): NarrationOptions {
  return parseOptions({ args, options: OPTIONS }, optionsSchema);
}
