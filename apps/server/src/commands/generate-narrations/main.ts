import type { NarrationInput } from '@tour-guide/narration';
import type { Pool } from 'pg';
import { createSightRecordFinder } from '../../catalog/createSightRecordFinder';
import { createNarrationReader } from '../../catalog/narrations/NarrationReader';
import { saveNarration } from '../../catalog/narrations/saveNarration';
import { assertWikimediaContact, type Config, loadConfig, requireModelConfig } from '../../config';
import { createDatabaseIfMissing } from '../../database/createDatabaseIfMissing';
import { createLogger } from '../../http/Logger';
import { createProviderModel } from '../../model/createProviderModel';
import type { TextModel } from '../../model/TextModel';
import { runStartup } from '../../runStartup';
import { StartupError } from '../../StartupError';
import { createWikimediaForCommand, type Wikimedia } from '../../wikimedia/Wikimedia';
import { runWithCatalog } from '../runWithCatalog';
import { generateCheckedText } from './generateCheckedText';
import { listCandidates } from './listCandidates';
import { type NarrationOptions, parseNarrationOptions, USAGE } from './parseNarrationOptions';
import type { NarrationJob } from './planSight';
import { formatEstimate, formatSkipped } from './reports';
import { runJobs } from './runJobs';
import { isServiceFailure, RunProgress } from './RunProgress';
import { runWithRetries } from './runWithRetries';

const MAX_WIKIMEDIA_PAUSE_MS = 1_200_000;

const logger = createLogger(console.error);

interface Services {
  pool: Pool;
  wikimedia: Wikimedia;
  /** Null in a dry run. */
  model: TextModel | null;
}

function requireWikimedia(config: Config): Wikimedia {
  const wikimedia = createWikimediaForCommand(config.wikimedia, MAX_WIKIMEDIA_PAUSE_MS);
  if (!wikimedia)
    throw new StartupError('WIKIMEDIA_ENABLED must be true, because a narration needs a source.');
  assertWikimediaContact(config);
  return wikimedia;
}

async function generateNarrations(
  { pool, wikimedia, model }: Services,
  options: NarrationOptions,
): Promise<void> {
  const dryRunInputs: NarrationInput[] = [];
  async function runJob({ narratedSight, input }: NarrationJob): Promise<void> {
    if (model) {
      const text = await runWithRetries(() => generateCheckedText(model, input));
      await saveNarration(pool, narratedSight, { ...input, text });
    } else {
      dryRunInputs.push(input);
    }
  }

  const candidates = await listCandidates(pool, options);
  const progress = new RunProgress(Math.min(options.limit, candidates.length) * options.languages.length);
  const findSightRecord = createSightRecordFinder({ pool, logger });
  const narrationReader = createNarrationReader(pool);
  try {
    await runJobs({ wikimedia, findSightRecord, narrationReader, progress, runJob }, candidates, options);
  } finally {
    progress.stopDisplay();
    console.log(model ? `Stored: ${progress.doneCount}` : formatEstimate(dryRunInputs));
    console.log(formatSkipped(progress));
  }
  if (progress.failures.some(isServiceFailure)) {
    throw new StartupError('The run is incomplete, because a service failed. Run it again to resume.');
  }
}

await runStartup(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) {
    console.log(USAGE);
    return;
  }
  const options = parseNarrationOptions(args);
  const config = loadConfig();
  const model = options.isDryRun ? null : createProviderModel(requireModelConfig(config), logger);
  const wikimedia = requireWikimedia(config);

  await createDatabaseIfMissing(config.databaseUrl);
  await runWithCatalog(config.databaseUrl, (pool) => generateNarrations({ pool, wikimedia, model }, options));
});
