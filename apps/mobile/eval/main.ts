import { appendFile, writeFile } from 'node:fs/promises';
import { groupBy, mapValues } from 'es-toolkit';
import { createHttpServices } from '../src/adapters/http/createHttpServices';
import { type CaseResult, evaluateCase } from './evaluateCase';
import { createEvaluationCases } from './evaluationCases';
import { parseEvaluationOptions } from './parseEvaluationOptions';
import { summarizeResults } from './summarizeResults';

function printReport(results: CaseResult[]): void {
  console.table(
    mapValues(
      groupBy(results, (result) => result.language),
      summarizeResults,
    ),
  );
  console.table(mapValues({ ...groupBy(results, (result) => result.kind), all: results }, summarizeResults));

  const uncheckedCount = results.filter((result) => result.measurement?.unsupportedYears === null).length;
  if (uncheckedCount > 0) {
    console.log(
      `Years were not checked in ${uncheckedCount} narrations of famous sights: the server gave no source.`,
    );
  }
}

/** Throws for a failure that every remaining case would meet too. */
function assertCanContinue({ failure }: CaseResult, url: string): void {
  if (failure === 'unreachable') {
    throw new Error(`No server answered at ${url}. Start one with "npm run dev:server", or set --url.`);
  }
  if (failure === 'rate-limited') {
    throw new Error(`${url} keeps answering 429. Check its daily limits and the model provider's quota.`);
  }
}

async function runEvaluation(args: string[]): Promise<void> {
  const { url, languages, length, output } = parseEvaluationOptions(args);
  const services = createHttpServices(url);
  const evaluationCases = languages.flatMap(createEvaluationCases);
  // Fails before any paid request when the path is invalid or holds an earlier run.
  if (output) await writeFile(output, '', { flag: 'wx' });

  const results: CaseResult[] = [];
  try {
    for (const evaluationCase of evaluationCases) {
      const result = await evaluateCase(evaluationCase, length, services);
      assertCanContinue(result, url);
      results.push(result);
      if (output) await appendFile(output, `${JSON.stringify(result)}\n`);
      const progress = `${results.length}/${evaluationCases.length}`;
      console.log(`${progress} ${result.language} ${result.sightName}: ${result.failure ?? 'answered'}`);
    }
  } finally {
    if (results.length > 0) printReport(results);
  }
}

runEvaluation(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
