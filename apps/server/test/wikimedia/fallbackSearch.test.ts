import { expect, test } from 'vitest';
import { createTestWikimedia } from '../support/wikimedia/createTestWikimedia';
import {
  createClaim,
  createCoordinatesValue,
  createItemClaims,
  createPlaceFixtures,
  type PlaceFixture,
} from '../support/wikimedia/wikimediaFixtures';

const AUSTRIA = { lat: 47.562, lng: 13.649 };
const GERMANY = { lat: 49.93, lng: 10.88 };

function createVillage(title: string, overrides: Partial<PlaceFixture> = {}): PlaceFixture {
  return { language: 'de', title, coordinates: AUSTRIA, classIds: ['Q532'], ...overrides };
}

async function searchPlaces(places: PlaceFixture[], query: string) {
  const { placeProvider } = await createTestWikimedia(createPlaceFixtures(places));
  return placeProvider.searchPlaces({ query, language: 'de' });
}

test("tells places of the same name apart by area and country in the user's language, best match first", async () => {
  const { pages, entities } = createPlaceFixtures([
    createVillage('Au (Gmunden)', { claims: { P131: createItemClaims('Q1') } }),
    createVillage('Au (Bamberg)', { claims: { P131: createItemClaims('Q2') }, coordinates: GERMANY }),
  ]);
  const areas = [
    { id: 'Q1', labels: { de: 'Bezirk Gmunden' } },
    { id: 'Q2', labels: { de: 'Landkreis Bamberg' } },
  ];
  const { placeProvider } = await createTestWikimedia({ pages, entities: [...entities, ...areas] });

  expect(await placeProvider.searchPlaces({ query: 'Au', language: 'de' })).toMatchObject([
    { names: { local: 'Au' }, category: 'settlement', city: { local: 'Bezirk Gmunden' }, countryCode: 'AT' },
    {
      names: { local: 'Au' },
      category: 'settlement',
      city: { local: 'Landkreis Bamberg' },
      countryCode: 'DE',
    },
  ]);
});

test('finds a village that only the edition around locationBias knows', async () => {
  const { placeProvider } = await createTestWikimedia(createPlaceFixtures([createVillage('Obertraun')]));

  const records = await placeProvider.searchPlaces({
    query: 'Obertraun',
    language: 'ko',
    locationBias: AUSTRIA,
  });

  expect(records).toMatchObject([{ names: { local: 'Obertraun' }, countryCode: 'AT' }]);
});

test('does not send locationBias', async () => {
  const { placeProvider, server } = await createTestWikimedia(
    createPlaceFixtures([createVillage('Obertraun')]),
  );

  await placeProvider.searchPlaces({
    query: 'Obertraun',
    language: 'ko',
    locationBias: { lat: 47.6, lng: 13.6 },
  });

  expect(JSON.stringify(server.requests)).not.toMatch(/47\.6|13\.6/);
});

test('returns a place once when two editions find it', async () => {
  const { pages, entities } = createPlaceFixtures([createVillage('Obertraun')]);
  const { placeProvider } = await createTestWikimedia({
    entities,
    pages: [...pages, { ...pages[0], language: 'en' }],
  });

  expect(await placeProvider.searchPlaces({ query: 'Obertraun', language: 'de' })).toHaveLength(1);
});

test('drops a place whose article only mentions the query', async () => {
  const places = [createVillage('Hallstatt'), createVillage('Obertraun', { extract: 'Bei Hallstatt.' })];

  expect(await searchPlaces(places, 'hallstatt')).toMatchObject([{ names: { local: 'Hallstatt' } }]);
});

test("uses the item's coordinates when the article has none", async () => {
  const claims = { P625: [createClaim(createCoordinatesValue(GERMANY))] };

  const records = await searchPlaces([createVillage('Au', { coordinates: undefined, claims })], 'Au');

  expect(records).toMatchObject([{ lat: 49.93, lng: 10.88 }]);
});

test('keeps the article of a bundled sight whose class is no sight', async () => {
  const street = { language: 'en', title: 'Lombard Street (San Francisco)', classIds: ['Q79007'] };

  const records = await searchPlaces([{ ...street, coordinates: { lat: 37.8, lng: -122.42 } }], 'Lombard');

  expect(records).toMatchObject([{ lat: 37.8, lng: -122.42 }]);
});

test('drops a mountain on the Moon', async () => {
  const claims = { P625: [createClaim(createCoordinatesValue(GERMANY, 'Q405'))] };

  expect(
    await searchPlaces([{ language: 'de', title: 'Mons Pico', classIds: ['Q8502'], claims }], 'Pico'),
  ).toEqual([]);
});

test.each([
  ['insource:/a.*b/ intitle:"x"', 'insource a b intitle x'],
  ['-dom !tor kirch* turm~2 burg?', 'dom tor kirch turm 2 burg'],
  ['Salem OR Portland NOT Maine', 'Salem or Portland not Maine'],
  ['a&action=parse#b|c', 'a action parse b c'],
  ['Ｆord’s  Cafe\u0301\u0000', 'Ford’s Café'],
  ['清水寺', '清水寺'],
])('sends the query %j as the words %j', async (query, expectedWords) => {
  const { placeProvider, server } = await createTestWikimedia();

  await placeProvider.searchPlaces({ query, language: 'en' });

  expect(server.requests).toMatchObject([{ parameters: { action: 'query', gsrsearch: expectedWords } }]);
});

test.each(['%', "'; --", '🏰'])('makes no request for the query %s, which has no words', async (query) => {
  const { placeProvider, server } = await createTestWikimedia();

  expect(await placeProvider.searchPlaces({ query, language: 'en' })).toEqual([]);
  expect(server.requests).toEqual([]);
});

test('rejects when Wikipedia fails', async () => {
  const { placeProvider, server } = await createTestWikimedia();
  server.setInterceptor(() => 'server-error');

  await expect(placeProvider.searchPlaces({ query: 'Au', language: 'en' })).rejects.toThrow('received 503');
});
