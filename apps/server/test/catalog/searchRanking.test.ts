import { expect, test } from 'vitest';
import { CENTER, createPlace, createPlaceRow, createSettlement } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { importPlaces, searchPlaces, searchNames } = await useCatalog();

const DISTANT_POINT = { lat: 40, lng: -90 };

function createDistantPlacesNamed(name: string) {
  return Array.from({ length: 200 }, () =>
    createPlace(name, { ...DISTANT_POINT, city: { local: 'Peoria' }, prominence: 0.4 }),
  );
}

test('ranks a whole name, then a first word, then an inner word, then a prefix', async () => {
  await importPlaces(
    ['Kranichsee', 'Alter Kranich', 'Kranich', 'Kranich Denkmal'].map((name) => createPlace(name)),
  );

  expect(await searchNames('kranich')).toEqual(['Kranich', 'Kranich Denkmal', 'Alter Kranich', 'Kranichsee']);
});

test('ranks a landmark before an obscure sight that matches better', async () => {
  await importPlaces([
    createPlace('Kranich', { prominence: 0.1 }),
    createPlace('Burg Kranich', { prominence: 0.8 }),
  ]);

  expect(await searchNames('kranich')).toEqual(['Burg Kranich', 'Kranich']);
});

test('ranks a city before a nearby sight that is named after it', async () => {
  await importPlaces([createPlace('Rome')]);

  expect((await searchPlaces('rome', { locationBias: CENTER }))[0].id).toBe('bundled:rome');
});

test('finds the most prominent of hundreds of matches', async () => {
  await importPlaces([
    ...createPlaceRow('Kapelle', 300, 1),
    createPlace('Kapelle Zell', { prominence: 0.7 }),
  ]);

  expect((await searchNames('kapelle'))[0]).toBe('Kapelle Zell');
});

test('finds an exact name among more prominent names that start with it', async () => {
  await importPlaces([...createPlaceRow('Zwiesel', 100, 1, { prominence: 0.6 }), createSettlement('Zwie')]);

  expect((await searchNames('zwie'))[0]).toBe('Zwie');
});

test('ranks the place of the same name near locationBias first among hundreds', async () => {
  await importPlaces([
    ...createDistantPlacesNamed('Waldkapelle'),
    createPlace('Waldkapelle', { prominence: 0.1 }),
  ]);

  expect((await searchPlaces('waldkap', { locationBias: CENTER }))[0].address).toBe('Lindau, Germany');
});

test('finds the place of the same name in the named town among hundreds', async () => {
  await importPlaces([
    ...createDistantPlacesNamed('Waldkapelle'),
    createSettlement('Lindau'),
    createPlace('Waldkapelle', { prominence: 0.1 }),
  ]);

  expect(await searchPlaces('waldkapelle lindau', { locationBias: DISTANT_POINT })).toMatchObject([
    { address: 'Lindau, Germany' },
  ]);
});

test('finds a nearby sight with the words in another order when distant ones match the phrase', async () => {
  await importPlaces([
    ...createDistantPlacesNamed('Clock Museum'),
    createPlace('Museum of the Clock', { prominence: 0.6 }),
  ]);

  expect((await searchNames('clock museum', { locationBias: CENTER }))[0]).toBe('Museum of the Clock');
});

test('corrects a typo in the second word when both words occur in hundreds of other names', async () => {
  await importPlaces([
    ...createDistantPlacesNamed('Waldkapelle'),
    ...createDistantPlacesNamed('Hubertus'),
    createPlace('Waldkapelle Hubertus', { prominence: 0.1 }),
  ]);

  expect(await searchNames('waldkapelle hubetrus')).toEqual(['Waldkapelle Hubertus']);
});

test('finds every correction of a typo, whatever its prominence', async () => {
  await importPlaces([
    createPlace('Kranturm', { prominence: 0.05 }),
    createPlace('Grinturm', { prominence: 0.95 }),
  ]);

  expect(await searchNames('krinturm')).toEqual(['Grinturm', 'Kranturm']);
});

test('returns at most ten results', async () => {
  await importPlaces(createPlaceRow('Waldkapelle', 30, 1));

  expect(await searchNames('waldkapelle')).toHaveLength(10);
});

test.each([
  ['fr', 'Markt 3, Altstadt, Lindau, Allemagne'],
  ['ja', 'ドイツ リンダウ Altstadt Markt 3'],
])('says where a sight is in %s', async (language, address) => {
  const locality = {
    street: 'Markt 3',
    district: { local: 'Altstadt' },
    city: { local: 'Lindau', ja: 'リンダウ' },
  };
  await importPlaces([createPlace('Kranich', locality)]);

  expect(await searchPlaces('kranich', { language })).toMatchObject([{ address }]);
});

test('tells towns of one name apart by their state', async () => {
  await importPlaces(
    ['Illinois', 'Ohio'].map((local) =>
      createSettlement('Springfield', { state: { local }, countryCode: 'US' }),
    ),
  );

  expect(await searchPlaces('springfield ohio')).toMatchObject([{ address: 'Ohio, United States' }]);
});

test('takes the city from the bundled cities when the extract names none', async () => {
  await importPlaces([
    createPlace('Fontanella', { lat: 41.895, lng: 12.504, city: null, countryCode: 'IT' }),
  ]);

  expect(await searchPlaces('fontanella rome')).toMatchObject([{ address: 'Rome, Italy' }]);
});
