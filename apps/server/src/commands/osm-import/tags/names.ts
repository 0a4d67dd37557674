import { type Language, LANGUAGES } from '@tour-guide/contracts';
import { isEqual, memoize } from 'es-toolkit';
import type { Names } from '../../../catalog/catalogTypes';
import { getMainLanguage } from '../../../catalog/countries';
import { convertToSimplified } from '../../../wikimedia/labels';
import { findFirstValue, getFirstValue, getValues, type Tags } from './tags';

const SIMPLIFIED_CHINESE_KEYS = ['name:zh-Hans', 'name:zh-CN'];
const CHINESE_KEYS = [...SIMPLIFIED_CHINESE_KEYS, 'name:zh', 'name:zh-Hant', 'name:zh-TW', 'name:zh-HK'];
const ROMANIZATION_KEYS = [
  'int_name',
  'name:ja-Latn',
  'name:ja_rm',
  'name:ko-Latn',
  'name:zh-Latn-pinyin',
  'name:sr-Latn',
];

const TRANSLATION_KEYS = LANGUAGES.map((language) => ({
  language,
  keys: language === 'zh' ? CHINESE_KEYS : [`name:${language}`],
}));

/** Every key that `readNames` reads. */
export const NAME_KEYS = ['name', ...TRANSLATION_KEYS.flatMap(({ keys }) => keys), ...ROMANIZATION_KEYS];

const ALIAS_KEYS = new Set([
  ...NAME_KEYS,
  'name:ja-Hira',
  ...['alt_name', 'short_name', 'official_name', 'loc_name', 'old_name', 'nickname'].flatMap((key) => [
    key,
    ...LANGUAGES.map((language) => `${key}:${language}`),
  ]),
]);

/** Countries whose signs are in a different app language from region to region. */
const MULTILINGUAL_COUNTRIES: Partial<Record<string, Language[]>> = {
  BE: ['nl', 'fr'],
  CA: ['en', 'fr'],
  CH: ['de', 'fr', 'it'],
  LU: ['fr', 'de'],
};

const getLocalLanguages = memoize(
  (countryCode: string): Language[] =>
    MULTILINGUAL_COUNTRIES[countryCode] ??
    LANGUAGES.filter((language) => language === getMainLanguage(countryCode)),
);

export function isOnlyLocalLanguage(language: Language, countryCode: string | null): boolean {
  return countryCode !== null && isEqual(getLocalLanguages(countryCode), [language]);
}

export function readLocalName(tags: Tags): string {
  return getFirstValue(tags, 'name') ?? '';
}

export function readNames(tags: Tags, countryCode: string | null): Names {
  const names: Names = { local: readLocalName(tags) };
  for (const { language, keys } of TRANSLATION_KEYS) {
    const translation = findFirstValue(tags, keys);
    if (translation) names[language] = translation;
  }

  // Mappers rarely repeat the name under the key of the country's own language.
  for (const language of countryCode ? getLocalLanguages(countryCode) : []) names[language] ??= names.local;

  if (!names.en && !/\p{Script=Latin}/u.test(names.local)) {
    const romanization = findFirstValue(tags, ROMANIZATION_KEYS);
    if (romanization) names.en = romanization;
  }

  // Converting text that is already Simplified can corrupt it: 乾清宫 would become 干清宫.
  const isSimplified = countryCode === 'CN' || SIMPLIFIED_CHINESE_KEYS.some((key) => tags.has(key));
  if (names.zh && !isSimplified) names.zh = simplifyChineseName(names.zh);
  return names;
}

/** `name:zh` may hold the name in both scripts, separated by a slash. */
function simplifyChineseName(name: string): string {
  return [...new Set(convertToSimplified(name).split(/ ?\/ ?/))].join('/');
}

/** Returns every name that search matches, with repeats. */
export function readAllNames(tags: Tags): string[] {
  return [...tags.keys()].filter((key) => ALIAS_KEYS.has(key)).flatMap((key) => getValues(tags, key));
}

/** Returns the names, in any of `tagSets`, that are not among the displayed `names`. */
export function readAliases(tagSets: Tags[], names: Names): string[] {
  const aliases = new Set(tagSets.flatMap(readAllNames));
  for (const name of Object.values(names)) aliases.delete(name);
  return [...aliases].sort();
}

/** Counts the languages that have a `name:*` tag, with all scripts of a language as one. */
export function countNameLanguages(tags: Tags): number {
  const languages = new Set<string>();
  for (const key of tags.keys()) {
    const match = /^name:([a-z]{2,3})(?:$|[-_])/.exec(key);
    if (match) languages.add(match[1]);
  }
  return languages.size;
}
