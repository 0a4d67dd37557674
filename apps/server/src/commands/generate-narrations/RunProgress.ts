import type { Language } from '@tour-guide/contracts';
import { SingleBar } from 'cli-progress';
import type { ApiError } from '../../http/ApiError';
import { UnusableAnswerError } from '../../model/TextModel';

/** A wrong key or an outage would fail every remaining sight too. */
const MAX_CONSECUTIVE_SERVICE_FAILURES = 5;
/** Without a terminal, each update is a new line. */
const LOG_INTERVAL_MS = 15_000;

interface Failure {
  id: string;
  name: string;
  languages: Language[];
  error: ApiError;
}

/** True when the model, Wikimedia or the catalog gave no answer, and false when an answer was rejected. */
export function isServiceFailure({ error }: Failure): boolean {
  return !(error instanceof UnusableAnswerError);
}

/** Counts the narrations of a run, and shows the count on the standard error stream. */
export class RunProgress {
  doneCount = 0;
  keptCount = 0;
  readonly failures: Failure[] = [];
  private consecutiveServiceFailureCount = 0;
  private readonly bar = new SingleBar({
    format: 'Narrations [{bar}] {value} of at most {total}, {duration_formatted}',
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
  });

  constructor(maxCount: number) {
    this.bar.start(maxCount, 0);
  }

  addDone(): void {
    this.doneCount++;
    this.consecutiveServiceFailureCount = 0;
    this.bar.increment();
  }

  addKept(count: number): void {
    this.keptCount += count;
    // Otherwise a few sights that always fail would stop every resumed run.
    if (count > 0) this.consecutiveServiceFailureCount = 0;
    this.bar.increment(count);
  }

  addFailure(failure: Failure): void {
    this.failures.push(failure);
    if (isServiceFailure(failure)) this.consecutiveServiceFailureCount++;
    this.bar.increment(failure.languages.length);
  }

  isServiceDown(): boolean {
    return this.consecutiveServiceFailureCount >= MAX_CONSECUTIVE_SERVICE_FAILURES;
  }

  stopDisplay(): void {
    this.bar.stop();
  }
}
