import type { Language, Source } from '@tour-guide/contracts';
import { splitSentences } from '@tour-guide/narration';
import { upperFirst } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';

/** About two lines on a phone. */
const MAX_LENGTH = 88;
const MAX_LENGTH_BY_LANGUAGE: Partial<Record<Language, number>> = { zh: 42, ja: 42, ko: 50 };

/** A lead gives pronunciations, dates and other names in parentheses, which can be nested once. */
const PARENTHESES = /\s*[(（](?:[^()（）]|[(（][^()（）]*[)）])*[)）]/g;
/** Unlike a sentence, a caption left over from a table has no full stop. */
const FULL_STOP = /[.。]\P{L}*$/u;

/** A sentence's subject and its "is", where an article follows. "Was" must stay, or a lost palace would still stand. */
const SUBJECT_PATTERNS: Partial<Record<Language, RegExp>> = {
  de: /^.*? (ist|sind) (?=(ein|eine[rs]?|der|die|das) )/,
  en: /^.*? (is|are) (?=(an?|the|one) )/,
  es: /^.*? (es|son) (?=(un[oa]?|el|la) )/,
  fr: /^.*? (est|sont) (?=(une?|les?|la) |l['’])/,
  it: /^.*? (è|sono) (?=(un[oa]?|il|l[aeo]) |(un|l)['’])/,
  nl: /^.*? (is|zijn) (?=(een|de|het) )/,
  pt: /^.*? (é|são) (?=(uma?|o|a) )/,
};

function findFirstSentence(sources: Source[], language: Language): string | undefined {
  const source = sources.find((candidate) => candidate.language === language && !candidate.isAboutSubject);
  // The Spanish edition leaves a zero-width space in place of each footnote.
  const text = source?.text.replaceAll('\u200B', '').replace(PARENTHESES, '').replace(/ +/g, ' ') ?? '';
  return splitSentences(text, language).find((sentence) => FULL_STOP.test(sentence.text))?.text;
}

/** The sheet's title already names the sight: "The Pantheon is a temple." becomes "a temple." */
function removeSubject(sentence: string, language: Language): string {
  const pattern = SUBJECT_PATTERNS[language];
  return pattern ? sentence.replace(pattern, '') : sentence;
}

/**
 * Returns the first sentence of the sight's article in `language`, which says more than `description` does.
 * One that is too long even without its subject gives way to `description`, or else is cut.
 */
export function buildSummary(
  sources: Source[],
  description: string | undefined,
  language: Language,
): string | null {
  const length = MAX_LENGTH_BY_LANGUAGE[language] ?? MAX_LENGTH;
  const sentence = findFirstSentence(sources, language);
  const versions = sentence ? [sentence, removeSubject(sentence, language)] : [];
  const text = versions.find((version) => version.length <= length) ?? description ?? versions.at(-1);
  return text ? truncate(upperFirst(text), { length, omission: '…', separator: /[,;:]?\s|[，、；]/ }) : null;
}
