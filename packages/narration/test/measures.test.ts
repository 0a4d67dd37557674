import { LANGUAGES } from '@tour-guide/contracts';
import { describe, expect, test } from 'vitest';
import { findUnsupportedYears } from '../src/checks/findUnsupportedYears';
import { getLengthRatio, hasMarkup, isWrittenInLanguage } from '../src/checks/measures';

describe('isWrittenInLanguage', () => {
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
    expect(LANGUAGES.filter((language) => isWrittenInLanguage(text, language))).toEqual([expectedLanguage]);
  });

  test('rejects an empty narration', () => {
    expect(isWrittenInLanguage('', 'en')).toBe(false);
  });
});

describe('getLengthRatio', () => {
  test.each([
    ['words, however long', 'Kopfsteinpflaster '.repeat(100), 'de', 1],
    ['a short text', 'gate '.repeat(25), 'en', 0.25],
    ['no spaced punctuation', '« Regardez ! » '.repeat(200), 'fr', 2],
    ['characters in Japanese', '寺'.repeat(237), 'ja', 1],
  ])('counts %s', (_description, text, language, expectedRatio) => {
    expect(getLengthRatio(text, language, 100)).toBeCloseTo(expectedRatio);
  });
});

describe('hasMarkup', () => {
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
    expect(hasMarkup(text)).toBe(true);
  });

  test.each([
    'Look up.\r\n\r\n\r\nThe gate – all 26 m of it – is "new".',
    '1. Mai 1890: Das Tor öffnet.',
    '1395~1398년에 지었습니다.',
  ])('accepts the plain text %j', (text) => {
    expect(hasMarkup(text)).toBe(false);
  });
});

describe('findUnsupportedYears', () => {
  const EVIDENCE = {
    sight: { name: 'Salzstadel', address: null },
    facts: [{ name: 'built', value: '1584-05-01' }],
    sources: [{ text: 'Es brannte 1731.' }],
  };

  test.each([
    ['It was built in 1584, sold in 1620 and sold again in 1620.', [1620]],
    ['It stood empty in 1914–1918.', [1914, 1918]],
    ['１６２０年に売られました。', [1620]],
    ['它建于一六二〇年。', [1620]],
    ['1950년 전쟁으로 불탔습니다.', [1950]],
    ['Fu fondato nel 27 a.C.', [27]],
    ['It burned in AD 80.', [80]],
    ['它建于公元前27年。', [27]],
  ])('reports the invented years of %j', (text, expectedYears) => {
    expect(findUnsupportedYears(text, EVIDENCE)).toEqual(expectedYears);
  });

  test.each([
    'It was built in 1584 and burned in 1731.',
    'It has 334 steps, 12,000 tiles and 15000 bricks.',
    'Der Weg ist 1200 Meter lang und 1000 Jahre alt.',
    '2000年前の道です。',
    '它建于公元2世纪。',
  ])('reports nothing in %j', (text) => {
    expect(findUnsupportedYears(text, EVIDENCE)).toEqual([]);
  });
});
