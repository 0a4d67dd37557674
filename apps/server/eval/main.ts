import { appendFile, writeFile } from 'node:fs/promises';
import { groupBy, mapValues } from 'es-toolkit';
import { type CaseResult, evaluateCase } from './evaluateCase';
import { createEvaluationCases, type EvaluationCase } from './evaluationCases';
import { type EvaluationOptions, parseEvaluationOptions } from './parseEvaluationOptions';
import { readArticleCases } from './readArticleCases';
import { summarizeResults } from './summarizeResults';

function printReport(results: CaseResult[]): void {
  const resultsByLanguage = groupBy(results, (result) => result.language);
  console.table(mapValues(resultsByLanguage, summarizeResults));
  console.table(mapValues({ ...groupBy(results, (result) => result.kind), all: results }, summarizeResults));
}

async function loadCases({ articles, languages }: EvaluationOptions): Promise<EvaluationCase[]> {
  if (articles === undefined) return languages.flatMap(createEvaluationCases);
  return (await readArticleCases(articles)).filter(({ language }) => languages.includes(language));
}

async function runEvaluation(args: string[]): Promise<void> {
  const options = parseEvaluationOptions(args);
  const { url, output } = options;
  const evaluationCases = await loadCases(options);
  // Fails before any paid request when the path is invalid or holds an earlier run.
  if (output) await writeFile(output, '', { flag: 'wx' });

  const results: CaseResult[] = [];
  try {
    for (const evaluationCase of evaluationCases) {
      const result = await evaluateCase(evaluationCase, options);
      if (result.failure === 'rate_limited') {
        throw new Error(`${url} keeps answering 429. Check its daily limits and the model provider's quota.`);
      }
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
