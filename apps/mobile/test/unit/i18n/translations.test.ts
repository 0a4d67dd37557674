import { LANGUAGES } from '@tour-guide/contracts';
import { flattenObject, mapValues, without } from 'es-toolkit';
import { createI18n } from '../../../src/i18n/createI18n';
import { LANGUAGE_NAMES } from '../../../src/i18n/languageNames';

function getTextsByKey(language) {
  return flattenObject(createI18n(language).getResourceBundle(language, 'translation'));
}

function getPlaceholdersByKey(language) {
  return mapValues(getTextsByKey(language), (text) => (text.match(/{{.*?}}/g) ?? []).sort());
}

describe.each(without(LANGUAGES, 'en'))('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('leaves no text empty, and no phrase in English', () => {
    const englishTexts = getTextsByKey('en');

    const untranslatedEntries = Object.entries(getTextsByKey(language)).filter(
      ([key, text]) => text.trim() === '' || (text === englishTexts[key] && /[a-z] [a-z]/i.test(text)),
    );

    expect(untranslatedEntries).toEqual([]);
  });

  test('names its own language in "Retell in <language>"', () => {
    expect(createI18n(language).t('tour.retell')).toMatch(new RegExp(LANGUAGE_NAMES[language], 'i'));
  });
});

test.each(["Sant'Angelo & <Co>", '{{number}} $t(common.back)'])('inserts the name %s unchanged', (name) => {
  expect(createI18n('en').t('walk.stopLabel', { number: 1, name })).toBe(`Stop 1: ${name}`);
});
