import { expect, test } from 'vitest';
import { getFieldsFromItem } from '../../src/commands/osm-import/wikidata/getFieldsFromItem';
import { createPlace, createSettlement } from '../catalog/catalogFixtures';

const ITEM = { labels: {}, aliases: {}, descriptions: {}, sitelinkCount: 0 };
const MILL = createPlace('Alte Mühle', {
  names: { local: 'Alte Mühle', de: 'Alte Mühle', en: 'Aged Mill', ko: '옛 방앗간' },
});

test.each([
  ['en', 'Old Mill', 'Old Mill'],
  ['it', 'vecchio mulino', 'Vecchio mulino'],
  ['en', 'iMill', 'iMill'],
  ['en', 'Old Mill (Lindau)', 'Old Mill'],
  ['en', 'Old Mill, Lindau', 'Old Mill'],
  ['en', 'Mill, Forge and Barn', 'Mill, Forge and Barn'],
  ['en', 'Old Mill - State Institute for the History of Flour', 'Old Mill'],
  ['en', 'Old Mill - East Wing', 'Old Mill - East Wing'],
  ['ja', '古い水車（リンダウ）', '古い水車'],
  ['zh', '舊磨坊', '旧磨坊'],
  ['de', 'Mühlgasse 3', 'Alte Mühle'],
  ['ko', 'Alte Mühle', '옛 방앗간'],
])('with the %s label %s the name is %s', (language, label, expectedName) => {
  const { names } = getFieldsFromItem(MILL, { ...ITEM, labels: { [language]: label } });

  expect(names[language]).toBe(expectedName);
});

test("the replaced translation and the item's aliases become aliases", () => {
  const item = { ...ITEM, labels: { en: 'Old Mill' }, aliases: { de: ['Stadtmühle'] } };

  expect(getFieldsFromItem(MILL, item).aliases).toEqual(['Aged Mill', 'Stadtmühle']);
});

test('a settlement gains only the names that it lacks', () => {
  const town = createSettlement('Lindau', { names: { local: 'Lindau', en: 'Lindau' } });

  const { names } = getFieldsFromItem(town, {
    ...ITEM,
    labels: { en: 'Municipality of Lindau', ja: 'リンダウ' },
  });

  expect(names).toEqual({ local: 'Lindau', en: 'Lindau', ja: 'リンダウ' });
});

test.each([
  [0.43, 27, 0.637],
  [0.43, 2, 0.43],
  [0.2, 140, 0.3],
  [0.8, 300, 0.89],
])('a prominence of %f becomes, with %d sitelinks, %f', (prominence, sitelinkCount, expectedProminence) => {
  expect(getFieldsFromItem({ ...MILL, prominence }, { ...ITEM, sitelinkCount }).prominence).toBe(
    expectedProminence,
  );
});
