import { parseArgs, type ParseArgsConfig } from 'node:util';
import { languageSchema } from '@tour-guide/contracts';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { StartupError } from '../StartupError';

export const languageListSchema = z
  .string('must list language codes, such as en,de')
  .transform((list) => uniq(list.toLowerCase().match(/[^\s,]+/g) ?? []))
  .pipe(z.array(languageSchema).min(1));

/** Parses a command's options. Throws a StartupError that names the invalid option and its value. */
export function parseOptions<Options>(config: ParseArgsConfig, schema: z.ZodType<Options>): Options {
  try {
    return schema.parse(parseArgs(config).values, { reportInput: true });
  } catch (error) {
    if (error instanceof TypeError) throw new StartupError(error.message);
    if (!(error instanceof z.ZodError)) throw error;
    const [{ path, message, input }] = error.issues;
    throw new StartupError(`--${String(path[0])}: ${message}, received ${JSON.stringify(input)}`);
  }
}

/** Turns a TypeError of `parseArguments`, as `parseArgs` throws it, into a StartupError that ends in `usage`. */
export function parseWithUsage<Arguments>(usage: string, parseArguments: () => Arguments): Arguments {
  try {
    return parseArguments();
  } catch (error) {
    if (error instanceof TypeError) throw new StartupError(`${error.message.split(/\.\s/)[0]}. ${usage}`);
    throw error;
  }
}
