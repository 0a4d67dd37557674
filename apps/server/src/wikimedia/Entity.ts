import type { Coordinates } from '@tour-guide/geo';

/** The Wikidata properties that the server reads. All others are dropped before an entity is cached. */
export const PROPERTY_IDS = {
  instanceOf: 'P31',
  subclassOf: 'P279',
  image: 'P18',
  coordinates: 'P625',
  administrativeArea: 'P131',
  pointInTime: 'P585',
  endTime: 'P582',
  dissolutionDate: 'P576',
  closureDate: 'P3999',
  conservationState: 'P5816',
  useState: 'P5817',
  inception: 'P571',
  openingDate: 'P1619',
  architect: 'P84',
  creator: 'P170',
  founder: 'P112',
  commissionedBy: 'P88',
  architecturalStyle: 'P149',
  material: 'P186',
  height: 'P2048',
  elevation: 'P2044',
  population: 'P1082',
  heritageDesignation: 'P1435',
  namedAfter: 'P138',
  commemorates: 'P547',
  dedicatedTo: 'P825',
  religion: 'P140',
  inscription: 'P1684',
};
export type Property = keyof typeof PROPERTY_IDS;

export interface TimeValue {
  /** Negative before the Common Era. */
  year: number;
  month: number;
  day: number;
  /** 6 is a millennium, 7 a century, 8 a decade, 9 a year, 10 a month and 11 a day. */
  precision: number;
}

export type ClaimValue =
  | { type: 'item'; id: string }
  | { type: 'text'; text: string }
  | ({ type: 'time' } & TimeValue)
  | { type: 'quantity'; amount: number; unitId: string | null }
  | { type: 'coordinates'; point: Coordinates }
  | { type: 'unknown' };

export interface Claim {
  value: ClaimValue;
  isApproximate: boolean;
  /** The year in which the value was measured, as for a population. */
  year: number | null;
}

export interface Entity {
  id: string;
  /** By Wikidata language code, as are the descriptions. */
  labels: Partial<Record<string, string>>;
  descriptions: Partial<Record<string, string>>;
  /** By Wikipedia edition. */
  articleTitles: Partial<Record<string, string>>;
  /** The claims of the best rank that have not ended, by property id. */
  claims: Partial<Record<string, Claim[]>>;
}

export function getClaims(entity: Entity, property: Property): Claim[] {
  return entity.claims[PROPERTY_IDS[property]] ?? [];
}

export function hasClaim(entity: Entity, property: Property): boolean {
  return getClaims(entity, property).length > 0;
}

export function getItemIds(entity: Entity, property: Property): string[] {
  return getClaims(entity, property).flatMap(({ value }) => (value.type === 'item' ? [value.id] : []));
}

export function getCoordinates(entity: Entity): Coordinates | null {
  const value = getClaims(entity, 'coordinates').at(0)?.value;
  return value?.type === 'coordinates' ? value.point : null;
}

export function getPopulation(entity: Entity): number {
  const value = getClaims(entity, 'population').at(0)?.value;
  return value?.type === 'quantity' ? value.amount : 0;
}
