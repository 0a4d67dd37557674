import type { GenerateRequest, Language, NarrationLength, Place } from '@tour-guide/contracts';
import { sumBy } from 'es-toolkit/math/sumBy';
import { DATA_RULE, type ReferenceMaterial, FORMAT_RULE, formatSightElements } from './promptData';
import { estimateWordCount, formatClosingRequest, formatLanguageRule, formatLength } from './promptLanguage';
import { getStorytellingRules } from './storytellingRules';

export interface NarrationInput extends ReferenceMaterial {
  sight: Place;
  language: Language;
  length: NarrationLength;
}

const FULL_WORD_COUNTS: Record<NarrationLength, number> = { short: 150, standard: 300 };

/** What can be said truthfully from a name and a category. */
const MIN_WORD_COUNT = 50;

/** Prominence cannot decide this: it is relative, so that every small town has a landmark. */
function isGeneralKnowledge({ id }: Place): boolean {
  return id.startsWith('bundled:');
}

/** In English words. A model that is asked for more than the material supports invents the difference. */
export function getTargetWordCount({ sight, length, facts, sources }: NarrationInput): number {
  if (isGeneralKnowledge(sight)) return FULL_WORD_COUNTS[length];
  const materialWordCount =
    sumBy(facts, (fact) => estimateWordCount(fact.value)) +
    sumBy(sources, (source) => estimateWordCount(source.text, source.language));
  return Math.min(FULL_WORD_COUNTS[length], MIN_WORD_COUNT + Math.round(materialWordCount));
}

function getContentRules({ sight, sources }: NarrationInput): string[] {
  if (sources.length > 0) {
    return [
      ...getStorytellingRules(sight.id),
      'Take every date, name, number, event and visible detail from the facts and sources. Add no motive, feeling, quotation or scenery of your own. Do not mention the sources.',
    ];
  }
  if (isGeneralKnowledge(sight)) {
    return [
      ...getStorytellingRules(sight.id),
      'No article is available, but this sight is well known. Use the facts given and widely established knowledge about the sight at these coordinates, not about another of the same name.',
    ];
  }
  return [
    'Little is on record about this sight. In a few honest sentences, say what kind of place it is, pass on any facts given, and say that you know no more of its history. Add no date, name, event or description that is not in the data.',
  ];
}

export function buildNarrationPrompt(input: NarrationInput): GenerateRequest {
  const rules = [
    'You are a warm, precise tour guide, speaking to one visitor who is standing at the sight.',
    formatLanguageRule(input.language),
    `Length: about ${formatLength(getTargetWordCount(input), input.language)}.`,
    ...getContentRules(input),
    'State uncertainty rather than invent facts. Call a legend a legend. You may quote an inscription that the facts give.',
    FORMAT_RULE,
    DATA_RULE,
  ];
  const elements = [
    ...formatSightElements(input.sight, input),
    formatClosingRequest('Now tell the visitor about this sight', input.language),
  ];
  return { system: rules.join('\n'), user: elements.join('\n') };
}
