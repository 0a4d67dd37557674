import { expect, test } from 'vitest';
import { encodeBlock, encodeFile } from '../support/osm/encodePbf';
import { readBytesAsExtract } from '../support/osm/readBytesAsExtract';

const OLD_TAGS = { name: 'Old Name', tourism: 'museum', type: 'site' };
const NEW_TAGS = { ...OLD_TAGS, name: 'New Name' };
const NODE = { type: 'node', id: 1, tags: {}, lat: 51, lng: 10 };
const WAY = { type: 'way', id: 2, nodeIds: [1] };
const ELEMENTS = [
  { ...NODE, id: 2 },
  WAY,
  { type: 'relation', id: 2, members: [{ type: 'node', id: 1, role: '' }] },
];

async function readPlaces(...blocks) {
  return (await readBytesAsExtract(encodeFile(blocks.map((elements) => encodeBlock(elements))))).places;
}

test.each(ELEMENTS)('imports the newest version of a $type in a merged file', async (element) => {
  const places = await readPlaces([NODE, { ...element, tags: OLD_TAGS }, { ...element, tags: NEW_TAGS }]);

  expect(places).toMatchObject([{ names: { local: 'New Name' } }]);
});

test.each(ELEMENTS)('drops a $type whose newest version, in the next block, has no tags', async (element) => {
  expect(await readPlaces([NODE, { ...element, tags: OLD_TAGS }], [{ ...element, tags: {} }])).toEqual([]);
});

test("uses the newest position of a way's node", async () => {
  const places = await readPlaces(
    [NODE],
    [
      { ...NODE, lat: 52 },
      { ...NODE, lat: 53 },
      { ...WAY, tags: OLD_TAGS },
    ],
  );

  expect(places).toMatchObject([{ lat: 53 }]);
});

test('refuses versions whose order does not tell the newer one', async () => {
  const elements = [
    { ...NODE, tags: NEW_TAGS },
    { ...NODE, id: 2 },
    { ...NODE, tags: OLD_TAGS },
  ];

  await expect(readPlaces(elements)).rejects.toThrow('it holds different versions of node 1');
});

test('imports an object once that concatenated files both hold', async () => {
  const elements = [
    { ...NODE, tags: OLD_TAGS },
    { ...NODE, id: 2 },
  ];

  expect(await readPlaces(elements, elements)).toHaveLength(1);
});
