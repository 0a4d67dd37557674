import { expect, test } from 'vitest';
import { createPlace } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { importPlaces, postSearch, searchPlaces, searchNames } = await useCatalog();

const GATE = createPlace('', {
  id: 'osm:w1',
  category: 'castle',
  names: {
    local: 'Großes Mühlentor',
    en: "Great Miller's Gate",
    fr: 'Porte du Meunier',
    zh: '风车龙门',
    ja: 'ミューレン関所',
    ko: '방앗간대문',
  },
  aliases: ['Zollpforte', 'Мельничные ворота'],
  city: { local: 'Lindau', ja: 'リンダウ' },
  district: { local: 'Altstadt' },
});

test.each([
  ['any case', 'GROSSES MÜHLENTOR'],
  ['no accents', 'grosses muhlentor'],
  ['decomposed accents', 'Mühlentor'.normalize('NFD')],
  ['full-width letters', 'ｍｕｈｌｅｎｔｏｒ'],
  ['extra spaces and punctuation', ' großes,  mühlentor! '],
  ['a space inside a compound', 'mühlen tor'],
  ['no apostrophe', 'great millers gate'],
  ['a typographic apostrophe', 'Miller’s Gate'],
  ['an unfinished word', 'mühlent'],
  ['an alias', 'zollpforte'],
  ['words in another order', 'gate great miller'],
  ['an omitted article', 'porte meunier'],
  ['an added article', 'the mühlentor'],
  ['the kind of sight', 'mühlentor castle'],
  ['the city last', 'mühlentor lindau'],
  ['the city unfinished', 'mühlentor lin'],
  ['the city first', 'lindau mühlentor'],
  ['the district, city and country', 'mühlentor, altstadt, lindau, germany'],
  ['the city without a space', 'リンダウ関所'],
  ['a Chinese substring', '车龙'],
  ['Traditional Chinese', '風車龍門'],
  ['a Simplified form of Japanese characters', '关所'],
  ['hiragana for katakana', 'みゅーれん'],
  ['half-width katakana', 'ﾐｭｰﾚﾝ'],
  ['two separate Japanese words', 'ミュー関所'],
  ['a Korean substring', '앗간'],
  ['swapped letters', 'mühelntor'],
  ['a missing letter', 'mülentor'],
  ['an extra letter', 'mühlenntor'],
  ['a wrong first letter', 'nühlentor'],
  ['a typo late in the name', 'grosses muhlentpr'],
  ['a typo and the city', 'mülentor lindau'],
  ['a typo in the city', 'mühlentor lindua'],
  ['a Cyrillic typo', 'мильничные'],
  ['a Korean typo', '방앗칸대문'],
])('finds a sight by a query with %s', async (_description, query) => {
  await importPlaces([GATE, createPlace('Kleiner Brunnen')]);

  expect((await searchPlaces(query))[0]?.id).toBe('osm:w1');
});

test('Simplified Chinese finds a name in Traditional Chinese', async () => {
  await importPlaces([createPlace('龍鳳樓')]);

  expect(await searchNames('龙凤楼')).toEqual(['龍鳳樓']);
});

test.each([
  ['the middle of a word', 'lpforte'],
  ['a typo in a short, unfinished word', 'zolx'],
  ['two typos', 'nühlentar'],
  ['another city', 'mühlentor hamburg'],
])('does not find a sight by %s', async (_description, query) => {
  await importPlaces([GATE]);

  expect(await searchNames(query)).toEqual([]);
});

test('does not correct a query that matches as typed', async () => {
  await importPlaces([createPlace('Kranturm'), createPlace('Kronturm', { prominence: 0.9 })]);

  expect(await searchNames('kranturm')).toEqual(['Kranturm']);
});

test('tells apart long names that differ only at the end', async () => {
  const prefix = 'Gedenkstätte für die Opfer der großen Flut';
  await importPlaces([createPlace(`${prefix} 1717`), createPlace(`${prefix} 1825`)]);

  expect(await searchNames(`${prefix} 1825`)).toEqual([`${prefix} 1825`]);
});

test.each(['%', '_', "'; --", '\\', '{"}', '🏰', '\0', '\ud83c', 'zq '.repeat(66)])(
  'finds nothing for %j',
  async (query) => {
    await importPlaces([GATE]);

    expect((await postSearch(query)).json()).toEqual({ places: [], isPartial: false });
  },
);
