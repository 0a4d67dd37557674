import type { Language, Place } from '@tour-guide/contracts';

/** `local` is the name on the sign. A language is present when it has a name of its own. */
export type Names = { local: string } & Partial<Record<Language, string>>;

// The Common script holds letters that belong to no one alphabet, such as the okina in "ʻIolani".
const NON_LATIN_LETTERS = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/gu;

const NON_LATIN_SCRIPTS: Partial<Record<Language, RegExp>> = {
  zh: /\p{Script=Han}/u,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u,
  ko: /\p{Script=Hangul}/u,
};

function isInScriptOfLanguage(name: string, language: Language): boolean {
  const nonLatinLetters = name.match(NON_LATIN_LETTERS);
  const script = NON_LATIN_SCRIPTS[language];
  if (!script) return nonLatinLetters === null;
  return nonLatinLetters !== null && nonLatinLetters.every((letter) => script.test(letter));
}

/** Whether a voice for `language` can read `name`. Every voice reads Latin letters. */
export function isPronounceable(name: string, language: Language): boolean {
  return name.match(NON_LATIN_LETTERS) === null || isInScriptOfLanguage(name, language);
}

/**
 * Selects the name to show: the one in `language`; else the local name when it is in that language's script;
 * else the English name; else the local name. `localName` is null when it equals `name`.
 */
export function localizeNames(names: Names, language: Language): Pick<Place, 'name' | 'localName'> {
  const name =
    names[language] ?? (isInScriptOfLanguage(names.local, language) ? names.local : names.en) ?? names.local;
  return { name, localName: name === names.local ? null : names.local };
}
