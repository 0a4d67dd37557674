import { expect, test } from 'vitest';
import { ORIGINS, readSight } from '../support/osm/TestMap';

function readMuseum(tags, origin = ORIGINS.germany) {
  return readSight({ tourism: 'museum', ...tags }, origin);
}

test("uses the local name for the country's language", async () => {
  const museum = await readMuseum({ name: '森の美術館', 'name:en': 'Forest Museum' }, ORIGINS.japan);

  expect(museum?.names).toEqual({ local: '森の美術館', ja: '森の美術館', en: 'Forest Museum' });
});

test('uses a romanization when a name in another script has no English one', async () => {
  const museum = await readMuseum({ name: '森の家', 'name:ja-Latn': 'Mori no Ie' }, ORIGINS.japan);

  expect(museum?.names.en).toBe('Mori no Ie');
});

test('shows the first name of a list and keeps the others as aliases', async () => {
  const museum = await readMuseum({ name: 'Stadtmuseum; Altes Rathaus', alt_name: 'Museum;Zeughaus' });

  expect(museum).toMatchObject({
    names: { local: 'Stadtmuseum' },
    aliases: ['Altes Rathaus', 'Museum', 'Zeughaus'],
  });
});

test('collapses whitespace and control characters', async () => {
  expect((await readMuseum({ name: ' Altes\u0000 \n Museum\t' }))?.names.local).toBe('Altes Museum');
});

test.each([
  [{ 'name:zh': '鐵路博物館' }],
  [{ 'name:zh': '铁路博物馆 / 鐵路博物館' }],
  [{ 'name:zh-Hant': '鐵路博物館' }],
  [{ 'name:zh': '鐵道館', 'name:zh-Hans': '铁路博物馆' }],
])('shows Simplified Chinese for %j', async (tags) => {
  expect((await readMuseum(tags))?.names.zh).toBe('铁路博物馆');
});

test('keeps the Traditional spelling as an alias', async () => {
  expect((await readMuseum({ 'name:zh': '鐵路博物館' }))?.aliases).toEqual(['鐵路博物館']);
});

test('does not convert a name in China, which is already Simplified', async () => {
  expect((await readMuseum({ name: '乾清门' }, ORIGINS.china))?.names.zh).toBe('乾清门');
});
