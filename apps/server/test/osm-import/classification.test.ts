import { expect, test } from 'vitest';
import { createSquare, readSight, TestMap } from '../support/osm/TestMap';

const ARTICLE = { wikidata: 'Q1', wikipedia: 'de:Beispiel' };

test.each([
  ['museum', { tourism: 'museum' }],
  ['castle', { historic: 'castle', tourism: 'museum' }],
  ['worship', { amenity: 'place_of_worship', building: 'church' }],
  ['worship', { amenity: 'place_of_worship', building: 'church', 'destroyed:building': 'church' }],
  ['park', { leisure: 'park', railway: 'abandoned' }],
  ['ruins', { historic: 'yes;ruins' }],
  ['ruins', { historic: 'aqueduct', disused: 'yes' }],
  ['monument', { historic: 'memorial', memorial: 'statue' }],
  ['plaque', { historic: 'memorial', memorial: 'stolperstein' }],
  ['artwork', { tourism: 'artwork', attraction: 'yes' }],
  ['landmark', { tourism: 'artwork', artwork_type: 'architecture' }],
  ['landmark', { tourism: 'attraction', office: 'government' }],
  ['viewpoint', { tourism: 'viewpoint' }],
  ['nature', { waterway: 'waterfall' }],
  ['park', { leisure: 'park' }],
  ['market', { amenity: 'marketplace' }],
  ['square', { place: 'square', ...ARTICLE }],
  ['square', { highway: 'pedestrian', area: 'yes', memorial: 'plaque', ...ARTICLE }],
  ['theater', { amenity: 'theatre', ...ARTICLE }],
  ['bridge', { man_made: 'bridge', memorial: 'war_memorial', ...ARTICLE }],
  ['building', { building: 'train_station', public_transport: 'station', ...ARTICLE }],
  ['other', { historic: 'ship' }],
])('gives the category %s to %j', async (expectedCategory, tags) => {
  expect((await readSight(tags))?.category).toBe(expectedCategory);
});

test.each([
  ['a hotel with an article', { tourism: 'hotel', building: 'hotel', ...ARTICLE }],
  ['an office with an article', { office: 'company', building: 'office', ...ARTICLE }],
  [
    'a chain store in a listed building',
    { building: 'yes', heritage: '4', shop: 'chemist', brand: 'Example' },
  ],
  ['a bicycle rental', { amenity: 'bicycle_rental', tourism: 'attraction' }],
  ['an information board', { tourism: 'information', information: 'board', historic: 'yes' }],
  ['an animal enclosure', { tourism: 'attraction', attraction: 'animal' }],
  ['a razed palace', { 'razed:building': 'yes', historic: 'castle', heritage: '4', ...ARTICLE }],
  ['a closed museum', { 'disused:tourism': 'museum', building: 'yes', ...ARTICLE }],
  ['a museum marked as disused', { tourism: 'museum', disused: 'yes' }],
  ['an undocumented bridge', { man_made: 'bridge' }],
  ['an ordinary street with an article', { highway: 'residential', ...ARTICLE }],
  ['a congregation without a building', { amenity: 'place_of_worship', religion: 'christian' }],
  ['an object with historic=no', { historic: 'no', building: 'yes' }],
  ['a stone whose name is a number', { historic: 'boundary_stone', name: '38' }],
  ['a museum with a blank name', { tourism: 'museum', name: ' ; ' }],
])('does not import %s', async (_description, tags) => {
  expect(await readSight(tags)).toBeUndefined();
});

test('imports a street with an article and a name in nine languages', async () => {
  const languages = ['en', 'fr', 'es', 'it', 'ru', 'ja', 'ko', 'zh', 'pl'];
  const translations = Object.fromEntries(languages.map((language) => [`name:${language}`, 'Avenue']));

  expect(await readSight({ highway: 'primary', ...ARTICLE, ...translations })).toMatchObject({
    category: 'landmark',
  });
});

test('keeps a zoo and its statue but not its other attractions', async () => {
  const map = new TestMap();
  map.addWay({ name: 'Zoo', tourism: 'zoo' }, createSquare(500));
  map.addNode({ name: 'Big Cats', tourism: 'attraction' }, [100, 100]);
  map.addNode({ name: 'Bronze Bear', tourism: 'artwork' }, [200, 200]);

  const { sights } = await map.readExtract();

  expect(sights.map(({ names }) => names.local)).toEqual(['Zoo', 'Bronze Bear']);
});

test('imports a historic district as a settlement only', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Altstadt', place: 'neighbourhood', historic: 'district' });

  expect(await map.readExtract()).toMatchObject({ sights: [], settlements: [{ id: 'osm:n1' }] });
});
