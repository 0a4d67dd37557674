import { StartupError } from './StartupError';

/** Runs an entry point. A StartupError ends the process with its message in place of a stack trace. */
export async function runStartup(startProcess: () => Promise<void>): Promise<void> {
  try {
    await startProcess();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
