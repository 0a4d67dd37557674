import { LANDMARK_PROMINENCE } from '@tour-guide/contracts';
import { expect, test } from 'vitest';
import { readSight, TestMap } from '../support/osm/TestMap';

const ARTICLE = { wikidata: 'Q1', wikipedia: 'de:Beispiel' };
const TRANSLATIONS = Object.fromEntries(
  ['en', 'es', 'fr', 'it', 'ja', 'ko', 'ru', 'zh'].map((language) => [`name:${language}`, language]),
);
const FAMOUS_CATHEDRAL = { building: 'cathedral', tourism: 'attraction', ...ARTICLE, ...TRANSLATIONS };

async function readProminence(tags) {
  return (await readSight(tags))?.prominence;
}

test.each([
  ['an article', ARTICLE],
  ['translations', TRANSLATIONS],
  ['tourism=attraction', { tourism: 'attraction' }],
  ['a World Heritage listing', { 'heritage:operator': 'whc;national' }],
  ['height', { height: '90 m' }],
  ['age', { start_date: '1250..1300' }],
])('raises prominence for %s', async (_description, tags) => {
  expect(await readProminence({ historic: 'castle', ...tags })).toBeGreaterThan(
    await readProminence({ historic: 'castle' }),
  );
});

test('ignores a height and a date that are not numbers', async () => {
  expect(await readProminence({ historic: 'castle', height: 'tall', start_date: 'old' })).toBe(0.247);
});

test.each([
  [0.079, { tourism: 'viewpoint', access: 'private' }],
  [0.079, { tourism: 'viewpoint', access: 'no' }],
  [0.157, { tourism: 'viewpoint', access: 'no', foot: 'yes' }],
  [0.237, { historic: 'castle', access: 'private' }],
])(
  'halves prominence only where a visitor must enter and cannot: %d for %j',
  async (expectedProminence, tags) => {
    expect(await readProminence(tags)).toBe(expectedProminence);
  },
);

test('makes a landmark of a cathedral with an article and many translations', async () => {
  expect(await readProminence(FAMOUS_CATHEDRAL)).toBeGreaterThan(LANDMARK_PROMINENCE);
});

test('does not make a landmark of a parish church with an article', async () => {
  expect(await readProminence({ building: 'church', ...ARTICLE })).toBeLessThan(LANDMARK_PROMINENCE);
});

test("makes a landmark of a town's leading sight", async () => {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'town' });
  map.addWay({ name: 'Burg', historic: 'castle', start_date: '1200', ...ARTICLE });
  map.addNode({ name: 'Heimatmuseum', tourism: 'museum' });

  const { sights } = await map.readExtract();

  expect(sights.map(({ prominence }) => prominence)).toEqual([0.6, 0.2]);
});

test('marks a pavement plaque as minor', async () => {
  const plaque = await readSight({ historic: 'memorial', memorial: 'stolperstein', wikidata: 'Q1' });

  expect(plaque?.isMinorPlaque).toBe(true);
});

test('ranks a city with no other tags above the most famous sight', async () => {
  const map = new TestMap();
  map.addNode({ name: 'Domstadt', place: 'city' });
  map.addWay({
    name: 'Domstadt Cathedral',
    ...FAMOUS_CATHEDRAL,
    'ref:whc': '1',
    height: '150',
    start_date: '1248',
  });

  const { sights, settlements } = await map.readExtract();

  expect(settlements[0].prominence).toBeGreaterThan(sights[0].prominence);
});
