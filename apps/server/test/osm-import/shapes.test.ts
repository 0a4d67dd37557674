import { expect, test } from 'vitest';
import { createSquare, ORIGINS, TestMap } from '../support/osm/TestMap';

const CASTLE = { name: 'Burg', historic: 'castle' };

async function readSights(map: TestMap) {
  return (await map.readExtract()).sights;
}

test.each(['multipolygon', 'site', 'boundary'])(
  'imports a %s relation whose ring has two ways',
  async (type) => {
    const map = new TestMap();
    const southEast = map.addWay({}, [
      [0, 0],
      [100, 0],
      [100, 100],
    ]);
    const northWest = map.addWay({}, [
      [0, 0],
      [0, 100],
      [100, 100],
    ]);
    map.addRelation({ ...CASTLE, type }, [southEast, northWest]);

    expect(await readSights(map)).toMatchObject([{ id: 'osm:r3', lat: 51.0005, lng: 10.0005 }]);
  },
);

test('locates a site from the relation that is its only member', async () => {
  const map = new TestMap();
  const building = map.addRelation({ type: 'multipolygon' }, [map.addWay({}, createSquare(100))]);
  map.addRelation({ ...CASTLE, type: 'site' }, [building]);

  expect(await readSights(map)).toMatchObject([{ lat: 51.0005, lng: 10.0005 }]);
});

test('skips a relation that contains only itself', async () => {
  const map = new TestMap();
  map.addRelation({ ...CASTLE, type: 'site' }, [{ type: 'relation', id: 1, role: '' }]);

  expect(await readSights(map)).toEqual([]);
});

test('puts the marker on the widest wing, not in the courtyard', async () => {
  const map = new TestMap();
  const courtyard = map.addWay({}, [
    [10, 5],
    [290, 5],
    [290, 200],
    [10, 200],
    [10, 5],
  ]);
  map.addRelation({ ...CASTLE, type: 'multipolygon' }, [
    map.addWay({}, createSquare(300)),
    { ...courtyard, role: 'inner' },
  ]);

  const [castle] = await readSights(map);

  expect(castle.lat).toBeCloseTo(51.0025, 4);
});

test('puts the marker of a closed city wall on the wall', async () => {
  const map = new TestMap();
  map.addWay({ name: 'Stadtmauer', historic: 'citywalls' }, [
    [0, 0],
    [1000, 0],
    [1000, 200],
    [0, 200],
    [0, 0],
  ]);

  const [wall] = await readSights(map);

  expect([51, 51.002]).toContain(wall.lat);
});

test('drops the nodes that do not change the outline', async () => {
  const map = new TestMap();
  map.addWay(CASTLE, [
    [0, 0],
    [50, 0],
    [100, 0],
    [100, 100],
    [0, 0],
  ]);

  const [castle] = await readSights(map);

  expect(castle.outline).toEqual([
    [10, 51],
    [10.001, 51],
    [10.001, 51.001],
    [10, 51],
  ]);
});

test('skips a former border that runs across a city', async () => {
  const map = new TestMap();
  map.addRelation({ name: 'Grenze', historic: 'yes', type: 'site' }, [
    map.addWay({}, [
      [0, 0],
      [0, 20_000],
    ]),
  ]);

  expect(await readSights(map)).toEqual([]);
});

test('skips a site whose buildings are scattered across a city', async () => {
  const map = new TestMap();
  map.addRelation({ ...CASTLE, type: 'site' }, [
    map.addWay({}, createSquare(40)),
    map.addWay({}, createSquare(40, [0, 20_000])),
  ]);

  expect(await readSights(map)).toEqual([]);
});

test('locates a way from the nodes present, without an outline', async () => {
  const map = new TestMap();
  map.addWay(CASTLE, [[0, 0], [100, 0], null, null, [0, 0]]);

  expect(await readSights(map)).toMatchObject([{ lat: 51, lng: 10.0005, outline: null }]);
});

test('skips objects whose nodes are all missing', async () => {
  const map = new TestMap();
  map.addWay(CASTLE, [null, null]);
  map.addRelation({ ...CASTLE, type: 'multipolygon' }, [{ type: 'way', id: 99, role: 'outer' }]);

  expect(await readSights(map)).toEqual([]);
});

test('puts the marker inside a building that crosses the antimeridian', async () => {
  const map = new TestMap(ORIGINS.antimeridian);
  map.addWay(CASTLE, createSquare(100, [-20, 0]));

  expect(await readSights(map)).toMatchObject([{ lat: -16.7995, lng: -179.9997 }]);
});
