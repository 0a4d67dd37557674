import { isSettlement, type Language, LANGUAGES } from '@tour-guide/contracts';
import { compact, difference, uniq } from 'es-toolkit';
import type { CatalogPlace, Names } from '../../../catalog/catalogTypes';
import { findLabel, formatName } from '../../../wikimedia/labels';
import { raiseProminence } from '../sights/getProminence';
import { isOnlyLocalLanguage } from '../tags/names';
import { cleanText } from '../tags/tags';
import type { WikidataItem } from './requestItems';

const MAX_ALIASES_PER_LANGUAGE = 5;
const CJK_LANGUAGES: Language[] = ['zh', 'ja', 'ko'];
const LATIN_TEXT = /^[\p{Script=Latin}\P{L}]+$/u;
/** Unlike the second part of "Vilnius - Old Town", this is too long to be part of a name. */
const SUBTITLE = / [-–] .{35,}$/;

type ItemFields = Pick<CatalogPlace, 'names' | 'aliases' | 'descriptions' | 'articleCount' | 'prominence'>;

export function getFieldsFromItem(place: CatalogPlace, item: WikidataItem): ItemFields {
  const names = { ...place.names };
  const descriptions: CatalogPlace['descriptions'] = {};
  for (const language of LANGUAGES) {
    const name = convertToName(findLabel(item, language) ?? '', place);
    if (name && isBetterName(name, place, language)) names[language] = name;

    const description = findLabel({ labels: item.descriptions }, language);
    if (description) descriptions[language] = cleanText(description);
  }
  // `mul` is the label of every language that has none of its own, and English is what other languages fall back on.
  if (item.labels.mul && LATIN_TEXT.test(item.labels.mul)) names.en ??= convertToName(item.labels.mul, place);

  return {
    names,
    aliases: listAliases(place, item, names),
    descriptions,
    articleCount: item.articleCount,
    prominence: isSettlement(place)
      ? place.prominence
      : raiseProminence(place.prominence, item.sitelinkCount),
  };
}

/** A label can also have a subtitle, or end in its city, as in "Nikolaikirche, Berlin". */
function convertToName(label: string, { city }: CatalogPlace): string {
  const title = formatName(cleanText(label)).replace(SUBTITLE, '');
  const citySuffix = (city ? Object.values(city) : [])
    .map((name) => `, ${name}`)
    .find((suffix) => title.endsWith(suffix));
  return citySuffix ? title.slice(0, -citySuffix.length) : title;
}

function isBetterName(name: string, place: CatalogPlace, language: Language): boolean {
  const mapName = place.names[language];
  if (mapName === undefined) return true;
  // A settlement's item is often its municipality, and addresses keep the map's name for it.
  if (isSettlement(place)) return false;
  // The name on the sign is no translation.
  if (mapName === place.names.local && isOnlyLocalLanguage(language, place.countryCode)) return false;
  return !(CJK_LANGUAGES.includes(language) && LATIN_TEXT.test(name));
}

function listAliases(place: CatalogPlace, item: WikidataItem, names: Names): string[] {
  const itemNames = [
    ...compact(Object.values(item.labels)),
    ...Object.values(item.aliases).flatMap((aliases) => aliases.slice(0, MAX_ALIASES_PER_LANGUAGE)),
  ];
  const allNames = [
    ...place.aliases,
    ...Object.values(place.names),
    ...itemNames.map((name) => convertToName(name, place)),
  ];
  return difference(uniq(compact(allNames)), Object.values(names)).sort();
}
