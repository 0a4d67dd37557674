import pMap from 'p-map';
import type { PlaceRecord } from '../../catalog/catalogTypes';
import { ApiError } from '../../http/ApiError';
import type { NarrationOptions } from './parseNarrationOptions';
import { type NarrationJob, type PlanDependencies, planSight } from './planSight';
import type { RunProgress } from './RunProgress';

interface RunDependencies extends PlanDependencies {
  progress: RunProgress;
  /** Rejects with an ApiError when it gives up. */
  runJob: (job: NarrationJob) => Promise<void>;
}

/** Yields the jobs of the first `limit` candidates that have a source, loading each sight when it is needed. */
async function* planJobs(
  dependencies: RunDependencies,
  candidates: PlaceRecord[],
  options: NarrationOptions,
): AsyncGenerator<NarrationJob> {
  let sightCount = 0;
  for (const { id, names } of candidates) {
    if (sightCount === options.limit) return;
    try {
      const { keptCount, jobs } = await planSight(dependencies, id, options);
      if (keptCount + jobs.length === 0) continue;
      dependencies.progress.addKept(keptCount);
      yield* jobs;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      dependencies.progress.addFailure({ id, name: names.local, languages: options.languages, error });
    }
    if (dependencies.progress.isServiceDown()) return;
    sightCount++;
  }
}

/** Runs the jobs, `concurrency` at a time. Each is stored as it ends, so a killed run loses only those in flight. */
export async function runJobs(
  dependencies: RunDependencies,
  candidates: PlaceRecord[],
  options: NarrationOptions,
): Promise<void> {
  const { progress, runJob } = dependencies;
  await pMap(
    planJobs(dependencies, candidates, options),
    async (job) => {
      try {
        await runJob(job);
        progress.addDone();
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { sight, language } = job.input;
        progress.addFailure({ id: sight.id, name: sight.name, languages: [language], error });
      }
    },
    { concurrency: options.concurrency },
  );
}
