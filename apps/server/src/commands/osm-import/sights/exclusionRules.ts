import type { TagPattern } from '../tags/tags';

interface ExclusionRule {
  tags: TagPattern;
  unless?: TagPattern;
}

const ATTRACTIONS: TagPattern = {
  tourism: ['attraction', 'museum', 'artwork', 'viewpoint'],
  attraction: ['yes'],
};

const REMAINS: TagPattern = { historic: ['archaeological_site', 'memorial', 'ruins'] };
const HISTORIC_STRUCTURES: TagPattern = {
  historic: '*',
  heritage: '*',
  man_made: '*',
  building: ['cathedral', 'church', 'chapel', 'palace'],
};

function createLifecyclePattern(prefixes: string[], keys: string[]): TagPattern {
  return Object.fromEntries(prefixes.flatMap((prefix) => keys.map((key) => [`${prefix}:${key}`, '*'])));
}

/** An object that matches one of these is not a sight, whatever `SIGHT_RULES` say. */
export const EXCLUSION_RULES: ExclusionRule[] = [
  // Signs, stops and rental stations carry the name of the sight beside them.
  {
    tags: {
      information: ['board', 'guidepost', 'map', 'terminal'],
      amenity: ['bicycle_rental', 'bicycle_parking', 'parking', 'parking_entrance', 'taxi', 'toilets'],
      highway: ['bus_stop'],
      public_transport: ['platform', 'stop_position'],
      railway: ['subway_entrance', 'tram_stop', 'platform'],
    },
    unless: { memorial: '*', heritage: '*' },
  },
  { tags: { tourism: ['information'] }, unless: { building: '*', memorial: '*' } },
  // Enclosures and rides are parts of a zoo or a theme park.
  {
    tags: { attraction: ['animal', 'water_slide', 'kiddie_ride'] },
    unless: { tourism: ['zoo', 'aquarium'] },
  },
  { tags: { zoo: ['enclosure', 'aviary'] } },
  {
    tags: { attraction: ['amusement_ride', 'carousel', 'dark_ride', 'roller_coaster', 'train'] },
    unless: { historic: '*', heritage: '*' },
  },
  // Nothing is left to see, unless it was rebuilt or has remains.
  {
    tags: createLifecyclePattern(
      ['demolished', 'destroyed', 'razed', 'removed'],
      ['building', 'historic', 'man_made', 'tourism'],
    ),
    unless: { ...REMAINS, building: '*', leisure: '*', tourism: ['museum', 'artwork'] },
  },
  { tags: { demolished: '*', razed: '*', building: ['demolished', 'destroyed', 'razed'] }, unless: REMAINS },
  // A closed museum or church remains a sight only for its structure or its new use.
  {
    tags: createLifecyclePattern(['abandoned', 'closed', 'disused', 'was'], ['amenity', 'tourism']),
    unless: { ...HISTORIC_STRUCTURES, ...ATTRACTIONS, amenity: '*', leisure: '*' },
  },
  { tags: { disused: '*', abandoned: '*' }, unless: { ...HISTORIC_STRUCTURES, tourism: ['attraction'] } },
  // Former roads and railway lines are tagged as historic too.
  {
    tags: {
      historic: ['abandoned', 'disused', 'highway', 'railway', 'construction'],
      railway: ['abandoned', 'disused', 'razed', 'rail', 'light_rail', 'subway', 'tram'],
    },
    unless: { ...ATTRACTIONS, building: '*', leisure: '*' },
  },
  // These are imported as settlements.
  { tags: { boundary: ['administrative'], place: ['city', 'town', 'village', 'borough', 'suburb'] } },
  { tags: { place: ['quarter', 'neighbourhood', 'hamlet'] }, unless: ATTRACTIONS },
  // A chain store in a listed building gives the building its own name.
  { tags: { brand: '*' }, unless: ATTRACTIONS },
  // The name and the article of a business describe the business, not its building.
  {
    tags: {
      tourism: ['apartment', 'guest_house', 'hostel', 'hotel', 'motel'],
      amenity: [
        'bank',
        'bar',
        'cafe',
        'cinema',
        'clinic',
        'college',
        'embassy',
        'fast_food',
        'fire_station',
        'hospital',
        'kindergarten',
        'nightclub',
        'police',
        'pub',
        'restaurant',
        'school',
        'social_facility',
      ],
      building: ['hospital', 'hotel', 'office', 'school'],
      office: '*',
      shop: '*',
    },
    unless: {
      ...ATTRACTIONS,
      historic: '*',
      heritage: '*',
      architect: '*',
      amenity: ['marketplace', 'place_of_worship', 'theatre', 'townhall'],
      government: ['parliament', 'legislative', 'presidency'],
      building: ['palace', 'train_station'],
    },
  },
];
