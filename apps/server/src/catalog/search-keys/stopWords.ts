import { dropRightWhile, dropWhile } from 'es-toolkit';

/** Articles, prepositions and the forms of "saint", which people add, omit or translate at will. */
const STOP_WORDS_BY_LANGUAGE = {
  en: 'the of and in at near st saint',
  es: 'el la los las de del y en san santa',
  fr: 'le la les de du des et a ste sainte',
  de: 'der die das des und in im am von zu sankt',
  it: 'il lo la le di del della dei delle e a',
  pt: 'o a os as de do da dos das e em sao',
  nl: 'de het van en in te sint',
};

const STOP_WORDS = new Set(Object.values(STOP_WORDS_BY_LANGUAGE).flatMap((words) => words.split(' ')));

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function trimStopWords(words: string[]): string[] {
  return dropRightWhile(dropWhile(words, isStopWord), isStopWord);
}
