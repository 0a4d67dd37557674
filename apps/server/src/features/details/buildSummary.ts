import type { Language, Source } from '@tour-guide/contracts';
import { splitSentences } from '@tour-guide/narration';
import { upperFirst } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';

/** About two lines on a phone. */
const MAX_LENGTH = 95;
const MAX_LENGTH_BY_LANGUAGE: Partial<Record<Language, number>> = { zh: 44, ja: 44, ko: 52 };

/** A lead gives pronunciations, dates and other names in parentheses, which can be nested once. */
const PARENTHESES = /\s*[(（](?:[^()（）]|[(（][^()（）]*[)）])*[)）]/g;
/** Unlike a sentence, a caption left over from a table has no full stop. */
const FULL_STOP = /[.。]\P{L}*$/u;

function findFirstSentence(sources: Source[], language: Language): string | undefined {
  const source = sources.find((candidate) => candidate.language === language && !candidate.isAboutSubject);
  // The Spanish edition leaves a zero-width space in place of each footnote.
  const text = source?.text.replaceAll('\u200B', '').replace(PARENTHESES, '').replace(/ +/g, ' ') ?? '';
  return splitSentences(text, language).find((sentence) => FULL_STOP.test(sentence.text))?.text;
}

/**
 * Returns the first sentence of the sight's article in `language`, which says more than `description` does.
 * One that is too long gives way to `description`, or else is cut.
 */
export function buildSummary(
  sources: Source[],
  description: string | undefined,
  language: Language,
): string | null {
  const length = MAX_LENGTH_BY_LANGUAGE[language] ?? MAX_LENGTH;
  const sentence = findFirstSentence(sources, language);
  if (sentence && sentence.length <= length) return sentence;
  const text = description ?? sentence;
  return text ? truncate(upperFirst(text), { length, omission: '…', separator: /[,;:]?\s|[，、；]/ }) : null;
}
