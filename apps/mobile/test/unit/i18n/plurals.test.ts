describe.each([
  { implementation: "Node's Intl.PluralRules", PluralRules: Intl.PluralRules },
  { implementation: 'the polyfill, as on Hermes', PluralRules: undefined },
])('with $implementation', ({ PluralRules }) => {
  let createI18n;

  beforeAll(() => {
    Object.assign(Intl, { PluralRules });
    jest.isolateModules(() => {
      ({ createI18n } = require('../../../src/i18n/createI18n'));
    });
  });

  test.each([
    ['en', 0, '0 questions'],
    ['en', 1, '1 question'],
    ['en', 1_000, '1,000 questions'],
    ['fr', 0, '0 question'],
    ['fr', 2, '2 questions'],
    ['pt', 0, '0 perguntas'],
    ['pt', 1, '1 pergunta'],
    ['de', 1, '1 Frage'],
    ['de', 1_000, '1.000 Fragen'],
    ['ja', 1, '質問1件'],
  ])('counts in %s %d as "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('history.questionCount', { count })).toBe(expectedText);
  });
});
