import { expect, test } from 'vitest';
import { readSight } from '../support/osm/TestMap';

test('keeps the facts that a narration can use', async () => {
  const museum = await readSight({
    tourism: 'museum',
    start_date: '1830',
    architect: 'First Architect;Second Architect',
    'building:architecture': 'art_nouveau',
    inscription: 'To the arts; to the people',
    height: '26',
    heritage: '4',
    phone: '+49 30 1',
  });

  expect(museum?.facts).toEqual([
    { name: 'date', value: '1830' },
    { name: 'architect', value: 'First Architect, Second Architect' },
    { name: 'architectural style', value: 'art nouveau' },
    { name: 'inscription', value: 'To the arts; to the people' },
    { name: 'height', value: '26 m' },
    { name: 'heritage status', value: 'listed in a heritage register' },
  ]);
});

test.each([
  [{ heritage: '1', 'heritage:operator': 'whc' }, 'UNESCO World Heritage'],
  [{ heritage: '1' }, 'listed in a heritage register'],
])('describes %j as "%s"', async (tags, expectedValue) => {
  const museum = await readSight({ tourism: 'museum', ...tags });

  expect(museum?.facts).toEqual([{ name: 'heritage status', value: expectedValue }]);
});
