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

const ARTICLES = new Set('the el la los las le les l der die das il lo i gli o a os as de het'.split(' '));

/** の (normalized), 的 and 의. They are no stop words, because the same characters occur inside names. */
const POSSESSIVE_PARTICLES = ['ノ', '的', '의'];

/** As in "Gaudí buildings" and "obras de Gaudí". */
const WORKS_WORDS = new Set(
  `works buildings houses architecture architect artist obras edificios casas arquitectura arquitecto oeuvres batiments
  maisons architecte werke bauten gebaude hauser architektur architekt opere edifici architettura architetto arquitetura
  arquiteto werken gebouwen huizen architectuur`.split(/\s+/),
);

/** As in "Republic of Korea" and "Kyoto Prefecture". */
const TERRITORY_WORDS = new Set(
  `republic peoples federal kingdom principality state province prefecture region county district republica popular reino
  principado estado provincia republique populaire royaume principaute etat republik bundesrepublik volksrepublik
  konigreich furstentum provinz repubblica popolare regno principato regione republiek koninkrijk vorstendom
  provincie city center downtown ciudad centro ville stadt zentrum citta cidade stad centrum`.split(/\s+/),
);

export function isWordForTerritory(word: string): boolean {
  return TERRITORY_WORDS.has(word);
}

export function isArticle(word: string): boolean {
  return ARTICLES.has(word);
}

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
