import { expect, onTestFinished, test } from 'vitest';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { waitUntil } from '../support/waitUntil';
import { createPlace, createPlaceRow, createStreet } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { pool, importPlaces, dumpRows, findNearbyNames, searchNames, findAddress } = await useCatalog();

/** Holds an import at the point where it has deleted the old places. */
async function startBlockedImport(runImport: () => Promise<unknown>) {
  const blocker = await pool.connect();
  await blocker.query('BEGIN; LOCK TABLE localities IN SHARE MODE');
  const outcome = Promise.allSettled([runImport()]);
  const findWaitingBackends = async () =>
    (
      await pool.query(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      )
    ).rows;
  await waitUntil(async () => (await findWaitingBackends()).length > 0);
  const [{ pid }] = await findWaitingBackends();

  async function unblockImport() {
    await blocker.query('ROLLBACK');
    blocker.release();
    await outcome;
  }
  return { backendId: pid, unblockImport };
}

test('importing the same extract again changes nothing', async () => {
  const places = createPlaceRow('Well', 3, 10);
  await importPlaces(places, { region: 'first' });
  await importPlaces(places, { region: 'second' });
  const expectedRows = await dumpRows();

  const summary = await importPlaces(places, { region: 'first' });

  expect(summary).toEqual({
    region: 'first',
    placeCount: 3,
    streetCount: 0,
    removedCount: 0,
    isUnchanged: true,
  });
  expect(await dumpRows()).toEqual(expectedRows);
});

test('a refresh removes a vanished place from nearby and search', async () => {
  const [keptPlace, vanishedPlace] = createPlaceRow('Well', 2, 10);
  await importPlaces([keptPlace, vanishedPlace]);

  await importPlaces([keptPlace]);

  expect(await findNearbyNames()).toEqual(['Well 1']);
  expect(await searchNames('Well 2')).not.toContain('Well 2');
});

test('a refresh leaves the rows that a first import of the new extract gives', async () => {
  const place = createPlace('Well');
  await importPlaces([place]);
  const expectedRows = await dumpRows();
  await importPlaces([place, createPlace('Far Mill', { lat: -20, lng: 130 })], {
    streets: [createStreet('Weg', 0)],
  });

  await importPlaces([place]);

  expect(await dumpRows()).toEqual(expectedRows);
});

test('a refresh replaces the streets', async () => {
  await importPlaces([], { streets: [createStreet('Alte Gasse', 10)] });

  await importPlaces([], { streets: [createStreet('Neue Gasse', 20)] });

  expect((await findAddress())?.displayName).toBe('Neue Gasse, Altstadt, Lindau, Germany');
});

test('refuses to remove more than half of a region', async () => {
  const places = createPlaceRow('Well', 3, 10);
  await importPlaces(places);

  await expect(importPlaces(places.slice(0, 1))).rejects.toThrow(
    'The import would remove 2 of the 3 places of region "main", which is more than half. Check the file, or pass --force.',
  );
});

test('a refused refresh leaves the region as it was', async () => {
  const places = createPlaceRow('Well', 3, 10);
  await importPlaces(places);

  await Promise.allSettled([importPlaces(places.slice(0, 1))]);

  expect(await findNearbyNames()).toEqual(['Well 1', 'Well 2', 'Well 3']);
});

test('new places do not offset the removed ones', async () => {
  await importPlaces(createPlaceRow('Well', 2, 10));

  await expect(importPlaces(createPlaceRow('Mill', 5, 10))).rejects.toThrow('remove 2 of the 2 places');
});

test('removes more than half when forced', async () => {
  await importPlaces(createPlaceRow('Well', 3, 10));

  expect(await importPlaces([], { isForced: true })).toMatchObject({ removedCount: 3 });
  expect(await findNearbyNames()).toEqual([]);
});

test('a refusal for one region undoes the others of the same import', async () => {
  await importPlaces([createPlace('Well')]);
  const entries = [
    { region: 'other', extract: { places: [createPlace('Mill')], streets: [] } },
    { region: 'main', extract: { places: [], streets: [] } },
  ];

  await expect(writeCatalog(pool, entries)).rejects.toThrow('region "main"');
  expect(await findNearbyNames()).toEqual(['Well']);
});

test('readers see the old catalog until an import commits', async () => {
  const place = createPlace('Old Name');
  await importPlaces([place]);

  const { unblockImport } = await startBlockedImport(() =>
    importPlaces([{ ...place, names: { local: 'New Name' } }]),
  );
  const namesDuringImport = await findNearbyNames();
  await unblockImport();

  expect(namesDuringImport).toEqual(['Old Name']);
  expect(await findNearbyNames()).toEqual(['New Name']);
});

test('an import that is killed halfway changes nothing', async () => {
  const place = createPlace('Well');
  await importPlaces([place]);
  const expectedRows = await dumpRows();

  const { backendId, unblockImport } = await startBlockedImport(() =>
    importPlaces([place, createPlace('Mill')]),
  );
  await pool.query('SELECT pg_terminate_backend($1, 30000)', [backendId]);
  await unblockImport();

  expect(await dumpRows()).toEqual(expectedRows);
});

test('concurrent imports of overlapping regions all succeed without duplicates', async () => {
  const places = createPlaceRow('Well', 4, 10);

  await Promise.all(
    [0, 1, 2].map((index) => importPlaces(places.slice(index, index + 2), { region: `part-${index}` })),
  );

  expect(await findNearbyNames()).toEqual(['Well 1', 'Well 2', 'Well 3', 'Well 4']);
});

test.each([
  'Tab\there',
  'Line\r\nbreak',
  'Back\\slash \\N \\.',
  'Nul\0byte',
  'Quote "\'',
  'Half \ud83d pair',
])('stores the name %j unchanged', async (name) => {
  const place = createPlace(name);
  await importPlaces([place], { region: 'first' });
  await importPlaces([place], { region: 'second' });

  expect(await findNearbyNames()).toEqual([name]);
});

test('importing the same extract again writes no row, not even one that is rolled back', async () => {
  const places = createPlaceRow('Well', 3, 10);
  await importPlaces(places);
  await pool.query('ALTER TABLE places ADD CONSTRAINT refuse_new_rows CHECK (false) NOT VALID');
  onTestFinished(() => pool.query('ALTER TABLE places DROP CONSTRAINT refuse_new_rows'));

  expect(await importPlaces(places)).toMatchObject({ isUnchanged: true });
});
