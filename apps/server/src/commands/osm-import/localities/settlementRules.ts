import { getFirstValue, type TagPattern, type Tags } from '../tags/tags';

/** The part of an address that a settlement fills. */
export type SettlementLevel = 'city' | 'district';

export interface SettlementRule {
  level: SettlementLevel;
  /** How far the settlement is assumed to reach from its center when the file lacks its boundary. */
  radiusMeters: number;
  /** The range of prominence, in which population and the number of translations decide. */
  prominence: [min: number, max: number];
}

const RULE_BY_PLACE_TAG = new Map<string | undefined, SettlementRule>([
  ['city', { level: 'city', radiusMeters: 15_000, prominence: [0.9, 1] }],
  ['town', { level: 'city', radiusMeters: 4_000, prominence: [0.7, 0.88] }],
  ['village', { level: 'city', radiusMeters: 2_000, prominence: [0.5, 0.7] }],
  ['borough', { level: 'district', radiusMeters: 3_000, prominence: [0.45, 0.6] }],
  ['suburb', { level: 'district', radiusMeters: 2_000, prominence: [0.45, 0.6] }],
  ['quarter', { level: 'district', radiusMeters: 1_000, prominence: [0.4, 0.55] }],
  ['neighbourhood', { level: 'district', radiusMeters: 800, prominence: [0.3, 0.5] }],
  ['hamlet', { level: 'district', radiusMeters: 500, prominence: [0.3, 0.5] }],
]);

export const MUNICIPALITY_ADMIN_LEVEL = 8;

export const TERRITORY_CANDIDATE_PATTERN: TagPattern = { place: '*', boundary: ['administrative'] };

export function findSettlementRule(tags: Tags): SettlementRule | undefined {
  return RULE_BY_PLACE_TAG.get(getFirstValue(tags, 'place'));
}

/** Returns NaN for an object that is not an administrative boundary. */
export function getAdminLevel(tags: Tags): number {
  return tags.get('boundary') === 'administrative' ? Number(tags.get('admin_level')) : NaN;
}

export function isTerritory(tags: Tags): boolean {
  return findSettlementRule(tags) !== undefined || getAdminLevel(tags) > 0;
}

/**
 * In most countries the levels after 8 divide a municipality. Those without a Wikidata item are mostly
 * numbered wards.
 */
export function findBoundaryRule(tags: Tags): SettlementRule | undefined {
  return getAdminLevel(tags) > 8 && tags.has('wikidata') ? RULE_BY_PLACE_TAG.get('quarter') : undefined;
}
