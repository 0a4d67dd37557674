import { expect, test } from 'vitest';
import { createSquare, ORIGINS, readSight, TestMap } from '../support/osm/TestMap';

const MUSEUM = { name: 'Museum', tourism: 'museum' };

async function readMuseumAt(map: TestMap, point: [number, number]) {
  map.addNode(MUSEUM, point);
  return (await map.readExtract()).sights[0];
}

test('gives a sight the nearest district, the nearest town and the country', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', 'name:en': 'Castleton', place: 'town' });
  map.addNode({ name: 'Neustadt', place: 'town' }, [0, 3_000]);
  map.addNode({ name: 'Altstadt', place: 'suburb' }, [100, 0]);

  expect(await readMuseumAt(map, [0, 500])).toMatchObject({
    district: { local: 'Altstadt' },
    city: { local: 'Burgstadt', en: 'Castleton' },
    countryCode: 'DE',
  });
});

test('prefers the town whose boundary contains the sight to a nearer one', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'town' }, [100, 100]);
  map.addBoundary({ name: 'Burgstadt', admin_level: '8' }, createSquare(6_000));
  map.addNode({ name: 'Neustadt', place: 'town' }, [100, 6_100]);

  expect((await readMuseumAt(map, [100, 5_900])).city?.local).toBe('Burgstadt');
});

test("gives no city to a sight just outside the city's boundary", async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'city' }, [500, 500]);
  map.addBoundary({ name: 'Burgstadt', admin_level: '6' }, createSquare(1_000));

  expect((await readMuseumAt(map, [500, 1_100])).city).toBeNull();
});

test('does not give a sight a city of another state', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'city' }, [500, 500]);
  map.addBoundary({ name: 'Nordland', admin_level: '4' }, createSquare(1_000));

  expect((await readMuseumAt(map, [500, 1_100])).city).toBeNull();
});

test('does not give a sight a city of another country', async () => {
  const map = new TestMap({ lat: 48.58, lng: 7.75 });
  map.addNode({ name: 'Villefrontière', place: 'city' });

  expect(await readMuseumAt(map, [12_000, 0])).toMatchObject({ city: null, countryCode: 'DE' });
});

test('does not give a sight a city that is 50 km away', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'city' });

  expect((await readMuseumAt(map, [0, 45_000])).city).toBeNull();
});

test('takes the city from most nearby addresses when the file has no settlement', async () => {
  const map = new TestMap();
  for (const city of ['Burgstadt', 'Burgstadt', 'Burgstatd'])
    map.addNode({ name: 'Shop', 'addr:city': city });

  expect((await readMuseumAt(map, [100, 100])).city?.local).toBe('Burgstadt');
});

test('prefers the cut municipality that nearby addresses name to the nearest city', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'city' }, [0, 5_000]);
  map.addBoundary({ name: 'Vorstadt', admin_level: '8' }, [[0, 500], [500, 500], null]);
  for (const name of ['Bakery', 'Pharmacy']) map.addNode({ name, 'addr:city': 'Vorstadt' });

  expect((await readMuseumAt(map, [100, 100])).city?.local).toBe('Vorstadt');
});

test('imports a town that has a node and a boundary once, at the node', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'town' }, [100, 100]);
  map.addBoundary({ name: 'Burgstadt', place: 'town', admin_level: '8' }, createSquare(1_000));

  expect((await map.readExtract()).settlements).toMatchObject([
    { id: 'osm:n1', mergedIds: ['osm:r3'], lat: 51.001, lng: 10.001 },
  ]);
});

test('ignores a cut boundary of which only an island is whole', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgdorf', place: 'village' });
  const mainland = map.addWay({}, [[-500, 0], [0, 500], null, [-500, 0]]);
  const island = map.addWay({}, createSquare(100, [0, 5_000]));
  map.addRelation({ name: 'Burgdorf', place: 'village', type: 'boundary' }, [mainland, island]);

  expect((await map.readExtract()).settlements).toMatchObject([{ id: 'osm:n1' }]);
});

test('gives a town its state', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'town' }, [500, 500]);
  map.addBoundary({ name: 'Nordland', admin_level: '4' }, createSquare(1_000));

  expect((await map.readExtract()).settlements).toMatchObject([{ state: { local: 'Nordland' }, city: null }]);
});

test.each([
  ['Main 12', ORIGINS.germany],
  ['12 Main', ORIGINS.unitedStates],
  [null, ORIGINS.japan],
])("writes a sight's street as %s at %j", async (expectedStreet, origin) => {
  const museum = await readSight({ ...MUSEUM, 'addr:street': 'Main', 'addr:housenumber': '12' }, origin);

  expect(museum?.street).toBe(expectedStreet);
});

test('does not give a sight the street beside it', async () => {
  const map = new TestMap();
  map.addWay({ name: 'Hauptstraße', highway: 'residential' });

  expect((await readMuseumAt(map, [0, 5])).street).toBeNull();
});

test('imports a street with its simplified line and its town', async () => {
  const map = new TestMap();
  map.addWay({ name: 'Hauptstraße', highway: 'residential' }, [
    [0, 0],
    [0, 50],
    [0, 100],
  ]);
  map.addNode({ name: 'Burgstadt', place: 'town' });

  expect((await map.readExtract()).streets).toMatchObject([
    {
      wayId: 1,
      names: { local: 'Hauptstraße' },
      line: [1_000_000, 5_100_000, 1_000_000, 5_100_100],
      city: { local: 'Burgstadt' },
    },
  ]);
});

test('imports no street in a country with block addresses', async () => {
  const map = new TestMap(ORIGINS.japan);
  map.addWay({ name: '中央通り', highway: 'primary' });

  expect((await map.readExtract()).streets).toEqual([]);
});
