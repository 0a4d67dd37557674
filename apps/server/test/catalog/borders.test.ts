import { expect, test } from 'vitest';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { readBytesAsExtract } from '../support/osm/readBytesAsExtract';
import { createSquare, ORIGINS, TestMap } from '../support/osm/TestMap';
import { useCatalog } from './useCatalog';

/** The country outlines put this in Germany, under 1 km east of France. */
const KEHL = { lat: 48.573, lng: 7.811 };
const BERLIN = { lat: 52.52, lng: 13.405 };
const GERMANY = { name: 'Deutschland', admin_level: '2', 'ISO3166-1': 'DE' };
const FRANCE = { name: 'France', admin_level: '2', 'ISO3166-1': 'FR' };

const { pool, findAddress, searchPlaces } = await useCatalog();

async function importMap(map: TestMap) {
  await writeCatalog(pool, [{ region: 'main', extract: await readBytesAsExtract(map.encodeFile()) }]);
}

function addTown(map: TestMap, name: string, west: number, place = 'town') {
  map.addNode({ name, place }, [west + 500, 500]);
  map.addBoundary({ name, admin_level: '8' }, createSquare(1_000, [west, 0]));
}

/** Adds a street that runs north. */
function addStreet(map: TestMap, name: string, east: number) {
  map.addWay({ name, highway: 'residential' }, [
    [east, 100],
    [east, 900],
  ]);
}

test("takes the country from the extract's boundary, not from the outlines", async () => {
  const map = new TestMap(KEHL);
  map.addBoundary(FRANCE, createSquare(1_000));
  addStreet(map, 'Rue du Pont', 500);
  await importMap(map);

  expect(await findAddress(map.getCoordinates([500, 500]))).toMatchObject({ country: 'France' });
});

test("gives the neighboring country outside a country's boundary", async () => {
  const map = new TestMap(KEHL);
  map.addBoundary(GERMANY, createSquare(1_000, [100, 0]));
  addStreet(map, 'Rue du Pont', 0);
  await importMap(map);

  expect(await findAddress(map.getCoordinates([0, 500]))).toMatchObject({ country: 'France' });
});

test('gives the neighboring country beyond a national border that the extract cuts', async () => {
  const map = new TestMap(KEHL);
  map.addBoundary(GERMANY, [[100, -2_000], [100, 2_000], null]);
  map.addNode({ name: 'Burgdorf', place: 'village' }, [10_000, 0]);
  addStreet(map, 'Rue du Pont', 0);
  await importMap(map);

  expect(await findAddress(map.getCoordinates([0, 500]))).toMatchObject({ country: 'France' });
});

test('skips a nearer street that lies across a boundary', async () => {
  const map = new TestMap();
  addTown(map, 'Weststadt', 0);
  addTown(map, 'Oststadt', 1_000);
  addStreet(map, 'Westweg', 980);
  addStreet(map, 'Ostweg', 1_150);
  await importMap(map);

  expect((await findAddress(map.getCoordinates([1_020, 500])))?.displayName).toBe(
    'Ostweg, Oststadt, Germany',
  );
});

test("gives a point on a street that crosses a boundary the point's own town", async () => {
  const map = new TestMap();
  addTown(map, 'Weststadt', 0);
  addTown(map, 'Oststadt', 1_000);
  map.addWay({ name: 'Landstraße', highway: 'primary' }, [
    [100, 100],
    [1_200, 100],
  ]);
  await importMap(map);

  expect((await findAddress(map.getCoordinates([1_100, 100])))?.displayName).toBe(
    'Landstraße, Oststadt, Germany',
  );
});

test.each([
  [950, 'Burgstadt'],
  [1_050, null],
])('gives %d, beside a cut city boundary at 1000, the city %s', async (east, city) => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'city' });
  map.addBoundary({ name: 'Burgstadt', admin_level: '8' }, [[1_000, -2_000], [1_000, 2_000], null]);
  addStreet(map, 'Ringweg', east);
  await importMap(map);

  expect(await findAddress(map.getCoordinates([east, 500]))).toMatchObject({ city });
});

test('does not give a sight a bundled city whose boundary it lies outside', async () => {
  const map = new TestMap(BERLIN);
  addTown(map, 'Berlin', 0, 'city');
  map.addNode({ name: 'Knopfmuseum', tourism: 'museum', 'addr:street': 'Ringweg' }, [1_100, 500]);
  await importMap(map);

  expect((await searchPlaces('Knopfmuseum'))[0].address).toBe('Ringweg, Germany');
});

test('applies a boundary across the antimeridian', async () => {
  const map = new TestMap(ORIGINS.antimeridian);
  addTown(map, 'Waiyevo', -900);
  await importMap(map);

  expect(await findAddress(map.getCoordinates([150, 500]))).toBeNull();
});
