import type { Language } from '@tour-guide/contracts';
import { findUnsupportedYears, type YearEvidence } from './checks/years/findUnsupportedYears';
import { convertToPlainText } from './plain-text/convertToPlainText';
import { splitSentences } from './sentences';

interface NarrationContext extends YearEvidence {
  language: Language;
}

function removeUnsupportedSentences(paragraph: string, context: NarrationContext): string {
  const sentences = splitSentences(paragraph, context.language);
  // A slice keeps the space after its sentence, which Chinese and Japanese do not have.
  return sentences
    .map(({ startIndex }, index) => paragraph.slice(startIndex, sentences.at(index + 1)?.startIndex))
    .filter((sentence) => findUnsupportedYears(sentence, context).length === 0)
    .join('')
    .trim();
}

/**
 * Turns a model's answer into the text that is kept and spoken: plain text and, when there are sources, only the
 * sentences whose years they support. The result is empty when nothing usable remains.
 */
export function cleanNarration(modelText: string, context: NarrationContext): string {
  const plainText = convertToPlainText(modelText);
  if (context.sources.length === 0) return plainText;
  return plainText
    .split('\n\n')
    .map((paragraph) => removeUnsupportedSentences(paragraph, context))
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}
