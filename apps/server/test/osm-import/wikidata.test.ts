import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { addWikidata } from '../../src/commands/osm-import/wikidata/addWikidata';
import { loadWikimediaConfig } from '../../src/config';
import { createPlace } from '../catalog/catalogFixtures';
import { useCatalog } from '../catalog/useCatalog';
import { startWikimediaServer } from '../support/wikimedia/startWikimediaServer';
import { createItemClaims } from '../support/wikimedia/wikimediaFixtures';

const ENTITIES = [
  {
    id: 'Q1',
    labels: { en: 'Old Mill', de: 'Alte Mühle' },
    aliases: { en: ['Grinder'] },
    descriptions: { en: 'watermill in Lindau' },
  },
  { id: 'Q2', labels: { en: 'Anna Miller' }, claims: { P31: createItemClaims('Q5') } },
];

const { pool, importPlaces, searchNames, findSightRecord } = await useCatalog();
beforeEach(() => pool.query('DELETE FROM wikidata_items'));

function createMill() {
  return createPlace('Alte Mühle', { wikidataId: 'Q1' });
}

async function startWikidata() {
  const server = await startWikimediaServer({ entities: ENTITIES });
  onTestFinished(server.close);
  return {
    server,
    addItems: (places, environment = {}) =>
      addWikidata(pool, loadWikimediaConfig({ ...server.environment, ...environment }), places),
    listRequestedIds: () => server.requests.map(({ parameters }) => parameters.ids),
  };
}

test("search finds a sight by its item's alias, and shows its label", async () => {
  const { addItems } = await startWikidata();
  const mill = createMill();

  await addItems([mill]);
  await importPlaces([mill]);

  expect(await searchNames('Grinder')).toEqual(['Old Mill']);
});

test("a sight's record holds its item's descriptions", async () => {
  const { addItems } = await startWikidata();
  const mill = createMill();

  await addItems([mill]);
  await importPlaces([mill]);

  expect((await findSightRecord(mill.id)).record.descriptions).toEqual({ en: 'watermill in Lindau' });
});

test('a later import asks only for new items', async () => {
  const { addItems, listRequestedIds } = await startWikidata();
  const places = [createMill(), createPlace('Deleted', { wikidataId: 'Q404' })];
  await addItems(places);

  await addItems([...places, createPlace('Statue', { wikidataId: 'Q2' })]);

  expect(listRequestedIds()).toEqual(['Q1|Q404', 'Q2']);
});

test('asks again for an item that is over 30 days old', async () => {
  const { addItems, listRequestedIds } = await startWikidata();
  await addItems([createMill()]);
  await pool.query("UPDATE wikidata_items SET fetched_at = now() - interval '31 days'");

  await addItems([createMill()]);

  expect(listRequestedIds()).toEqual(['Q1', 'Q1']);
});

test('uses an old item when Wikidata fails', async () => {
  const { server, addItems } = await startWikidata();
  await addItems([createMill()]);
  await pool.query("UPDATE wikidata_items SET fetched_at = now() - interval '1 year'");
  server.setInterceptor(() => 'server-error');
  const mill = createMill();

  await addItems([mill]);

  expect(mill.names.en).toBe('Old Mill');
});

test.each(['server-error', 'api-error', 'html'])(
  'counts the missing items after the failure %s',
  async (mode) => {
    const { server, addItems } = await startWikidata();
    server.setInterceptor(() => mode);

    expect(await addItems([createMill()])).toContain('1 missing, 0 fetched. A request failed');
  },
);

test('stops asking during an outage', async () => {
  const { server, addItems } = await startWikidata();
  server.setInterceptor(() => 'server-error');

  await addItems(
    Array.from({ length: 1_000 }, (_, index) => createPlace('Well', { wikidataId: `Q${index}` })),
  );

  expect(server.requests.length).toBeLessThanOrEqual(3);
});

test('an id that is out of range does not fail the rest of its batch', async () => {
  const { server, addItems } = await startWikidata();
  server.setInterceptor(({ parameters }) =>
    parameters.ids.includes('Q0') ? { body: { error: { code: 'no-such-entity' } } } : undefined,
  );
  const mill = createMill();

  await addItems([mill, createPlace('Typo', { wikidataId: 'Q0' })]);

  expect(mill.names.en).toBe('Old Mill');
});

test.each([{ WIKIMEDIA_ENABLED: 'false' }, { WIKIMEDIA_CONTACT: '' }])(
  'sends nothing with %j',
  async (environment) => {
    const { addItems, listRequestedIds } = await startWikidata();

    await addItems([createMill()], environment);

    expect(listRequestedIds()).toEqual([]);
  },
);

test('does not name a statue after the person that it links to', async () => {
  const { addItems } = await startWikidata();
  const statue = createPlace('Müllerin-Denkmal', { wikidataId: 'Q2' });

  await addItems([statue]);

  expect(statue.names).toEqual({ local: 'Müllerin-Denkmal' });
});

test('of two sights with one link, renames only the one that the item names', async () => {
  const { addItems } = await startWikidata();
  const places = [createMill(), createPlace('Alte Schmiede', { wikidataId: 'Q1' })];

  await addItems(places);

  expect(places.map(({ names }) => names.en)).toEqual(['Old Mill', undefined]);
});

test('ignores a label that is the name of another sight in the city', async () => {
  const { addItems } = await startWikidata();
  const mill = createMill();

  await addItems([mill, createPlace('Old Mill', { wikidataId: 'Q3' })]);

  expect(mill.names.en).toBeUndefined();
});
