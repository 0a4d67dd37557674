import { isTerritory, TERRITORY_CANDIDATE_PATTERN } from '../localities/settlementRules';
import type { ElementType } from '../pbf/elementTypes';
import type { RelationMember } from '../pbf/EncodedMembers';
import type { EncodedTags, TagFilter } from '../pbf/EncodedTags';
import { isSight, SIGHT_CANDIDATE_PATTERNS } from '../sights/findSightRule';
import { matchesPattern, type TagPattern, type Tags } from '../tags/tags';

export interface Selection {
  tags: Tags;
  listName: 'sights' | 'territories';
}

export interface SelectedRelation {
  id: number;
  selection: Selection;
  members: RelationMember[];
}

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

const PLACE_FILTER = createTagFilter([...SIGHT_CANDIDATE_PATTERNS, TERRITORY_CANDIDATE_PATTERN]);

/** Returns null unless the element is a sight or a territory, usually without decoding its tags. */
export function selectElement(type: ElementType, encodedTags: EncodedTags): Selection | null {
  if (!encodedTags.passesFilter(PLACE_FILTER)) return null;
  if (type === 'relation' && !PLACE_RELATION_TYPES.has(encodedTags.getValue('type') ?? '')) return null;

  const tags = encodedTags.decodeTags();
  if (isSight(tags)) return { tags, listName: 'sights' };
  return isTerritory(tags) ? { tags, listName: 'territories' } : null;
}

function createTagFilter(patterns: TagPattern[]): TagFilter {
  const filter = new Map<string, '*' | Set<string>>();
  for (const [key, values] of patterns.flatMap((pattern) => Object.entries(pattern))) {
    const previousValues = filter.get(key) ?? [];
    filter.set(key, values === '*' || previousValues === '*' ? '*' : new Set([...previousValues, ...values]));
  }
  return filter;
}

export function isArea(tags: Tags): boolean {
  if (tags.has('area')) return tags.get('area') !== 'no';
  return tags.has('building') || tags.get('type') === 'multipolygon' || !matchesPattern(tags, LINEAR_OBJECTS);
}

export function isShapeMember({ role }: RelationMember): boolean {
  return !IGNORED_MEMBER_ROLES.has(role);
}
