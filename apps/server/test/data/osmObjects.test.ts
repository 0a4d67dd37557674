import { join } from 'node:path';
import { containsPosition, getDistanceMeters } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readExtract } from '../../src/commands/osm-import/readExtract';

const loadExtract = memoize((name: string) =>
  readExtract(join(process.env.DATA_DIRECTORY, 'osm', `${name}.osm.pbf`)),
);

async function findPlace(extractName: string, objectId: string) {
  const { places } = await loadExtract(extractName);
  return places.find(({ id, mergedIds }) => [id, ...mergedIds].includes(`osm:${objectId}`));
}

test.each([
  ['barcelona', 'r9194723', 'worship'],
  ['berlin', 'r2198410', 'worship'],
  ['beijing', 'r9511883', 'castle'],
  ['barcelona', 'r1732345', 'square'],
  ['berlin', 'w38210407', 'square'],
  ['berlin', 'w15976892', 'theater'],
  ['berlin', 'w518071791', 'monument'],
  ['helsinki', 'w122595198', 'building'],
  ['washington-dc', 'w368707612', 'bridge'],
  ['tokyo', 'n597685675', 'artwork'],
  ['rome', 'r1732880', 'ruins'],
  ['barcelona', 'n2456223233', 'ruins'],
])('imports %s %s under its own id, as %s', async (extractName, objectId, category) => {
  expect(await findPlace(extractName, objectId)).toMatchObject({ id: `osm:${objectId}`, category });
});

test.each([
  ['a hotel', 'seoul', 'w136986976'],
  ['an office', 'washington-dc', 'w65780738'],
  ['a bicycle rental', 'washington-dc', 'n2276095682'],
  ['an information board', 'kyoto', 'n3752700711'],
  ['an enclosure', 'barcelona', 'w168033150'],
  ['an animal house', 'berlin', 'n9549827153'],
  ['a razed palace', 'berlin', 'w229531166'],
  ['a closed museum', 'berlin', 'n260768839'],
  ['the former course of a wall', 'berlin', 'r6651797'],
])('does not import %s: %s %s', async (_description, extractName, objectId) => {
  expect(await findPlace(extractName, objectId)).toBeUndefined();
});

test("keeps Berlin's pavement plaques, as minor ones", async () => {
  const { places } = await loadExtract('berlin');

  expect(places.filter(({ isMinorPlaque }) => isMinorPlaque).length).toBeGreaterThan(3_400);
});

test.each([
  ['washington-dc', 'n358958511', 'w152132898'],
  ['monaco', 'n1661259269', 'w1082312630'],
  ['utrecht', 'w48705666', 'w48705311'],
  ['barcelona', 'w1117840338', 'w1117840324'],
])('merges %s %s and %s', async (extractName, firstId, secondId) => {
  const { id, mergedIds } = await findPlace(extractName, firstId);

  expect([id, ...mergedIds]).toContain(`osm:${secondId}`);
});

test.each([
  ['beijing', 'w638156366'],
  ['berlin', 'w186517395'],
  ['monaco', 'r393226'],
])('puts the marker of %s %s inside its outline', async (extractName, objectId) => {
  const { outline, lat, lng } = await findPlace(extractName, objectId);

  expect(containsPosition([outline], [lng, lat])).toBe(true);
});

test.each([
  ['w122869924', { lat: 60.179, lng: 24.945 }],
  ['r2919185', { lat: 60.1674, lng: 24.953 }],
])('locates helsinki %s from the nodes present', async (objectId, expectedPosition) => {
  expect(getDistanceMeters(await findPlace('helsinki', objectId), expectedPosition)).toBeLessThan(250);
});

test('shows the first name of a list', async () => {
  expect((await findPlace('monaco', 'n4187925033')).names.local).toBe('Willliam Grover');
});

test('takes the first article of a list', async () => {
  expect((await findPlace('rome', 'r1732880')).article).toEqual({
    language: 'it',
    title: 'Acquedotto Claudio',
  });
});

test.each([
  ['barcelona', 'n4343460824', { wikidataId: 'Q1001' }],
  ['seoul', 'n3680877691', { wikidataId: 'Q206084' }],
  ['berlin', 'n4381147793', null],
])('gives %s %s no article of its own', async (extractName, objectId, subject) => {
  expect(await findPlace(extractName, objectId)).toMatchObject({
    id: `osm:${objectId}`,
    article: null,
    wikidataId: null,
    subject,
  });
});

test('uses the local name as the Japanese one', async () => {
  expect((await findPlace('kyoto', 'w336641107')).names).toMatchObject({ ja: '清水寺', en: 'Kiyomizu-dera' });
});

test('shows a Traditional Chinese name in Simplified and keeps the original as an alias', async () => {
  expect(await findPlace('berlin', 'w518071791')).toMatchObject({
    names: { zh: '布兰登堡门' },
    aliases: expect.arrayContaining(['布蘭登堡門']),
  });
});

test.each([
  ['kyoto', 'w336641107', '京都市'],
  ['tokyo', 'n597685675', '渋谷区'],
])('gives %s %s a district, the city %s and no street', async (extractName, objectId, city) => {
  expect(await findPlace(extractName, objectId)).toMatchObject({
    street: null,
    district: { local: expect.any(String) },
    city: { local: city },
  });
});

test.each([
  ['rome', 'Roma'],
  ['kyoto', '京都市'],
  ['beijing', undefined],
])('gives every place of %s, which has no city node, the city %s', async (extractName, expectedCity) => {
  const { places } = await loadExtract(extractName);

  expect(new Set(places.map(({ city }) => city?.local))).toEqual(new Set([expectedCity]));
});

test.each(['barcelona', 'berlin', 'seoul', 'washington-dc'])(
  'uses each object of %s for one place',
  async (extractName) => {
    const { places } = await loadExtract(extractName);
    const objectIds = places.flatMap(({ id, mergedIds }) => [id, ...mergedIds]);

    expect(new Set(objectIds).size).toBe(objectIds.length);
  },
);
