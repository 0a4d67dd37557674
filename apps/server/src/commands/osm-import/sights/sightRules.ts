import type { Category } from '@tour-guide/contracts';
import { PLAQUE_SITES } from '../tags/readWikimediaLinks';
import type { TagPattern } from '../tags/tags';

/**
 * What an object needs besides the rule's tags:
 * - `record`: a Wikidata item, a Wikipedia article, a heritage listing or `tourism=attraction`
 * - `article`: a Wikipedia article or `tourism=attraction`
 * - `translations`: a Wikipedia article and a name in many languages
 */
export type Notability = 'record' | 'article' | 'translations';

export interface SightRule {
  category: Category;
  /** The prominence, in hundredths, of such a sight when nothing else is known about it. */
  baseScore: number;
  tags: TagPattern;
  /** A second pattern that must match too. */
  and?: TagPattern;
  unless?: TagPattern;
  requiredNotability?: Notability;
}

const ATTRACTION = { tourism: ['attraction'] };
const PLAQUES = ['plaque', 'blue_plaque', 'pavement_plaque', 'stolperstein', 'stolperschwelle', 'ghost_bike'];
const RELIGIOUS_BUILDINGS = [
  'church',
  'chapel',
  'monastery',
  'mosque',
  'pagoda',
  'shrine',
  'synagogue',
  'temple',
];
const GATES = ['city_gate', 'gate', 'gatehouse', 'triumphal_arch'];
const ROADS = ['trunk', 'primary', 'secondary', 'tertiary', 'unclassified', 'residential'];
const CIVIC_AMENITIES = ['townhall', 'courthouse', 'library', 'casino', 'public_bath', 'university'];

/** The first rule that matches decides, so specific rules come before general ones. */
export const SIGHT_RULES: SightRule[] = [
  {
    category: 'artwork',
    baseScore: 8,
    tags: { memorial: PLAQUES },
    and: { artwork_type: ['statue', 'sculpture'] },
  },
  {
    category: 'plaque',
    baseScore: 0,
    tags: { memorial: PLAQUES, 'memorial:type': PLAQUES, historic: PLAQUES, artwork_type: PLAQUES },
    unless: PLAQUE_SITES,
  },
  {
    category: 'castle',
    baseScore: 20,
    tags: { historic: ['castle', 'palace', 'fort', 'fortress', 'citadel'] },
  },
  { category: 'worship', baseScore: 20, tags: { building: ['cathedral', 'basilica'] } },
  { category: 'museum', baseScore: 20, tags: { tourism: ['museum', 'aquarium'], amenity: ['planetarium'] } },
  { category: 'museum', baseScore: 14, tags: { tourism: ['gallery'] }, requiredNotability: 'record' },
  {
    category: 'worship',
    baseScore: 12,
    tags: { amenity: ['place_of_worship', 'monastery'], building: RELIGIOUS_BUILDINGS },
    requiredNotability: 'record',
  },
  // The second pattern leaves out congregations that meet in a room of an ordinary building.
  {
    category: 'worship',
    baseScore: 8,
    tags: { amenity: ['place_of_worship', 'monastery'] },
    and: { building: '*', landuse: ['religious'], religion: ['buddhist', 'hindu', 'shinto', 'taoist'] },
  },
  { category: 'worship', baseScore: 12, tags: { historic: RELIGIOUS_BUILDINGS } },
  { category: 'worship', baseScore: 12, tags: ATTRACTION, and: { place_of_worship: '*' } },
  { category: 'worship', baseScore: 4, tags: { historic: ['wayside_shrine', 'wayside_cross'] } },
  {
    category: 'ruins',
    baseScore: 14,
    tags: { historic: ['archaeological_site', 'ruins', 'aqueduct', 'citywalls', 'city_wall'] },
  },
  {
    category: 'theater',
    baseScore: 12,
    tags: { amenity: ['theatre', 'concert_hall', 'arts_centre'], building: ['theatre', 'opera_house'] },
    requiredNotability: 'record',
  },
  { category: 'market', baseScore: 14, tags: { amenity: ['marketplace'] }, requiredNotability: 'record' },
  { category: 'market', baseScore: 6, tags: { amenity: ['marketplace'] } },
  { category: 'bridge', baseScore: 14, tags: ATTRACTION, and: { man_made: ['bridge'], bridge: '*' } },
  { category: 'bridge', baseScore: 10, tags: { historic: ['bridge'] } },
  {
    category: 'bridge',
    baseScore: 4,
    tags: { man_made: ['bridge'], building: ['bridge'] },
    requiredNotability: 'record',
  },
  {
    category: 'monument',
    baseScore: 20,
    tags: { historic: ['monument', ...GATES], building: GATES, barrier: ['city_gate'] },
    requiredNotability: 'article',
  },
  { category: 'monument', baseScore: 12, tags: { historic: ['monument', ...GATES] } },
  { category: 'square', baseScore: 14, tags: { place: ['square'] }, requiredNotability: 'record' },
  { category: 'monument', baseScore: 10, tags: { historic: ['memorial', 'statue'], man_made: ['obelisk'] } },
  {
    category: 'monument',
    baseScore: 4,
    tags: { historic: ['tomb', 'boundary_stone', 'milestone', 'stone', 'rune_stone'] },
  },
  {
    category: 'landmark',
    baseScore: 18,
    tags: { tourism: ['artwork'] },
    and: { artwork_type: ['architecture'] },
  },
  { category: 'artwork', baseScore: 8, tags: { tourism: ['artwork'], amenity: ['fountain'] } },
  {
    category: 'landmark',
    baseScore: 16,
    tags: { man_made: ['tower', 'communications_tower', 'lighthouse', 'windmill'] },
    requiredNotability: 'record',
  },
  { category: 'viewpoint', baseScore: 12, tags: { tourism: ['viewpoint'] } },
  { category: 'park', baseScore: 16, tags: { tourism: ['zoo', 'theme_park'], 'garden:type': ['botanical'] } },
  { category: 'park', baseScore: 10, tags: { leisure: ['park', 'garden'] }, requiredNotability: 'record' },
  { category: 'square', baseScore: 6, tags: { place: ['square'] } },
  { category: 'park', baseScore: 5, tags: { leisure: ['park'] } },
  {
    category: 'park',
    baseScore: 4,
    tags: { landuse: ['cemetery'], amenity: ['grave_yard'] },
    requiredNotability: 'record',
  },
  {
    category: 'square',
    baseScore: 10,
    tags: { highway: ['pedestrian'] },
    and: { area: '*', type: ['multipolygon'] },
    requiredNotability: 'article',
  },
  {
    category: 'nature',
    baseScore: 8,
    tags: {
      natural: ['arch', 'beach', 'cave_entrance', 'geyser', 'hot_spring', 'peak', 'volcano'],
      waterway: ['waterfall'],
      leisure: ['nature_reserve'],
      boundary: ['national_park'],
      denotation: ['natural_monument'],
    },
  },
  {
    category: 'nature',
    baseScore: 6,
    tags: {
      natural: ['cape', 'cliff', 'glacier', 'gorge', 'hill', 'rock', 'spring', 'stone', 'tree'],
      water: ['lake', 'pond', 'lagoon', 'reservoir'],
    },
    requiredNotability: 'record',
  },
  {
    category: 'building',
    baseScore: 12,
    tags: { building: ['palace', 'castle'], historic: ['manor'], amenity: ['townhall'] },
    requiredNotability: 'record',
  },
  { category: 'nature', baseScore: 12, tags: ATTRACTION, and: { natural: '*' } },
  { category: 'landmark', baseScore: 12, tags: ATTRACTION },
  {
    category: 'building',
    baseScore: 8,
    tags: { historic: ['building', 'heritage_building', 'house', 'manor', 'tower'] },
  },
  { category: 'building', baseScore: 6, tags: { historic: '*', heritage: '*' }, and: { building: '*' } },
  {
    category: 'building',
    baseScore: 6,
    tags: { man_made: ['observatory', 'water_tower', 'watermill', 'pier'], leisure: ['stadium'] },
    requiredNotability: 'article',
  },
  {
    category: 'building',
    baseScore: 6,
    tags: { amenity: CIVIC_AMENITIES, architect: '*' },
    and: { building: '*' },
    requiredNotability: 'article',
  },
  { category: 'building', baseScore: 2, tags: { building: '*' }, requiredNotability: 'article' },
  {
    category: 'landmark',
    baseScore: 12,
    tags: {
      highway: [...ROADS, 'pedestrian', 'steps'],
      junction: '*',
      waterway: ['canal'],
    },
    requiredNotability: 'translations',
  },
  { category: 'other', baseScore: 4, tags: { historic: '*' }, unless: { highway: ROADS, end_date: '*' } },
];
