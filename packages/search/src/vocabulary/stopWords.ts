import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import { dropWhile } from 'es-toolkit/array/dropWhile';

/** Articles, prepositions and the forms of "saint", which people add, omit or translate at will. */
const STOP_WORDS_BY_LANGUAGE = {
  en: 'the of and in at by near st saint',
  es: 'el la los las de del y en san santa sta',
  fr: 'le la les de du des et a ste sainte',
  de: 'der die das des und in im am von zu sankt',
  it: 'il lo la le di del della dei delle e a s ss',
  pt: 'o a os as de do da dos das e em sao',
  nl: 'de het van en in te sint',
};

/** What an apostrophe leaves of a stop word in French, Italian and Catalan. */
const ELIDED_WORDS = new Set(['l', 'd', 'dell', 'all', 'dall', 'nell', 'sull', 'sant']);

const STOP_WORDS = new Set([...Object.values(STOP_WORDS_BY_LANGUAGE).join(' ').split(' '), ...ELIDED_WORDS]);

/** の (normalized), 的 and 의. They are no stop words, because the same characters occur inside names. */
const POSSESSIVE_PARTICLES = ['ノ', '的', '의'];

/** As in "Gaudí buildings" and "obras de Gaudí". */
const WORKS_WORDS = new Set(
  `works buildings architecture obras edificios arquitectura oeuvres batiments werke bauten gebaude architektur opere
  edifici architettura arquitetura werken gebouwen architectuur`.split(/\s+/),
);

export function isWordForWorks(word: string): boolean {
  return WORKS_WORDS.has(word);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function isElidedWord(word: string): boolean {
  return ELIDED_WORDS.has(word);
}

export function isPossessiveParticle(word: string): boolean {
  return POSSESSIVE_PARTICLES.includes(word);
}

export function trimStopWords(words: string[]): string[] {
  return dropRightWhile(dropWhile(words, isStopWord), isStopWord);
}
