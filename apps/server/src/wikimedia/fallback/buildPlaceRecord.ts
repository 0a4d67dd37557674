import { type Category, LANGUAGES } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { clamp, round } from 'es-toolkit';
import { BUNDLED_PLACES } from '../../catalog/bundled/bundledPlaces';
import type { Names, PlaceRecord } from '../../catalog/catalogTypes';
import { findLocalEdition } from '../editions';
import { type Entity, getCoordinates, getPopulation, hasClaim } from '../Entity';
import { findLabel, formatName } from '../labels';
import type { EntitiesById } from '../WikidataApi';
import type { Page } from '../WikipediaApi';
import { findCategory } from './findCategory';

const MIN_PROMINENCE = 0.2;
/** Makes a sight with articles in 16 editions a landmark. */
const PROMINENCE_PER_EDITION_DOUBLING = 0.1;
const HERITAGE_PROMINENCE = 0.05;
/** Makes a city of a million a landmark. */
const PROMINENCE_PER_POPULATION_DIGIT = 0.1;

function computeProminence(entity: Entity, category: Category): number {
  // Bots have written about every village in dozens of editions, so their number says nothing about one.
  if (category === 'settlement')
    return PROMINENCE_PER_POPULATION_DIGIT * Math.log10(Math.max(1, getPopulation(entity)));

  const editionCount = Math.max(1, Object.keys(entity.articleTitles).length);
  const heritageProminence = hasClaim(entity, 'heritageDesignation') ? HERITAGE_PROMINENCE : 0;
  return MIN_PROMINENCE + PROMINENCE_PER_EDITION_DOUBLING * Math.log2(editionCount) + heritageProminence;
}

function buildNames(page: Page, entity: Entity, point: Coordinates): Names {
  const edition = findLocalEdition(point);
  const localName = findLabel(entity, edition) ?? entity.articleTitles[edition] ?? entity.labels.mul;
  const names: Names = { local: formatName(localName ?? page.title) };
  for (const language of LANGUAGES) {
    const name = findLabel(entity, language) ?? entity.labels.mul;
    if (name) names[language] = formatName(name);
  }
  return names;
}

/** A street or a café is no sight by its class, but a bundled one needs its article's position. */
function findBundledCategory({ articleTitles }: Entity): Category | undefined {
  return BUNDLED_PLACES.find(({ article }) => article?.title === articleTitles.en)?.category;
}

/** Returns null when the page is not about a sight or a settlement on Earth. */
export function buildPlaceRecord(page: Page, entity: Entity, classes: EntitiesById): PlaceRecord | null {
  const point = page.coordinates ?? getCoordinates(entity);
  const category = findCategory(entity, classes) ?? findBundledCategory(entity);
  if (!point || !category) return null;
  return {
    id: `wikidata:${entity.id}`,
    ...point,
    names: buildNames(page, entity, point),
    aliases: [],
    category,
    prominence: round(clamp(computeProminence(entity, category), MIN_PROMINENCE, 1), 2),
    isMinorPlaque: false,
    street: null,
    district: null,
    city: null,
    countryCode: null,
    wikidataId: entity.id,
    article: { language: page.language, title: page.title },
    articleTitles: entity.articleTitles,
  };
}
