import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing } from '../../src/database/createDatabaseIfMissing';
import { buildClientConfig } from '../../src/database/createPool';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { runWithClient } from '../../src/database/runWithClient';
import { createTestApp } from '../support/createTestApp';
import { createTestDatabaseUrl, dropDatabase } from '../support/createTestDatabase';
import { runCommand, runImportCommand } from '../support/runCommand';
import { startWikimediaServer } from '../support/wikimedia/startWikimediaServer';

const OSM_DIRECTORY = resolve(process.env.DATA_DIRECTORY, 'osm');
const DUMP = await readFile(resolve(process.env.DATA_DIRECTORY, 'released/catalog-07c1174.sql'), 'utf8');
const MUSEUM_ID = 'osm:n5919288520';
const PALACE_ID = 'osm:r393226';

async function serveReleasedCatalog() {
  const databaseUrl = createTestDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  await createDatabaseIfMissing(databaseUrl);
  await runWithClient(buildClientConfig(databaseUrl), (client) => client.query(DUMP));
  await migrateDatabase(databaseUrl);

  const { postJson } = await createTestApp({ databaseUrl });
  return {
    databaseUrl,
    fetchJson: async (url: string, body: object) => (await postJson(url, { language: 'en', ...body })).json(),
  };
}

test('serves nearby sights', async () => {
  const { fetchJson } = await serveReleasedCatalog();

  const { places } = await fetchJson('/places/nearby', { lat: 43.735, lng: 7.422, radius: 1_500, limit: 40 });

  expect(places.map(({ id }) => id)).toContain(MUSEUM_ID);
});

test('serves search', async () => {
  const { fetchJson } = await serveReleasedCatalog();

  const { places } = await fetchJson('/places/search', { query: 'musee des timbres' });

  expect(places[0].id).toBe(MUSEUM_ID);
});

test('serves details', async () => {
  const { fetchJson } = await serveReleasedCatalog();

  expect(await fetchJson('/places/details', { id: PALACE_ID })).toMatchObject({
    facts: expect.arrayContaining([{ name: 'type', value: 'palace' }]),
    outline: expect.any(Array),
    isPartial: false,
  });
});

test('serves addresses', async () => {
  const { fetchJson } = await serveReleasedCatalog();

  const { address } = await fetchJson('/addresses/reverse', { lat: 43.735, lng: 7.422 });

  expect(address.displayName).toMatch(/^.+, La Condamine, Monaco$/);
});

test('lists its regions', async () => {
  const { databaseUrl } = await serveReleasedCatalog();

  const { stdout } = await runCommand('list:regions', [], { DATABASE_URL: databaseUrl });

  expect(stdout.match(/(?<=Region )\w+/g)).toEqual(['kyoto', 'monaco', 'rome']);
});

test("gains Wikidata's names at its next import", async () => {
  const { databaseUrl, fetchJson } = await serveReleasedCatalog();
  const wikimedia = await startWikimediaServer({
    entities: [{ id: 'Q3330282', labels: { ja: '切手とコインの博物館' } }],
  });
  onTestFinished(wikimedia.close);

  await runImportCommand(databaseUrl, OSM_DIRECTORY, ['monaco.osm.pbf'], wikimedia.environment);

  const { places } = await fetchJson('/places/search', { query: 'musee des timbres', language: 'ja' });
  expect(places[0]).toMatchObject({ id: MUSEUM_ID, name: '切手とコインの博物館' });
});
