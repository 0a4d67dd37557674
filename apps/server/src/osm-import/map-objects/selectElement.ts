import { isTerritory, TERRITORY_KEYS } from '../localities/settlementRules';
import type { ElementType, RelationMember } from '../pbf/elementTypes';
import type { EncodedTags } from '../pbf/EncodedTags';
import { findSightRule, isSightCandidate } from '../sights/findSightRule';
import { NAME_KEYS, readLocalName } from '../tags/names';
import { matchesPattern, type TagPattern, type Tags } from '../tags/tags';

export interface Selection {
  tags: Tags;
  /** The lists of `MapObjects` that the element belongs in. */
  listNames: ('sights' | 'territories' | 'streets')[];
}

export interface SelectedRelation {
  id: number;
  selection: Selection;
  members: RelationMember[];
}

const STREET_HIGHWAYS = new Set([
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'pedestrian',
]);
const STREET_KEYS = new Set(NAME_KEYS);

const LINEAR_OBJECTS: TagPattern = {
  historic: ['citywalls', 'city_wall', 'wall', 'aqueduct'],
  waterway: ['canal', 'river', 'stream'],
  junction: '*',
};

/** Other relations, such as routes, group objects that are not one place. */
const PLACE_RELATION_TYPES = new Set([
  'multipolygon',
  'boundary',
  'site',
  'building',
  'bridge',
  'multilinestring',
]);
const IGNORED_MEMBER_ROLES = new Set(['admin_centre', 'subarea', 'parking', 'ticket_office']);

/** Returns null for an element that the catalog does not need, usually without decoding its tags. */
export function selectElement(type: ElementType, encodedTags: EncodedTags | null): Selection | null {
  if (!encodedTags?.has('name')) return null;
  if (type === 'relation' && !PLACE_RELATION_TYPES.has(encodedTags.get('type') ?? '')) return null;

  const isStreet = type === 'way' && isSurfaceStreet(encodedTags);
  const isCandidate = isSightCandidate(encodedTags) || encodedTags.hasAnyKey(TERRITORY_KEYS);
  if (!isStreet && !isCandidate) return null;

  const tags = isCandidate ? encodedTags.decode() : encodedTags.decode(STREET_KEYS);
  const listNames: Selection['listNames'] = [];
  if (isStreet) listNames.push('streets');
  if (isCandidate && findSightRule(tags)) listNames.push('sights');
  else if (isCandidate && isTerritory(tags)) listNames.push('territories');
  return listNames.length > 0 && readLocalName(tags) !== '' ? { tags, listNames } : null;
}

function isSurfaceStreet(tags: EncodedTags): boolean {
  return STREET_HIGHWAYS.has(tags.get('highway') ?? '') && tags.get('tunnel') !== 'yes';
}

export function isArea(tags: Tags): boolean {
  if (tags.has('area')) return tags.get('area') !== 'no';
  return tags.has('building') || tags.get('type') === 'multipolygon' || !matchesPattern(tags, LINEAR_OBJECTS);
}

export function isShapeMember({ role }: RelationMember): boolean {
  return !IGNORED_MEMBER_ROLES.has(role);
}
