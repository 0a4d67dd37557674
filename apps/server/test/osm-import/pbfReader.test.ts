import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { StartupError } from '../../src/StartupError';
import {
  encodeBlob,
  encodeBlock,
  encodeFile,
  encodeFrame,
  encodeHeaderFrame,
  encodeMessage,
} from '../support/osm/encodePbf';
import { readBytesAsExtract } from '../support/osm/readBytesAsExtract';
import { createSquare, TestMap } from '../support/osm/TestMap';

const OVERSIZED_BYTE_COUNT = 32 * 1024 * 1024 + 1;

function createTown() {
  const map = new TestMap();
  map.addNode({ name: 'Burgstadt', place: 'town' }, [50, 50]);
  map.addBoundary({ name: 'Burgstadt', admin_level: '8' }, createSquare(1_000, [-100, -100]));
  map.addNode({ name: 'Museum', tourism: 'museum' });
  map.addWay({ name: 'Museum', tourism: 'museum', wikipedia: 'de:Museum' });
  map.addWay({ name: 'Ringstraße', highway: 'residential' }, createSquare(300));
  map.addRelation({ name: 'Burg', historic: 'castle', type: 'multipolygon' }, [
    map.addWay({}, createSquare(90)),
  ]);
  return map;
}

function encodeFileWithBlob(blob: Buffer, declaredSize?: number) {
  return Buffer.concat([encodeHeaderFrame(), encodeFrame('OSMData', blob, declaredSize)]);
}

function createMutationArbitrary(bytes: Buffer) {
  const editArbitrary = fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255));
  return fc.array(editArbitrary, { minLength: 1, maxLength: 4 }).map((edits) => {
    const mutatedBytes = Buffer.from(bytes);
    for (const [offset, value] of edits) mutatedBytes[offset] = value;
    return mutatedBytes;
  });
}

async function expectValidPlacesOrStartupError(bytes: Buffer) {
  const { places } = await readBytesAsExtract(bytes).catch((error) => {
    if (error instanceof StartupError) return { places: [] };
    throw error;
  });
  const validPlaces = places.filter(
    ({ id, lat, lng }) => /^osm:[nwr]\d+$/.test(id) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
  );
  expect(validPlaces).toEqual(places);
}

test('reads back any id, position and name, from dense and plain nodes', async () => {
  const nodeArbitrary = fc.record({
    id: fc.integer({ min: 1, max: 2 ** 50 }),
    lat: fc.integer({ min: -900_000_000, max: 900_000_000 }).map((units) => units / 1e7),
    lng: fc.integer({ min: -1_800_000_000, max: 1_800_000_000 }).map((units) => units / 1e7),
    name: fc.string({ unit: fc.constantFrom('a', 'ß', '寺', '궁', '🏰'), minLength: 1 }),
  });
  await fc.assert(
    fc.asyncProperty(nodeArbitrary, fc.boolean(), async ({ id, lat, lng, name }, isDense) => {
      const block = encodeBlock([{ type: 'node', id, lat, lng, tags: { name, tourism: 'museum' } }], {
        isDense,
      });

      const { places } = await readBytesAsExtract(encodeFile([block]));

      expect(places).toMatchObject([{ id: `osm:n${id}`, lat, lng, names: { local: name } }]);
    }),
    { seed: 1 },
  );
});

test('gives one result for any order and block size', async () => {
  const map = createTown();
  const expectedExtract = await readBytesAsExtract(map.encodeFile());
  const orderArbitrary = fc.shuffledSubarray(map.elements, { minLength: map.elements.length });
  await fc.assert(
    fc.asyncProperty(orderArbitrary, fc.integer({ min: 1, max: 10 }), async (elements, blockSize) => {
      const blocks = chunk(elements, blockSize).map((blockElements) => encodeBlock(blockElements));

      expect(await readBytesAsExtract(encodeFile(blocks))).toEqual(expectedExtract);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('imports each object once from a file that is concatenated with itself', async () => {
  const bytes = createTown().encodeFile();

  expect(await readBytesAsExtract(Buffer.concat([bytes, bytes]))).toEqual(await readBytesAsExtract(bytes));
});

test('reads an uncompressed block', async () => {
  const blob = encodeMessage((writer) => writer.writeBytesField(1, encodeBlock(createTown().elements)));

  expect((await readBytesAsExtract(encodeFileWithBlob(blob))).places).toHaveLength(3);
});

test('skips an object with a negative id', async () => {
  const block = encodeBlock([
    { type: 'node', id: -1, lat: 51, lng: 10, tags: { name: 'Draft', tourism: 'museum' } },
  ]);

  expect((await readBytesAsExtract(encodeFile([block]))).places).toEqual([]);
});

test.each([
  ['the file is empty', () => Buffer.alloc(0)],
  ['not an .osm.pbf file', () => Buffer.from('<?xml version="1.0"?><osm/>')],
  ['the file is truncated', () => createTown().encodeFile().subarray(0, -1)],
  ['no map data', () => encodeHeaderFrame()],
  ['unsupported feature "HistoricalInformation"', () => encodeHeaderFrame(['HistoricalInformation'])],
  [
    'not compressed with zlib',
    () => encodeFileWithBlob(encodeMessage((writer) => writer.writeStringField(7, 'zstd'))),
  ],
  [
    'a block cannot be decoded',
    () => encodeFileWithBlob(encodeMessage((writer) => writer.writeStringField(3, 'text'))),
  ],
  ['a block declares 33554433 bytes', () => encodeFileWithBlob(Buffer.alloc(0), OVERSIZED_BYTE_COUNT)],
  ['a block declares 4000000000 bytes', () => encodeFileWithBlob(encodeBlob(Buffer.alloc(0), 4e9))],
  [
    'inflates past the limit',
    () => encodeFileWithBlob(encodeBlob(Buffer.alloc(OVERSIZED_BYTE_COUNT), 1_000_000)),
  ],
])('refuses a file with "%s"', async (expectedMessage, createBytes) => {
  await expect(readBytesAsExtract(createBytes())).rejects.toThrow(expectedMessage);
});

test('reads or refuses a file with any damaged bytes', async () => {
  const bytesArbitrary = createMutationArbitrary(createTown().encodeFile());

  await fc.assert(fc.asyncProperty(bytesArbitrary, expectValidPlacesOrStartupError), {
    seed: 1,
    numRuns: 100,
  });
});

test('reads or refuses a block that was damaged before compression', async () => {
  const bytesArbitrary = createMutationArbitrary(encodeBlock(createTown().elements)).map((block) =>
    encodeFile([block]),
  );

  await fc.assert(fc.asyncProperty(bytesArbitrary, expectValidPlacesOrStartupError), {
    seed: 1,
    numRuns: 200,
  });
});
