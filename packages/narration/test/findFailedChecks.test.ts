import { LANGUAGES } from '@tour-guide/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findFailedChecks, getLengthRatio } from '../src/checks/findFailedChecks';
import { createSampleSight, createSampleSource } from './promptFixtures';

/** Its prompt asks for 300 words. */
function createInput(language) {
  const sources = [createSampleSource({ text: 'It burned in 1731. '.repeat(200) })];
  return { sight: createSampleSight(), language, length: 'standard', facts: [], sources };
}

function passesCheck(checkName, text, language = 'en') {
  return !findFailedChecks(text, createInput(language)).includes(checkName);
}

describe('language', () => {
  test.each([
    [
      'en',
      'Look up at the gable of the Erlenhofer Salzstadel. The beam that you see there lifted the salt from the boats.',
    ],
    [
      'es',
      'Mira el tejado del Erlenhofer Salzstadel. La viga que ves allí subía la sal desde los barcos y hoy sigue en su lugar.',
    ],
    [
      'fr',
      'Levez les yeux vers le pignon du Erlenhofer Salzstadel. La poutre que vous voyez hissait le sel depuis les bateaux.',
    ],
    [
      'de',
      'Schauen Sie zum Giebel des Erlenhofer Salzstadels hinauf. Mit dem Balken dort wurde das Salz aus den Booten gehoben.',
    ],
    [
      'it',
      'Guarda il tetto dello Erlenhofer Salzstadel. La trave che vedi lassù sollevava il sale dalle barche ed è ancora al suo posto.',
    ],
    [
      'pt',
      'Olhe para o telhado do Erlenhofer Salzstadel. A viga que você vê ali erguia o sal dos barcos e não mudou desde então.',
    ],
    [
      'nl',
      'Kijk omhoog naar de gevel van de Erlenhofer Salzstadel. Met de balk die je daar ziet werd het zout uit de boten gehesen.',
    ],
    ['zh', '请抬头看这座盐仓的山墙。你看到的那根横梁，曾经用来把盐从船上吊起来。'],
    ['ja', '塩倉の切妻を見上げてください。そこに見える梁は、船から塩を引き上げるために使われました。'],
    ['ko', '소금 창고의 지붕을 올려다보세요. 저기 보이는 들보는 배에서 소금을 끌어올리는 데 쓰였습니다.'],
  ])('accepts a narration in %s for that language only', (expectedLanguage, text) => {
    expect(LANGUAGES.filter((language) => passesCheck('language', text, language))).toEqual([
      expectedLanguage,
    ]);
  });

  test('rejects a narration that ends in another language', () => {
    const opening = 'Mit dem Balken dort wurde das Salz aus den Booten gehoben. '.repeat(25);
    const ending = 'The beam that you see there lifted the salt from the boats. '.repeat(15);

    expect(passesCheck('language', opening + ending, 'de')).toBe(false);
  });

  test('rejects an empty narration', () => {
    expect(passesCheck('language', '', 'en')).toBe(false);
  });
});

describe('length', () => {
  test.each([
    ['words, however long', 'Kopfsteinpflaster '.repeat(300), 'de', 1],
    ['a short text', 'gate '.repeat(75), 'en', 0.25],
    ['no spaced punctuation', '« Regardez ! » '.repeat(600), 'fr', 2],
    ['characters in Japanese', '寺'.repeat(711), 'ja', 1],
  ])('counts %s', (_description, text, language, expectedRatio) => {
    expect(getLengthRatio(text, createInput(language))).toBeCloseTo(expectedRatio);
  });

  test.each([
    [149, false],
    [150, true],
    [450, true],
    [451, false],
  ])('%i words in place of 300 pass: %s', (wordCount, expected) => {
    expect(passesCheck('length', 'gate '.repeat(wordCount))).toBe(expected);
  });
});

describe('markup', () => {
  test.each([
    '# The gate\nLook up.',
    'Look **up**.',
    '- Look up.\n- Walk on.',
    '1. Look up.\n2. Walk on.',
    '| Year | Event |',
    '<p>Look up.</p>',
    'It burned down [1].',
    'See https://example.org for more.',
    'Look up 🏰',
  ])('detects it in %j', (text) => {
    expect(passesCheck('markup', text)).toBe(false);
  });

  test.each([
    'Look up.\r\n\r\n\r\nThe gate – all 26 m of it – is "new".',
    '1. Mai 1890: Das Tor öffnet.',
    '1395~1398년에 지었습니다.',
  ])('accepts the plain text %j', (text) => {
    expect(passesCheck('markup', text)).toBe(true);
  });
});

describe('repetition', () => {
  const createWords = (count) => Array.from({ length: count }, (_, index) => `word${index}`).join(' ');

  test.each([
    ['a Japanese sentence', 'この寺は京都でとても有名な寺です。'.repeat(5)],
    ['a paragraph told twice', `${createWords(270)} ${createWords(30)}`],
  ])('detects %s', (_description, text) => {
    expect(passesCheck('repetition', text)).toBe(false);
  });

  test('detects a loop of any period after any opening', () => {
    fc.assert(
      fc.property(fc.nat(300), fc.integer({ min: 1, max: 40 }), (openingWordCount, period) => {
        const loop = `${createWords(period)}. `.repeat(15);
        expect(passesCheck('repetition', `${createWords(openingWordCount)} ${loop}`)).toBe(false);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('accepts a long name that recurs', () => {
    const name = 'the Basilica of the National Shrine of the Immaculate Conception';

    expect(passesCheck('repetition', `This is ${name}. Pilgrims fill ${name}. Enter ${name}.`)).toBe(true);
  });
});

test.each([
  ['It burned in 1731.', true],
  ['It burned in 1732.', false],
])('the years of %j pass: %s', (text, expected) => {
  expect(passesCheck('years', text)).toBe(expected);
});
