import { copyFile, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { readExtract } from '../../src/commands/osm-import/readExtract';
import { createTestDatabase, createTestDatabaseUrl, dropDatabase } from '../support/createTestDatabase';
import { TestMap } from '../support/osm/TestMap';
import { runImportCommand } from '../support/runCommand';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { waitUntil } from '../support/waitUntil';

// Written by another encoder than the tests' own: osmium cat town.opl -o town.osm.pbf
const TOWN_PATH = join(import.meta.dirname, 'fixtures/town.osm.pbf');
const TOWN_NAMES = ['Burg', 'Burgstadt', 'Marktbrunnen'];

const museumMap = new TestMap();
museumMap.addWay({ name: 'Museum', tourism: 'museum' });
const bytesBeforeRelations = museumMap.encodeFile();
museumMap.addRelation({ type: 'route' }, []);

const directory = await mkdtemp(join(tmpdir(), 'import-command-'));
await copyFile(TOWN_PATH, join(directory, 'town.osm.pbf'));
await writeFile(join(directory, 'museum.osm.pbf'), museumMap.encodeFile());
await writeFile(join(directory, 'truncated.osm.pbf'), museumMap.encodeFile().subarray(0, -10));
await writeFile(join(directory, 'museum.osm.pbf.1'), bytesBeforeRelations);
afterAll(() => rm(directory, { recursive: true }));

async function createTownCatalog() {
  const { url, pool, drop } = await createTestDatabase();
  onTestFinished(drop);
  await writeCatalog(pool, [{ region: 'town', extract: await readExtract(TOWN_PATH) }]);
  return {
    url,
    pool,
    runImport: (...args: string[]) => runImportCommand(url, directory, args),
    async readPlaceNames() {
      const { rows } = await pool.query("SELECT summary->'names'->>'local' AS name FROM places ORDER BY 1");
      return rows.map(({ name }) => name);
    },
  };
}

/** Returns when an import that `startImport` starts has deleted the region's places and waits for a lock. */
async function blockImport(pool, startImport) {
  const lockingClient = await pool.connect();
  onTestFinished(() => lockingClient.release(true));
  await lockingClient.query('BEGIN; LOCK TABLE localities');
  const importProcess = startImport(['--region', 'town', '--force', 'museum.osm.pbf']);
  await waitUntil(async () => {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
    );
    return rowCount === 1;
  });
  return { importProcess };
}

test('creates the database and prints a summary', async () => {
  const databaseUrl = createTestDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));

  const { exitCode, stdout } = await runImportCommand(databaseUrl, directory, ['town.osm.pbf']);

  expect(exitCode).toBe(0);
  expect(stdout).toContain('Region town: places 3, streets 1, removed places 0');
});

test('reports a second import of a file as unchanged', async () => {
  const { runImport } = await createTownCatalog();

  expect((await runImport('town.osm.pbf')).stdout).toContain('unchanged');
});

test('imports each of several files as its own region', async () => {
  const { runImport } = await createTownCatalog();

  const { stdout } = await runImport('museum.osm.pbf', 'town.osm.pbf');

  expect(stdout).toMatch(/^Region museum: places 1, streets 0.*\nRegion town: places 3, streets 1/);
});

test('names a missing file in one line', async () => {
  const { runImport } = await createTownCatalog();

  expect(await runImport('missing.osm.pbf')).toMatchObject({
    exitCode: 1,
    stderr: `Cannot import ${join(directory, 'missing.osm.pbf')}: no such file`,
  });
});

test('changes nothing when one of several files is truncated', async () => {
  const { runImport, readPlaceNames } = await createTownCatalog();

  const { exitCode } = await runImport('museum.osm.pbf', 'truncated.osm.pbf');

  expect(exitCode).toBe(1);
  expect(await readPlaceNames()).toEqual(TOWN_NAMES);
});

test('refuses to remove most of a region', async () => {
  const { runImport } = await createTownCatalog();

  expect(await runImport('--region', 'town', 'museum.osm.pbf')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/more than half.*--force\.$/),
  });
});

test('removes most of a region with --force', async () => {
  const { runImport, readPlaceNames } = await createTownCatalog();

  await runImport('--region', 'town', '--force', 'museum.osm.pbf');

  expect(await readPlaceNames()).toEqual(['Museum']);
});

test('changes nothing when it is killed halfway through writing', async () => {
  const { pool, runImport, readPlaceNames } = await createTownCatalog();
  const { importProcess } = await blockImport(pool, (args) => runImport(...args));

  importProcess.kill('SIGKILL');
  await importProcess;

  expect(await readPlaceNames()).toEqual(TOWN_NAMES);
});

test('reports a connection that is cut halfway through writing in one line', async () => {
  const { url, pool } = await createTownCatalog();
  const proxy = await startDatabaseProxy(url);
  const { importProcess } = await blockImport(pool, (args) => runImportCommand(proxy.url, directory, args));

  proxy.setMode('reset');

  expect((await importProcess).stderr).toMatch(/Writing the catalog\nCannot use PostgreSQL at .*$/);
});

test('says that it waits while another import holds the lock', async () => {
  const { pool, runImport } = await createTownCatalog();
  const lockingClient = await pool.connect();
  await lockingClient.query('BEGIN; LOCK TABLE regions IN EXCLUSIVE MODE');

  const importProcess = runImport('museum.osm.pbf');
  for await (const line of importProcess.iterable({ from: 'stderr' })) {
    if (line.startsWith('Waiting for another import')) lockingClient.release(true);
  }

  expect((await importProcess).stdout).toContain('Region museum: places 1');
});

test('refuses a refresh from a file that ends before its relations', async () => {
  const { runImport } = await createTownCatalog();
  await runImport('museum.osm.pbf');

  expect(await runImport('museum.osm.pbf.1')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('The import has 0 relations for region "museum", which had at least 1'),
  });
});

test.each([
  [500, '--max-old-space-size=200'],
  [500, '--max_old_space_size=200'],
  [16, '--max-old-space-size=64'],
])('refuses a file of %i MB under %s, before reading it', async (fileMegabytes, nodeOption) => {
  await writeFile(join(directory, 'large.osm.pbf'), '');
  await truncate(join(directory, 'large.osm.pbf'), fileMegabytes * 1e6);

  const { stderr } = await runImportCommand(createTestDatabaseUrl(), directory, ['large.osm.pbf'], {
    NODE_OPTIONS: nodeOption,
  });

  expect(stderr).toMatch(/^Importing \d+ MB needs about .* Import smaller extracts.*$/);
});
