import type { Fact, Language } from '@tour-guide/contracts';
import { compact, uniq } from 'es-toolkit';
import { type Claim, type Entity, getClaims, type Property } from '../Entity';
import { findLabel, findReadableLabel } from '../labels';
import type { EntitiesById, WikidataApi } from '../WikidataApi';
import { formatTime } from './formatTime';

/** The fact that holds the item's description in the user's language, such as `museum in Berlin`. */
export const DESCRIPTION_FACT_NAME = 'short description';

const DEFAULT_MAX_VALUE_COUNT = 3;
const UNIT_SYMBOLS: Partial<Record<string, string>> = { Q11573: 'm', Q174728: 'cm', Q3710: 'ft' };

/** A map fact with the same name takes precedence. */
const FACT_RULES: { name: string; property: Property; maxValueCount?: number }[] = [
  { name: 'inception', property: 'inception' },
  { name: 'opening date', property: 'openingDate' },
  { name: 'architect', property: 'architect' },
  { name: 'artist', property: 'creator' },
  { name: 'founder', property: 'founder' },
  { name: 'commissioned by', property: 'commissionedBy' },
  { name: 'architectural style', property: 'architecturalStyle' },
  { name: 'material', property: 'material' },
  { name: 'height', property: 'height', maxValueCount: 1 },
  { name: 'elevation', property: 'elevation', maxValueCount: 1 },
  { name: 'population', property: 'population', maxValueCount: 1 },
  { name: 'heritage status', property: 'heritageDesignation' },
  { name: 'named after', property: 'namedAfter' },
  { name: 'commemorates', property: 'commemorates' },
  { name: 'dedicated to', property: 'dedicatedTo' },
  { name: 'religion', property: 'religion' },
  { name: 'inscription', property: 'inscription', maxValueCount: 1 },
];

function formatQuantity(amount: number, unitId: string | null): string | null {
  if (unitId === null) return String(amount);
  const symbol = UNIT_SYMBOLS[unitId];
  return symbol ? `${amount} ${symbol}` : null;
}

function formatValue({ value, year }: Claim, items: EntitiesById, language: Language): string | null {
  switch (value.type) {
    case 'item':
      return findReadableLabel(items.get(value.id), language);
    case 'text':
      return value.text;
    case 'time':
      return formatTime(value);
    case 'quantity': {
      const quantity = formatQuantity(value.amount, value.unitId);
      return quantity && year !== null ? `${quantity} (${year})` : quantity;
    }
    default:
      return null;
  }
}

/** Returns the entity's facts, with the names of people, styles and materials in `language`. */
export async function loadEntityFacts(
  wikidata: WikidataApi,
  entity: Entity,
  language: Language,
): Promise<Fact[]> {
  const factClaims = FACT_RULES.map(({ name, property, maxValueCount = DEFAULT_MAX_VALUE_COUNT }) => ({
    name,
    claims: getClaims(entity, property).slice(0, maxValueCount),
  }));
  const allClaims = factClaims.flatMap(({ claims }) => claims);
  const items = await wikidata.findLabels(
    allClaims.flatMap(({ value }) => (value.type === 'item' ? [value.id] : [])),
  );

  const facts = factClaims.flatMap(({ name, claims }) => {
    const texts = claims.map((claim) => {
      const text = formatValue(claim, items, language);
      return text && claim.isApproximate ? `circa ${text}` : text;
    });
    const value = uniq(compact(texts)).join(', ');
    return value === '' ? [] : [{ name, value }];
  });
  const description = findLabel({ labels: entity.descriptions }, language);
  return description ? [{ name: DESCRIPTION_FACT_NAME, value: description }, ...facts] : facts;
}
