import { expect, test } from 'vitest';
import { listCandidates } from '../../src/commands/generate-narrations/listCandidates';
import { createPlace, createSettlement } from '../catalog/catalogFixtures';
import { useCatalog } from '../catalog/useCatalog';

const { pool, importPlaces } = await useCatalog();

async function listNames(region) {
  return (await listCandidates(pool, { region, limit: 200 })).map(({ names }) => names.local);
}

test('lists the bundled sights, without their cities, when no region is given', async () => {
  const names = await listNames(undefined);

  expect(names.filter((name) => ['Colosseo', 'Roma'].includes(name))).toEqual(['Colosseo']);
});

test("lists a region's linked sights, most prominent first", async () => {
  await importPlaces([
    createPlace('Statue', { prominence: 0.2, subject: { wikidataId: 'Q1', article: null } }),
    createPlace('Gate', { prominence: 0.4, wikidataId: 'Q2' }),
    createPlace('Bench'),
    createSettlement('Lindau', { wikidataId: 'Q3' }),
  ]);

  expect(await listNames('main')).toEqual(['Gate', 'Statue']);
});

test('lists a sight that two regions share for each of them', async () => {
  const gate = createPlace('Gate', { prominence: 0.4, wikidataId: 'Q1' });
  await importPlaces([gate], { region: 'town' });
  await importPlaces([gate, createPlace('Mill', { wikidataId: 'Q2' })], { region: 'county' });

  expect([await listNames('town'), await listNames('county')]).toEqual([['Gate'], ['Gate', 'Mill']]);
});
