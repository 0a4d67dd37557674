import { toPosition } from '@tour-guide/geo';
import { expect, test } from 'vitest';
import { encodeLine } from '../../src/catalog/storedStreets';
import { createPlace, createSettlement, createStreet, getPosition } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { importPlaces, findAddress } = await useCatalog();

async function findDisplayName(body = {}) {
  return (await findAddress(body))?.displayName;
}

test('names the nearest street, measured to its line and not to its points', async () => {
  const shortLine = encodeLine([getPosition(-60), getPosition(-90)].map(toPosition));
  await importPlaces([], {
    streets: [createStreet('Lange Straße', 40), createStreet('Kurze Gasse', 0, { line: shortLine })],
  });

  expect(await findAddress()).toEqual({
    displayName: 'Lange Straße, Altstadt, Lindau, Germany',
    city: 'Lindau',
    country: 'Germany',
  });
});

test.each([
  ['es', 'Alemania'],
  ['zh', '德国'],
  ['ko', '독일'],
])('names the country in %s', async (language, country) => {
  await importPlaces([], { streets: [createStreet('Lange Straße', 40)] });

  expect(await findAddress({ language })).toMatchObject({ country });
});

test('gives the point of a sight its own street and number', async () => {
  await importPlaces([createPlace('Rathaus', { street: 'Markt 1' })], {
    streets: [createStreet('Hintergasse', 10)],
  });

  expect(await findDisplayName()).toBe('Markt 1, Lindau, Germany');
});

test('does not give a point the street and number of a neighboring sight', async () => {
  await importPlaces([
    createPlace('Rathaus', { street: 'Markt 1', district: { local: 'Insel' }, ...getPosition(50) }),
  ]);

  expect(await findDisplayName()).toBe('Insel, Lindau, Germany');
});

test('does not name a street that is 200 m away', async () => {
  await importPlaces([createSettlement('Oberdorf', getPosition(2_000))], {
    streets: [createStreet('Lange Straße', 200)],
  });

  expect(await findDisplayName()).toBe('Oberdorf, Germany');
});

test('finds a street across the antimeridian', async () => {
  const line = encodeLine([
    [179.99, -16.8],
    [179.9999, -16.8],
  ]);
  await importPlaces([], {
    streets: [createStreet('Coast Road', 0, { line, district: null, city: null, countryCode: 'FJ' })],
  });

  expect(await findDisplayName({ lat: -16.8, lng: -179.9995 })).toBe('Coast Road, Fiji');
});

test('does not name a town across a national border', async () => {
  await importPlaces([createSettlement('Kehl', { lat: 48.573, lng: 7.811 })]);

  expect(await findAddress({ lat: 48.573, lng: 7.78 })).toBeNull();
});

test('names a bundled city where nothing is imported', async () => {
  expect(await findAddress({ lat: 48.8584, lng: 2.2945, language: 'it' })).toEqual({
    displayName: 'Parigi, Francia',
    city: 'Parigi',
    country: 'Francia',
  });
});

test.each([
  ['in the Atlantic', { lat: 30, lng: -40 }],
  ['in coastal waters', { lat: 41.2, lng: 2.3 }],
  ['at sea, 5 km from a bundled city', { lat: 41.36, lng: 2.22 }],
  ['in the town next to a bundled city', { lat: 52.11, lng: 5.18 }],
  ['at the north pole', { lat: 90, lng: 0 }],
])('returns null %s', async (_description, point) => {
  expect(await findAddress(point)).toBeNull();
});
