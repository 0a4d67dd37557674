import type { Category } from '@tour-guide/contracts';
import { once } from 'es-toolkit/function/once';
import type { SearchName } from '../normalize/searchNames';
import { hasCjkCharacter, splitWords } from '../normalize/splitWords';
import { FILLER_PHRASES, NEARBY_PHRASES } from './fillerPhrases';
import { type Kind, KINDS } from './kindTable';
import { isStopWord } from './stopWords';

function normalizePhrase(phrase: string): string {
  return splitWords(phrase).join('');
}

// Each is built on its first use, so that it adds nothing to the app's start-up time.
const getNearbyPhrases = once(() => new Set(NEARBY_PHRASES.map(normalizePhrase)));
const getFillerPhrases = once(() => new Set(FILLER_PHRASES.map(normalizePhrase)));
const getKindsByWord = once(
  () => new Map(KINDS.flatMap((kind) => kind.words.map((word) => [normalizePhrase(word), kind]))),
);
/** A kind ends a word ("Marienkirche") or a CJK name (清水寺). */
const getNamePatterns = once(() =>
  KINDS.filter(({ needsName }) => needsName).map((kind) => ({
    kind,
    pattern: new RegExp(`(?:${kind.words.map(normalizePhrase).join('|')})s?(?: |$)`),
  })),
);

export function isNearbyPhrase(phrase: string): boolean {
  return getNearbyPhrases().has(phrase);
}

export function isFillerPhrase(phrase: string): boolean {
  return getFillerPhrases().has(phrase);
}

export function findKind(phrase: string): Kind | undefined {
  const kindsByWord = getKindsByWord();
  return kindsByWord.get(phrase) ?? (phrase.endsWith('s') ? kindsByWord.get(phrase.slice(0, -1)) : undefined);
}

/** True for a word that does not tell one place from another. */
export function isGenericWord(word: string): boolean {
  return isStopWord(word) || findKind(word) !== undefined;
}

/** Returns the kinds with `needsName` that the names of a place state. */
export function listNamedKinds(names: SearchName[], category: Category): Kind[] {
  if (category === 'settlement') return [];
  const text = names.map((name) => (hasCjkCharacter(name.text) ? name.text : name.words.join(' '))).join(' ');
  return getNamePatterns()
    .filter(({ kind }) => kind.categories.length === 0 || kind.categories.includes(category))
    .filter(({ pattern }) => pattern.test(text))
    .map(({ kind }) => kind);
}
