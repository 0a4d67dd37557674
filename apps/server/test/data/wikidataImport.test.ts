import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { mapValues, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { queryNearbyRecords } from '../../src/catalog/queries/queryNearbyRecords';
import { querySightRecord } from '../../src/catalog/queries/querySightRecord';
import { selectNearbySights } from '../../src/catalog/selectNearbySights';
import { createCatalogClient } from '../catalog/createCatalogClient';
import { runImportCommand } from '../support/runCommand';
import { useTestDatabase } from '../support/useTestDatabase';
import { startWikimediaServer } from '../support/wikimedia/startWikimediaServer';

const readData = (path: string) => readFile(resolve(process.env.DATA_DIRECTORY, path), 'utf8');

const landmarkAreas = JSON.parse(await readData('landmarks.json'));
const labelsById = JSON.parse(await readData('wikidata/labels.json'));
const countRows = (await readData('wikidata/sitelink-counts.csv')).split('\n').map((line) => line.split(','));
const sitelinkCounts = new Map(countRows.map(([id, , count]) => [id, Number(count)]));

function buildEntity(id: string) {
  if (!labelsById[id] && !sitelinkCounts.has(id)) return { id, missing: '' };
  const sitelinks = range(sitelinkCounts.get(id) ?? 0).map((index) => [`site${index}`, { title: id }]);
  return {
    id,
    labels: mapValues(labelsById[id] ?? {}, (value) => ({ value })),
    sitelinks: Object.fromEntries(sitelinks),
  };
}

const { url, pool } = await useTestDatabase();
const wikimedia = await startWikimediaServer();
wikimedia.setInterceptor(({ parameters }) => ({
  body: { entities: Object.fromEntries(parameters.ids.split('|').map((id) => [id, buildEntity(id)])) },
}));
await runImportCommand(
  url,
  resolve(process.env.DATA_DIRECTORY, 'osm'),
  landmarkAreas.map(({ extract }) => `${extract}.osm.pbf`),
  wikimedia.environment,
);
await wikimedia.close();
const { searchPlaces } = await createCatalogClient(pool);

async function findMissingLandmarks({ lat, lng, landmarks }) {
  const request = { lat, lng, radius: 1_500, limit: 40, language: 'en' };
  const sights = selectNearbySights(await queryNearbyRecords(pool, request), request);
  return landmarks.filter(({ name }) => !sights.some(({ names }) => names.local === name));
}

test('nearby misses at most 2 of the 40 landmarks without the bundled sights', async () => {
  const missingLandmarks = (await Promise.all(landmarkAreas.map(findMissingLandmarks))).flat();

  expect(missingLandmarks.length, JSON.stringify(missingLandmarks)).toBeLessThanOrEqual(2);
});

test.each([
  ['osm:r9427554', 'Casa Batlló'],
  ['osm:w18578139', 'Neues Museum'],
  ['osm:w23813200', 'Nikolaikirche'],
])("the catalog's English name for %s is %s", async (id, expectedName) => {
  expect((await querySightRecord(pool, id)).names.en).toBe(expectedName);
});

test.each([
  ['グエル邸', 'Palau Güell'],
  ['Batlló House', 'Casa Batlló'],
  ['Neues Museum', 'Neues Museum'],
  ['CaixaForum Barcelona', 'CaixaForum Barcelona'],
])('%s finds a sight that English shows as %s', async (query, expectedName) => {
  expect((await searchPlaces(query))[0].name).toBe(expectedName);
});
