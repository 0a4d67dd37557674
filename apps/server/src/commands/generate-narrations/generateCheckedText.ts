import { buildNarrationPrompt, convertToPlainText, type NarrationInput } from '@tour-guide/narration';
import { findFailedChecks } from '@tour-guide/narration/checks';
import { ApiError } from '../../http/ApiError';
import { type TextModel, UnusableAnswerError } from '../../model/TextModel';

/** No visitor is waiting, so a slow local model may take as long as Node's fetch waits for a response. */
const GENERATION_TIMEOUT_MS = 300_000;

/** Makes one model call, and returns plain text that passes every check. Rejects with an ApiError. */
export async function generateCheckedText(model: TextModel, input: NarrationInput): Promise<string> {
  const signal = AbortSignal.timeout(GENERATION_TIMEOUT_MS);
  const modelText = await model.generateText(buildNarrationPrompt(input), signal).catch((error: unknown) => {
    if (!signal.aborted) throw error;
    throw new ApiError(
      'timeout',
      `The model did not answer within ${GENERATION_TIMEOUT_MS} ms; lower --concurrency`,
    );
  });

  const text = convertToPlainText(modelText);
  const failedChecks = findFailedChecks(text, input);
  if (failedChecks.length === 0) return text;
  throw new UnusableAnswerError(
    'generation_failed',
    `The text failed these checks: ${failedChecks.join(', ')}`,
  );
}
