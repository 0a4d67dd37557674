import { range, without } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createTestWikimedia } from '../support/wikimedia/createTestWikimedia';
import { FAILURE_MODES } from '../support/wikimedia/startWikimediaServer';
import { createPlaceFixtures, type PlaceFixture } from '../support/wikimedia/wikimediaFixtures';

const VILLAGE = { lat: 47.466, lng: 3.747 };
const REQUEST = { ...VILLAGE, radius: 1_500, limit: 40, language: 'en' } as const;

function createChurch(title: string, overrides: Partial<PlaceFixture> = {}): PlaceFixture {
  return { language: 'fr', title, coordinates: VILLAGE, classIds: ['Q16970'], ...overrides };
}

function offsetVillage(northMeters: number, eastMeters: number) {
  return { lat: VILLAGE.lat + northMeters / 111_195, lng: VILLAGE.lng + eastMeters / 75_170 };
}

async function findNames(places: PlaceFixture[], radius = 1_500) {
  const { placeProvider, server } = await createTestWikimedia(createPlaceFixtures(places));
  const records = await placeProvider.findNearby({ ...REQUEST, radius });
  return { names: records.map(({ names }) => names.local).sort(), requestCount: server.requests.length };
}

test('returns a sight of the local edition with its names from Wikidata', async () => {
  const labels = { fr: 'église Saint-Pierre', en: "St Peter's Church", 'zh-hans': '圣彼得教堂' };
  const { placeProvider } = await createTestWikimedia(
    createPlaceFixtures([createChurch('Église (Yonne)', { labels })]),
  );

  expect(await placeProvider.findNearby(REQUEST)).toEqual([
    {
      id: 'wikidata:Q900000001',
      lat: 47.466,
      lng: 3.747,
      names: {
        local: 'Église Saint-Pierre',
        fr: 'Église Saint-Pierre',
        en: "St Peter's Church",
        zh: '圣彼得教堂',
      },
      category: 'worship',
      aliases: [],
      street: null,
      district: null,
      city: null,
      countryCode: null,
      prominence: 0.2,
      isMinorPlaque: false,
      wikidataId: 'Q900000001',
      article: { language: 'fr', title: 'Église (Yonne)' },
      articleTitles: { fr: 'Église (Yonne)' },
    },
  ]);
});

test('names a sight without labels after its title, without the qualifier', async () => {
  const { names } = await findNames([createChurch('Chapelle Sainte-Croix (Yonne)')]);

  expect(names).toEqual(['Chapelle Sainte-Croix']);
});

test.each([
  ['iMusée', 'iMusée'],
  ['聖堂（ヨンヌ）', '聖堂'],
])('names a sight with the label %s %s', async (label, expectedName) => {
  const { names } = await findNames([createChurch('Église', { labels: { fr: label } })]);

  expect(names).toEqual([expectedName]);
});

test('makes a sight with articles in 16 editions a landmark', async () => {
  const { pages, entities } = createPlaceFixtures([createChurch('Basilique')]);
  const editions = 'fr en de es it pt nl zh ja ko pl ru sv ca cs fi'.split(' ');
  const { placeProvider } = await createTestWikimedia({
    entities,
    pages: editions.map((language) => ({ ...pages[0], language })),
  });

  expect(await placeProvider.findNearby(REQUEST)).toMatchObject([{ prominence: 0.6 }]);
});

test.each([
  ['Czechia', 49.184, 15.453, 'cs'],
  ['Japan', 36.257, 136.906, 'ja'],
  ['Brazil', -20.385, -43.503, 'pt'],
  ['Norway', 62.574, 11.384, 'no'],
  ['Quebec', 46.814, -71.208, 'fr'],
  ['Ontario', 44.231, -76.486, 'en'],
  ['Ticino', 46.17, 8.795, 'it'],
  ['Puerto Rico', 18.011, -66.614, 'es'],
  ['India', 15.335, 76.46, 'en'],
  ['the open sea', 30, -45, 'en'],
])('asks the edition that covers %s', async (_name, lat, lng, expectedEdition) => {
  const { placeProvider, server } = await createTestWikimedia();

  await placeProvider.findNearby({ ...REQUEST, lat, lng, language: 'ko' });

  expect(new Set(server.requests.map(({ site }) => site))).toEqual(new Set([expectedEdition]));
});

describe('grid cells', () => {
  test("sends the center of a cell, not the client's point", async () => {
    const { placeProvider, server } = await createTestWikimedia();

    await placeProvider.findNearby({ ...REQUEST, lat: 0.021, lng: 0.043 });

    expect(server.requests.map(({ parameters }) => parameters.ggscoord)).toEqual(['0.031|0.031']);
  });

  test('answers another point and language in the same cell from the cache', async () => {
    const { placeProvider, server } = await createTestWikimedia();

    await placeProvider.findNearby({ ...REQUEST, lat: 0.021, lng: 0.043 });
    await placeProvider.findNearby({ ...REQUEST, lat: 0.04, lng: 0.02, language: 'ja' });

    expect(server.requests).toHaveLength(1);
  });

  test.each([1_500, 10_000])('covers a circle of %i m to its edge and no farther', async (radius) => {
    const places = [
      createChurch('North', { coordinates: offsetVillage(radius - 20, 0) }),
      createChurch('South', { coordinates: offsetVillage(20 - radius, 0) }),
      createChurch('East', { coordinates: offsetVillage(0, radius - 20) }),
      createChurch('West', { coordinates: offsetVillage(0, 20 - radius) }),
      createChurch('Outside', { coordinates: offsetVillage(radius + 20, 0) }),
    ];

    expect((await findNames(places, radius)).names).toEqual(['East', 'North', 'South', 'West']);
  });
});

describe('in a town with 2,500 articles on streets', () => {
  const offsets = range(-2_450, 2_500, 100);
  const streets = offsets.flatMap((north) =>
    offsets.map((east) => ({
      language: 'fr',
      title: `Rue ${north} ${east}`,
      coordinates: offsetVillage(north, east),
      classIds: ['Q79007'],
    })),
  );
  const extract = 'A long article.';
  const places = [
    ...streets,
    createChurch('Chapelle', { coordinates: offsetVillage(30, 30) }),
    createChurch('Cathédrale', { coordinates: offsetVillage(1_000, 1_000), extract }),
    createChurch('Abbaye', { coordinates: offsetVillage(-1_000, -1_000), extract }),
  ];

  test('finds the nearest sight and the distant ones with long articles', async () => {
    expect((await findNames(places)).names).toEqual(['Abbaye', 'Cathédrale', 'Chapelle']);
  });

  test('makes at most 20 requests', async () => {
    expect((await findNames(places)).requestCount).toBeLessThanOrEqual(20);
  });
});

// The routes apply the timeout for a hang.
test.each(without(FAILURE_MODES, 'hang'))(
  'rejects on %s instead of reporting an empty area',
  async (mode) => {
    const { placeProvider, server } = await createTestWikimedia();
    server.setInterceptor(() => mode);

    await expect(placeProvider.findNearby(REQUEST)).rejects.toThrow();
  },
);

test('answers a repeated call from the cache', async () => {
  const { placeProvider, server } = await createTestWikimedia(createPlaceFixtures([createChurch('Église')]));
  await placeProvider.findNearby(REQUEST);
  server.setInterceptor(() => 'server-error');

  expect(await placeProvider.findNearby(REQUEST)).toHaveLength(1);
});
