import { categorySchema, type Language, type Place } from '@tour-guide/contracts';
import records from './places.json';
import { MIN_DOCUMENTED_PROMINENCE } from './sampleDetails';

/** Returns real sights of central Rome, and the city itself. The ids are not real OpenStreetMap ids. */
export function getSamplePlaces(language: Language = 'en'): Place[] {
  return records.map(({ names, category, ...fields }) => {
    const translations: Partial<Record<Language, string>> = names;
    const name = translations[language] ?? names.it;
    const localName = name === names.it ? null : names.it;
    const hasSource = fields.prominence >= MIN_DOCUMENTED_PROMINENCE;
    return { ...fields, name, localName, hasSource, category: categorySchema.parse(category) };
  });
}

export function getSamplePlace(englishName: string): Place {
  const place = getSamplePlaces().find(({ name }) => name === englishName);
  if (!place) throw new RangeError(`englishName must be a name in places.json, received "${englishName}"`);
  return place;
}
