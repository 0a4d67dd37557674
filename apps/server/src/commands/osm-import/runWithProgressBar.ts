import { SingleBar } from 'cli-progress';

/** Receives the fraction that is done, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export async function runWithProgressBar<Result>(
  label: string,
  runTask: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const progressBar = new SingleBar({ format: '{label} [{bar}] {percentage}%', noTTYOutput: true });
  try {
    return await runTask((fraction) => {
      // A task that fails at once gets its error message alone.
      if (!progressBar.isActive) progressBar.start(1, fraction, { label });
      progressBar.update(fraction);
    });
  } finally {
    progressBar.stop();
  }
}
