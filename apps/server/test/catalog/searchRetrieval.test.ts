import { expect, test } from 'vitest';
import { CENTER, createPlace, createPlaceRow, createSettlement, getPosition } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { importPlaces, searchPlaces, searchNames } = await useCatalog();

const AT_CENTER = { locationBias: CENTER };
const ELSEWHERE = { lat: 40, lng: -90, city: { local: 'Peoria' } };

test.each([
  ['Mt Elm Sq', 'Mount Elm Square'],
  ['Hbf Lindau', 'Lindau Hauptbahnhof'],
  ['Hauptbahnhof Lindau', 'Lindau Hbf'],
  ['Esquilino', "Piazza dell'Esquilino"],
  ['dellesquilino', "Piazza dell'Esquilino"],
  ['Muehlendammbruecke', 'Mühlendammbrücke'],
  ['Michaelsbruecke', 'Michaelsbrücke'],
  ['Kuno 14', 'Kuno XIV'],
  ['풍ㅊ', '풍차문'],
  ['풍참', '풍차문'],
  ['풍차무', '풍차문'],
])('%s finds %s', async (query, name) => {
  await importPlaces([createPlace(name)]);

  expect(await searchNames(query)).toEqual([name]);
});

test('a word that occurs in a name by chance still finds the town that it misspells', async () => {
  await importPlaces([
    createPlace('Alte Schanze', { prominence: 0.1 }),
    createSettlement('Schaan', { prominence: 0.45 }),
  ]);

  expect(await searchNames('schan', AT_CENTER)).toContain('Schaan');
});

test('corrects a typo to the nearby place among hundreds of the same name', async () => {
  await importPlaces([
    ...createPlaceRow('Waldkapelle', 200, 1, ELSEWHERE),
    createPlace('Waldkapelle', { prominence: 0.1 }),
  ]);

  expect((await searchNames('wadlkapelle', AT_CENTER))[0]).toBe('Waldkapelle');
});

test.each([
  ['Pris', 'bundled:paris'],
  ['Cario', 'bundled:cairo'],
  ['London, UK', 'bundled:london'],
  ['New York, USA', 'bundled:new-york'],
  ['San Francisco, CA', 'bundled:san-francisco'],
  ['Edinburgh, Scotland', 'bundled:edinburgh'],
  ['Sydney NSW AUS', 'bundled:sydney'],
  ['Seoul, Republic of Korea', 'bundled:seoul'],
  ['Berlin, Bundesrepublik Deutschland', 'bundled:berlin'],
])('%s finds %s first', async (query, expectedId) => {
  expect((await searchPlaces(query))[0].id).toBe(expectedId);
});

test.each(['Paris, Texas', 'London, Scotland'])('%s finds no city of another region', async (query) => {
  expect(await searchNames(query)).toEqual([]);
});

test('tells towns of one name apart by the code of their state', async () => {
  await importPlaces(
    ['Maryland', 'Ohio'].map((local) =>
      createSettlement('Springfield', { state: { local }, countryCode: 'US' }),
    ),
  );

  expect(await searchPlaces('Springfield, MD')).toMatchObject([{ address: 'Maryland, United States' }]);
});

test('finds a town with any state of its country when the extract names none', async () => {
  await importPlaces([createSettlement('Springfield', { countryCode: 'US' })]);

  expect(await searchNames('Springfield, Maryland')).toEqual(['Springfield']);
});

test('a kind finds the nearby places of its category, whatever their names', async () => {
  await importPlaces([
    createPlace('Hoher Stein', { category: 'viewpoint', ...getPosition(7_000) }),
    createPlace('Viewpoint', { category: 'viewpoint', ...ELSEWHERE }),
    createPlace('Alter Stein'),
  ]);

  expect(await searchNames('viewpoint', AT_CENTER)).toEqual(['Hoher Stein']);
});

test('a kind without a category finds the nearby places whose names state it in another language', async () => {
  await importPlaces([createPlace('Marktbrunnen'), createPlace('Marktkreuz')]);

  expect(await searchNames('fuentes cerca de mí', AT_CENTER)).toEqual(['Marktbrunnen']);
});

test.each([
  ['周辺の美術館', 'museum'],
  ['広場', 'square'],
  ['遺跡', 'ruins'],
  ['劇場', 'theater'],
  ['記念碑', 'monument'],
  ['彫刻', 'artwork'],
  ['附近的觀景台', 'viewpoint'],
])('the kind %s survives the conversion to Simplified characters', async (query, category) => {
  await importPlaces([createPlace('Kranich', { category })]);

  expect(await searchNames(query, AT_CENTER)).toEqual(['Kranich']);
});

test('a kind and a town find the places of that kind there', async () => {
  await importPlaces([createSettlement('Lindau'), createPlace('Cavazzen', { category: 'museum' })]);

  expect(await searchNames('museums in lindau', { locationBias: { lat: 40, lng: -90 } })).toEqual([
    'Cavazzen',
  ]);
});

test.each(['architect', 'artist'])('the surname of its %s finds a sight', async (name) => {
  await importPlaces([createPlace('Kranturm', { facts: [{ name, value: 'Ida Zwölfer' }] })]);

  expect(await searchNames('zwolfer')).toEqual(['Kranturm']);
});
