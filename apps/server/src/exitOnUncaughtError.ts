import type { Logger } from './http/Logger';
import { StartupError } from './StartupError';

/** Replaces Node's crash report, which prints the error's properties and so could print a prompt. */
export function exitOnUncaughtError(logger: Logger): void {
  process.on('uncaughtException', (error) => {
    if (error instanceof StartupError) console.error(error.message);
    else logger.logError('unexpected_error', error);
    process.exit(1);
  });
}
