import { buildNarrationPrompt, getTargetWordCount, type NarrationInput } from '@tour-guide/narration';
import { sumBy } from 'es-toolkit';
import type { RunProgress } from './RunProgress';

/** Counting UTF-8 bytes suits Latin letters, and also Chinese, Japanese and Korean at three bytes a character. */
const BYTES_PER_TOKEN = 4;
/** Between English, at 1.1 tokens for each word of the target, and Japanese, at 2. */
const OUTPUT_TOKENS_PER_WORD = 1.6;

function estimateInputTokens(input: NarrationInput): number {
  const { system, user } = buildNarrationPrompt(input);
  return Math.round(Buffer.byteLength(system + user) / BYTES_PER_TOKEN);
}

export function formatEstimate(inputs: NarrationInput[]): string {
  const inputTokens = sumBy(inputs, estimateInputTokens);
  const outputTokens = Math.round(sumBy(inputs, getTargetWordCount) * OUTPUT_TOKENS_PER_WORD);
  return `Dry run: ${inputs.length} narrations to generate, with about ${inputTokens} input tokens and ${outputTokens} output tokens`;
}

/** Lists the narrations that the run left as they were. */
export function formatSkipped({ keptCount, failures }: RunProgress): string {
  return [
    `Already stored: ${keptCount}`,
    `Gave up on: ${sumBy(failures, ({ languages }) => languages.length)}`,
    ...failures.map(
      ({ id, name, languages, error }) => `  ${id} (${name}) in ${languages.join(', ')}: ${error.message}`,
    ),
  ].join('\n');
}
