import { parseArgs } from 'node:util';
import { LANGUAGES, languageSchema, NARRATION_LENGTHS } from '@tour-guide/contracts';
import { z } from 'zod';

const optionsSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  languages: z.array(languageSchema),
  length: z.enum(NARRATION_LENGTHS),
  output: z.string().optional(),
});

type EvaluationOptions = z.infer<typeof optionsSchema>;

export function parseEvaluationOptions(args: string[]): EvaluationOptions {
  const { values } = parseArgs({
    args,
    options: {
      url: { type: 'string', default: 'http://localhost:3000' },
      languages: { type: 'string', default: LANGUAGES.join(',') },
      length: { type: 'string', default: 'standard' },
      output: { type: 'string' },
    },
  });
  const languages = values.languages.split(',').map((code) => code.trim().toLowerCase());
  const result = optionsSchema.safeParse({ ...values, languages }, { reportInput: true });
  if (result.success) return result.data;

  const [{ path, message, input }] = result.error.issues;
  throw new RangeError(`--${String(path[0])}: ${message}, received ${JSON.stringify(input)}`);
}
