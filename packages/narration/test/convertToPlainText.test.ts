import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToPlainText } from '../src/convertToPlainText';

test.each([
  ['emphasis', 'The **dome** is *very* _old_.', 'The dome is very old.'],
  ['emphasis without spaces', 'これは**「清水の舞台」**です。', 'これは「清水の舞台」です。'],
  ['unpaired emphasis', '**The dome is old.', 'The dome is old.'],
  ['adjacent emphasis', '__The__ _dome_', 'The dome'],
  ['a heading', '## The dome\nIt is old.', 'The dome\n\nIt is old.'],
  ['bullets', '- The dome\n* The door\n• The floor', 'The dome\n\nThe door\n\nThe floor'],
  ['a link', 'See [the dome](https://example.org).', 'See the dome.'],
  ['an image', 'Look up. ![dome](https://example.org/a.jpg)', 'Look up.'],
  ['a citation', 'It is old [1].', 'It is old.'],
  ['adjacent citations', 'It is old [1][2]. It is big [3, 4].', 'It is old. It is big.'],
  ['a link with parentheses', 'See [it](https://example.org/Pantheon_(Rome)).', 'See it.'],
  [
    'a link after brackets',
    'It is "olde [sic]". See [it](https://example.org).',
    'It is "olde [sic]". See it.',
  ],
  ['emphasis in parentheses', 'A novel (*1984*).', 'A novel (1984).'],
  ['a backslash escape', '1\\. Mai', '1. Mai'],
  ['a table', '| Year | Event |\n| :--- | --- |\n| 1731 | Fire |', 'Year, Event\n\n1731, Fire'],
  ['emoji', '🏛️ Look up ✨ at the dome. 👩🏽‍🎨', 'Look up at the dome.'],
  ['a code fence', '```text\nIt is old.\n```', 'It is old.'],
  ['a rule and a quote', 'Look.\n\n---\n\n> It is old.', 'Look.\n\nIt is old.'],
  ['HTML', '<p class="a">Arts &amp; <b>crafts</b>.</p><p>Old.<br>Big.</p>', 'Arts & crafts.\n\nOld.\n\nBig.'],
  ['an echoed prompt tag', '<narration>\nIt is old.\n</narration>', 'It is old.'],
  ['extra line breaks', ' One.\r\n\r\n\r\n  Two. \rThree.\n', 'One.\n\nTwo.\n\nThree.'],
])('removes %s', (_name, markup, expected) => {
  expect(convertToPlainText(markup)).toBe(expected);
});

test.each([
  '3. Mai 1945: Die Stadt ergab sich.',
  '1395~1398년에 지었고 1865~1868년에 중건했다.',
  'Besucher*innen sehen die Kuppel.',
  'Besucher*innen und Künstler*innen treffen sich hier.',
  'Der Saal misst 20*30 m, der Hof 40*50 m.',
  'Goethe (*1749, †1832) traf Schiller (*1759, †1805).',
  'Voici l`église et l`abbaye.',
  'It reads "Here lyes [sic] (in Latin) the king".',
  'M[arcus] Agrippa L[ucii] f[ilius] (son of Lucius) built this.',
  'The plaque reads [in Latin]: founded in 1701.',
  'Photo © 1999',
  '그림 <모나리자>를 보세요.',
  'It is < 5 m wide and > 40 m tall.',
  'Karl Schinkel (* 1781) und Ludwig Persius (* 1803) bauten es.',
  'It reads "M AGRIPPA L F CO[N]S[UL]".',
])('keeps prose that resembles markup: %s', (text) => {
  expect(convertToPlainText(text)).toBe(text);
});

test('keeps every word, whatever emphasis surrounds it', () => {
  const word = fc.constantFrom('dome', 'Straße', '清水寺', '1675', '10~20', "l'église", '<탑>');
  const marker = fc.constantFrom('', '*', '**', '***', '_', '__', '`');

  fc.assert(
    fc.property(fc.array(fc.tuple(word, marker)), (pairs) => {
      const markup = pairs.map(([text, mark]) => `${mark}${text}${mark}`).join(' ');
      expect(convertToPlainText(markup)).toBe(pairs.map(([text]) => text).join(' '));
    }),
    { seed: 1 },
  );
});
