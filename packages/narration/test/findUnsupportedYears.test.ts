import { expect, test } from 'vitest';
import { findUnsupportedYears } from '../src/checks/years/findUnsupportedYears';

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
  ['它建于二零零八年。', [2008]],
  ['It was founded in 987.', [987]],
  ['Nel 609 divenne una chiesa.', [609]],
  ['778年に創建されました。', [778]],
  ['它建于652年。', [652]],
  ['751년에 창건되었습니다.', [751]],
  ['It was built in 1584–93.', [1593]],
  ['Am 3.5.1620 brannte es.', [1620]],
  ['In 1620 Tony sold it.', [1620]],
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
  'Look at the 2000-year-old dome and the 1200-metre wall.',
  'Der Saal hat 1200 Quadratmeter.',
  'Plus de 1000 ouvriers y travaillaient.',
  'It broke in 300 pieces.',
  '1000体の観音像と1200年の歴史があります。',
  '260年にわたり続きました。',
  '它有2000多年的历史。',
  '2000명이 왔습니다.',
])('reports nothing in %j', (text) => {
  expect(findUnsupportedYears(text, EVIDENCE)).toEqual([]);
});

test.each([
  ['Built in 1791 – 93.', 'in 1793'],
  ['Built in 1791–3.', 'in 1793'],
  ['1791~93년에 지었다.', 'in 1793'],
  ['Es stammt aus dem 17. Jahrhundert.', 'in the 1600s'],
  ['Il date du XVIIe siècle.', 'in the 1600s'],
  ['建于20世纪60年代。', 'in the 1960s'],
  ["Fu costruito negli anni '60.", 'in the 1960s'],
  ['昭和39年に開業した。', 'in 1964'],
  ['明治元年に開業した。', 'in 1868'],
  ['สร้างเมื่อ พ.ศ. ๒๓๒๕', 'in 1782'],
  ['افتتح عام ١٨٦٩', 'in 1869'],
  ['सन् १६३२ में बना', 'in 1632'],
  ['0778-01-01', 'in 778'],
])('the source %j supports "%s"', (text, date) => {
  expect(findUnsupportedYears(`It opened ${date}.`, { ...EVIDENCE, sources: [{ text }] })).toEqual([]);
});

test.each(['localName', 'address'])("the sight's %s supports its year", (field) => {
  const sight = { name: 'Fountain', [field]: 'Place du 8-Mai-1945' };

  expect(findUnsupportedYears('It recalls 1945.', { ...EVIDENCE, sight })).toEqual([]);
});
