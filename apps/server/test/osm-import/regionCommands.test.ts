import { expect, test } from 'vitest';
import { removeRegion } from '../../src/catalog/writer/removeRegion';
import { createPlace, createPlaceRow, createStreet } from '../catalog/catalogFixtures';
import { useCatalog } from '../catalog/useCatalog';
import { runCommand } from '../support/runCommand';

const { url, pool, importPlaces, dumpRows, findNearbyNames } = await useCatalog();
const environment = { DATABASE_URL: url };

test('list:regions prints each region with its counts', async () => {
  await importPlaces(createPlaceRow('Well', 2, 10), { region: 'north', streets: [createStreet('Weg', 0)] });
  await importPlaces([createPlace('Mill')], { region: 'east' });

  const { stdout } = await runCommand('list:regions', [], environment);

  expect(stdout).toBe('Region east: places 1, streets 0\nRegion north: places 2, streets 1');
});

test('remove:region deletes every row of the region, however its name is typed', async () => {
  await importPlaces([createPlace('Well')], { region: 'zürich', streets: [createStreet('Weg', 0)] });

  await runCommand('remove:region', [' Zu\u0308rich'], environment);

  expect(await dumpRows()).toEqual([]);
});

test('remove:region names an unknown region in one line', async () => {
  expect(await runCommand('remove:region', ['atlantis'], environment)).toMatchObject({
    exitCode: 1,
    stderr: 'No region is named "atlantis". See npm run list:regions.',
  });
});

test('a place that another region has too outlasts the removal', async () => {
  const [sharedPlace, ownPlace] = createPlaceRow('Well', 2, 10);
  await importPlaces([sharedPlace], { region: 'first' });
  await importPlaces([sharedPlace, ownPlace], { region: 'second' });

  await removeRegion(pool, 'second');

  expect(await findNearbyNames()).toEqual(['Well 1']);
});

test.each([
  ['a refresh', () => importPlaces([], { isForced: true })],
  ['a removal', () => removeRegion(pool, 'main')],
])('%s keeps the stored narrations', async (_title, changeRegion) => {
  const place = createPlace('Well');
  await importPlaces([place]);
  await pool.query('INSERT INTO narrated_sights (sight_id) VALUES ($1)', [place.id]);
  await pool.query("INSERT INTO narrations VALUES ($1, 'en', 'standard', 'A well.', '[]', '[]')", [place.id]);

  await changeRegion();

  const { rows } = await pool.query('SELECT narration FROM narrations WHERE sight_id = $1', [place.id]);
  expect(rows).toEqual([{ narration: 'A well.' }]);
});
