import { expect, test } from 'vitest';
import { readSight } from '../support/osm/TestMap';

async function readVisitorTags(tags) {
  return (await readSight({ tourism: 'museum', ...tags }))?.visitorTags;
}

test('keeps every rule of the opening hours', async () => {
  const { openingHours } = await readVisitorTags({ opening_hours: 'Tu-Su 10:00-18:00; PH off' });

  expect(openingHours).toBe('Tu-Su 10:00-18:00; PH off');
});

test.each([
  [{ fee: 'yes' }, true],
  [{ fee: '7.00 EUR' }, true],
  [{ charge: '$3.50' }, true],
  [{ fee: 'no' }, false],
  [{ fee: 'Mo-Sa 10:00-18:00' }, undefined],
  [{}, undefined],
])('reads the fee of %j as %s', async (tags, expectedFee) => {
  expect((await readVisitorTags(tags)).hasFee).toBe(expectedFee);
});

test.each([
  ['limited', 'limited'],
  ['ask the porter', undefined],
])('reads the wheelchair access %j as %j', async (wheelchair, expectedAccess) => {
  expect((await readVisitorTags({ wheelchair })).wheelchairAccess).toBe(expectedAccess);
});

test.each([
  [{ website: 'www.example.org' }, 'http://www.example.org/'],
  [{ website: 'https://example.org/a;id=1' }, 'https://example.org/a;id=1'],
  [{ website: 'https://example.org;https://example.com' }, 'https://example.org/'],
  [{ website: '02-436-6080', 'contact:website': 'Https://example.org' }, 'https://example.org/'],
  [{ website: 'javascript:alert(document.title)' }, undefined],
  [{ url: 'https://commons.wikimedia.org/wiki/File:Gate.jpg' }, undefined],
  [{ website: 'mailto:info@example.org' }, undefined],
])('reads the website of %j as %j', async (tags, expectedWebsite) => {
  expect((await readVisitorTags(tags)).website).toBe(expectedWebsite);
});
