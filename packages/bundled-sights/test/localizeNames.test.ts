import { expect, test } from 'vitest';
import { localizeNames } from '../src';

test('prefers the name in the requested language', () => {
  expect(localizeNames({ local: 'Colosseo', en: 'Colosseum', fr: 'Colisée' }, 'fr')).toEqual({
    name: 'Colisée',
    localName: 'Colosseo',
  });
});

test('omits a local name that equals the translation', () => {
  expect(localizeNames({ local: 'Pantheon', en: 'Pantheon' }, 'en').localName).toBeNull();
});

test.each([
  ['Neue Wache', 'fr'],
  ['Hồ Hoàn Kiếm', 'de'],
  ['Hale ʻIolani', 'es'],
  ['清水寺', 'ja'],
  ['清水寺', 'zh'],
  ['東京タワー', 'ja'],
  ['代々木公園', 'ja'],
  ['N서울타워', 'ko'],
])('keeps the local name %s for %s, which uses its script', (local, language) => {
  expect(localizeNames({ local, en: 'English name' }, language)).toEqual({ name: local, localName: null });
});

test.each([
  ['清水寺', 'fr'],
  ['清水寺', 'ko'],
  ['東京タワー', 'zh'],
  ['N서울타워', 'de'],
  ['Παρθενώνας', 'it'],
  ['Neue Wache', 'ja'],
])('replaces the local name %s with English for %s, which uses another script', (local, language) => {
  expect(localizeNames({ local, en: 'English name' }, language)).toEqual({
    name: 'English name',
    localName: local,
  });
});

test('keeps a local name in any script when there is no other', () => {
  expect(localizeNames({ local: '경복궁' }, 'nl')).toEqual({ name: '경복궁', localName: null });
});
