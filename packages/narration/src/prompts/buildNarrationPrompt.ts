import {
  type GenerateRequest,
  isLandmark,
  type Language,
  type NarrationLength,
  type Place,
} from '@tour-guide/contracts';
import { sumBy } from 'es-toolkit/math/sumBy';
import { DATA_RULE, type ReferenceMaterial, FORMAT_RULE, formatSightElements } from './promptData';
import { estimateWordCount, formatLanguageRule, formatLength } from './promptLanguage';

interface NarrationPromptInput extends ReferenceMaterial {
  sight: Place;
  language: Language;
  length: NarrationLength;
}

const FULL_WORD_COUNTS: Record<NarrationLength, number> = { short: 150, standard: 300 };

/** What can be said truthfully from a name and a category. */
const MIN_WORD_COUNT = 50;

const STRUCTURE_RULE =
  'Open with what to look at, then tell the story of the sight, and end with one detail that the visitor would otherwise miss. Leave out a part that you have no material for. Do not greet or say goodbye.';

/** In English words. A model that is asked for more than the material supports invents the difference. */
export function getTargetWordCount({ sight, length, facts, sources }: NarrationPromptInput): number {
  if (isLandmark(sight)) return FULL_WORD_COUNTS[length];
  const materialWordCount =
    sumBy(facts, (fact) => estimateWordCount(fact.value)) +
    sumBy(sources, (source) => estimateWordCount(source.text, source.language));
  return Math.min(FULL_WORD_COUNTS[length], MIN_WORD_COUNT + Math.round(materialWordCount));
}

function getContentRules({ sight, sources }: NarrationPromptInput): string[] {
  if (sources.length > 0) {
    return [STRUCTURE_RULE, 'Take every date, name and number from the facts and sources.'];
  }
  if (isLandmark(sight)) {
    return [
      STRUCTURE_RULE,
      'No article is available, but this sight is well known. Use the facts given and widely established knowledge about the sight at these coordinates, not about a namesake.',
    ];
  }
  return [
    'Little is on record about this sight. In a few honest sentences, say what kind of place it is, pass on any facts given, and say that you know no more of its history. Add no date, name, event or description that is not in the data.',
  ];
}

export function buildNarrationPrompt(input: NarrationPromptInput): GenerateRequest {
  const rules = [
    'You are a warm, precise tour guide, speaking to one visitor who is standing at the sight.',
    formatLanguageRule(input.language),
    `Length: about ${formatLength(getTargetWordCount(input), input.language)}.`,
    ...getContentRules(input),
    'State uncertainty rather than invent facts. Call a legend a legend. You may quote an inscription that the facts give.',
    FORMAT_RULE,
    DATA_RULE,
  ];
  return { system: rules.join('\n'), user: formatSightElements(input.sight, input).join('\n') };
}
