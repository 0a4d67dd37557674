import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { runImportCommand } from '../support/runCommand';
import { useTestDatabase } from '../support/useTestDatabase';

const OSM_DIRECTORY = resolve(process.env.DATA_DIRECTORY, 'osm');
const database = await useTestDatabase();

async function readPlacesChecksum() {
  const { rows } = await database.pool.query(
    "SELECT md5(string_agg(places::text, '' ORDER BY region_id, place_index)) AS checksum FROM places",
  );
  return rows[0].checksum;
}

test('imports the 12 extracts twice with the same result', async () => {
  const fileNames = await readdir(OSM_DIRECTORY);
  const firstRun = await runImportCommand(database.url, OSM_DIRECTORY, fileNames);
  const expectedChecksum = await readPlacesChecksum();

  const secondRun = await runImportCommand(database.url, OSM_DIRECTORY, fileNames);

  expect([firstRun.exitCode, secondRun.exitCode]).toEqual([0, 0]);
  expect(secondRun.stdout.match(/unchanged/g)).toHaveLength(12);
  expect(await readPlacesChecksum()).toBe(expectedChecksum);
});
