import { expect, test } from 'vitest';
import { createSquare, ORIGINS, TestMap } from '../support/osm/TestMap';

const MUSEUM = { name: 'Stadtmuseum', tourism: 'museum' };

async function readIds(map: TestMap) {
  const { sights } = await map.readExtract();
  return sights.map(({ id, mergedIds }) => [id, ...mergedIds]);
}

test('merges a node and a way with different names and one Wikidata id', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Tiergarten', tourism: 'zoo', wikidata: 'Q1' });
  map.addWay({ name: 'Zoo Burgstadt', tourism: 'zoo', wikidata: 'Q1' });

  expect((await map.readExtract()).sights).toMatchObject([
    { id: 'osm:w2', mergedIds: ['osm:n1'], names: { local: 'Zoo Burgstadt' }, aliases: ['Tiergarten'] },
  ]);
});

test('merges a building and its grounds whose names differ in case and spacing', async () => {
  const map = new TestMap();
  map.addWay(MUSEUM, createSquare(40));
  map.addWay({ ...MUSEUM, name: 'STADT MUSEUM' }, createSquare(200));

  expect(await readIds(map)).toHaveLength(1);
});

test('keeps the id when another merged object becomes the more prominent one', async () => {
  const map = new TestMap();
  map.addNode({ ...MUSEUM, heritage: '2', start_date: '1300', importance: 'national' });
  map.addWay(MUSEUM);

  expect(await readIds(map)).toEqual([['osm:w2', 'osm:n1']]);
});

test("combines a node's translation with a way's outline", async () => {
  const map = new TestMap();
  map.addNode({ ...MUSEUM, 'name:fr': 'Musée municipal', wikidata: 'Q1' });
  map.addWay(MUSEUM);

  const [museum] = (await map.readExtract()).sights;

  expect([museum.names.fr, museum.outline?.length]).toEqual(['Musée municipal', 5]);
});

test('merges the segments of a promenade and puts the marker at its middle', async () => {
  const map = new TestMap();
  for (const north of [0, 400, 800]) {
    map.addWay({ name: 'Promenade', highway: 'pedestrian', tourism: 'attraction' }, [
      [0, north],
      [0, north + 400],
    ]);
  }

  expect((await map.readExtract()).sights).toMatchObject([
    { id: 'osm:w1', mergedIds: ['osm:w2', 'osm:w3'], lat: 51.006, lng: 10 },
  ]);
});

test('merges across the antimeridian', async () => {
  const map = new TestMap(ORIGINS.antimeridian);
  map.addNode(MUSEUM, [-10, 0]);
  map.addNode(MUSEUM, [10, 0]);

  expect(await readIds(map)).toEqual([['osm:n1', 'osm:n2']]);
});

test('does not take the id or the facts of a wing that shares the Wikidata id', async () => {
  const map = new TestMap();
  map.addWay({ name: 'Nordflügel', building: 'yes', heritage: '4', wikidata: 'Q1', start_date: '1990' });
  map.addWay({ ...MUSEUM, wikidata: 'Q1' });

  expect((await map.readExtract()).sights).toMatchObject([{ id: 'osm:w2', facts: [] }]);
});

test('keeps distant places of the same name apart', async () => {
  const map = new TestMap();
  map.addNode(MUSEUM, [0, 0]);
  map.addNode(MUSEUM, [0, 2_000]);

  expect(await readIds(map)).toEqual([['osm:n1'], ['osm:n2']]);
});

test('keeps a plaque apart from the building that it names', async () => {
  const map = new TestMap();
  map.addWay(MUSEUM);
  map.addNode({ name: 'Stadtmuseum', historic: 'memorial', memorial: 'plaque' });

  expect(await readIds(map)).toEqual([['osm:w1'], ['osm:n2']]);
});

test('keeps a crypt apart from the cathedral whose article has a section on it', async () => {
  const map = new TestMap();
  map.addWay({ name: 'Dom', building: 'cathedral', wikipedia: 'de:Dom' });
  map.addNode({ name: 'Gruft', historic: 'tomb', wikipedia: 'de:Dom#Gruft' });

  expect(await readIds(map)).toEqual([['osm:w1'], ['osm:n2']]);
});

test('keeps a museum apart from the one whose links were copied to it, and drops the links', async () => {
  const map = new TestMap();
  const links = { wikidata: 'Q1', wikipedia: 'de:Stadtmuseum' };
  map.addWay({ ...MUSEUM, ...links });
  map.addWay({ ...MUSEUM, ...links, name: 'Kunsthalle' }, createSquare(90, [0, 200]));

  expect((await map.readExtract()).sights).toMatchObject([
    { id: 'osm:w1', wikidataId: 'Q1' },
    { id: 'osm:w2', wikidataId: null, article: null },
  ]);
});

test("merges a detached wing that has the museum's name and Wikidata id", async () => {
  const map = new TestMap();
  map.addWay({ ...MUSEUM, wikidata: 'Q1' });
  map.addWay({ ...MUSEUM, wikidata: 'Q1', name: 'Stadtmuseum Nord' }, createSquare(30, [0, 200]));

  expect(await readIds(map)).toEqual([['osm:w1', 'osm:w2']]);
});

test('keeps sights with different Wikidata ids apart when they share an article', async () => {
  const map = new TestMap();
  const cemetery = { landuse: 'cemetery', wikipedia: 'de:Friedhofstraße' };
  map.addWay({ ...cemetery, name: 'Domfriedhof', wikidata: 'Q1' });
  map.addWay({ ...cemetery, name: 'Waldfriedhof', wikidata: 'Q2' }, createSquare(40, [0, 200]));

  expect(await readIds(map)).toEqual([['osm:w1'], ['osm:w2']]);
});

test('merges 10,000 places of the same name at two positions into two sights', async () => {
  const map = new TestMap();
  for (let index = 0; index < 10_000; index++) map.addNode(MUSEUM, [0, (index % 2) * 2_000]);

  expect((await readIds(map)).map((ids) => ids.length)).toEqual([5_000, 5_000]);
});
