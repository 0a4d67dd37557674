import { expect, test } from 'vitest';
import { findUnsupportedYears } from '../src/checks/findUnsupportedYears';

const EVIDENCE = {
  sight: { name: 'Stadel von 1813', address: null },
  facts: [{ name: 'built', value: '1584-05-01' }],
  sources: [{ text: 'Es brannte 1731, stand 1870/71 leer und bekam 1998 1.500 Sitze.' }],
};

test.each([
  ['It was built in 1584, sold in 1620 and sold again in 1620.', [1620]],
  ['It stood empty in 1914–1918.', [1914, 1918]],
  ['１６２０年に売られました。', [1620]],
  ['它建于一六二〇年。', [1620]],
  ['1950년 전쟁으로 불탔습니다.', [1950]],
  ['Fu fondato nel 27 a.C.', [27]],
  ['It burned in AD 80.', [80]],
  ['It reopened in 1990.', [1990]],
  ['It reopened in the 1980s.', [1980]],
  ['It was sold in the 1600s.', [1600]],
  ['它建于公元前27年。', [27]],
])('reports the invented years of %j', (text, expectedYears) => {
  expect(findUnsupportedYears(text, EVIDENCE)).toEqual(expectedYears);
});

test.each([
  'It was built in 1584 and burned in 1731.',
  'It has 334 steps, 12,000 tiles and 15000 bricks.',
  'Der Weg ist 1200 Meter lang und 1000 Jahre alt.',
  '2000年前の道です。',
  'It reopened in the 1990s.',
  'It burned in the 1700s.',
  'Es öffnete in den 1990er Jahren.',
  'Il rouvre dans les années 1990.',
  'Reabrió en la década de 1990.',
  '1990年代に再開しました。',
  '1990년대에 다시 열었습니다.',
  'It stood empty until 1871.',
  'It has 1500 seats.',
  'Its name recalls 1813.',
  '它建于公元2世纪。',
])('reports nothing in %j', (text) => {
  expect(findUnsupportedYears(text, EVIDENCE)).toEqual([]);
});
