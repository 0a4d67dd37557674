import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToPlainText } from '../src/plain-text/convertToPlainText';

test.each([
  ['emphasis', 'The **dome** is *very* _old_.', 'The dome is very old.'],
  ['emphasis without spaces', 'これは**「清水の舞台」**です。', 'これは「清水の舞台」です。'],
  ['unpaired emphasis', '**The dome is old.', 'The dome is old.'],
  ['triple emphasis without spaces', 'これは***「舞台」***です。', 'これは「舞台」です。'],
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
  ['echoed prompt data', '<sight>\nName: Gate\nCoordinates: 1, 2\n</sight>\nIt is old.', 'It is old.'],
  ['an unclosed prompt tag', '<sight>\nIt is old.', 'It is old.'],
  ['program code', '```python\nimport json\n```\nIt is old.', 'It is old.'],
  ['extra line breaks', ' One.\r\n\r\n\r\n  Two. \rThree.\n', 'One.\n\nTwo.\n\nThree.'],
  ['entities', 'It is 26&nbsp;m tall &mdash; caf&#233;.', 'It is 26\u00A0m tall — café.'],
  ['a citation range', 'It opened in 1791.[1-3] It is old.', 'It opened in 1791. It is old.'],
  [
    'citations in lenticular brackets',
    '古い寺です【1】。大きいです【4:0†source】。',
    '古い寺です。大きいです。',
  ],
  ['a linked citation', 'It is old [1](https://example.org).', 'It is old.'],
  ['a formula', 'It spans $43.3\\,\\text{m}$ inside.', 'It spans 43.3 m inside.'],
  [
    'a formula with symbols',
    'It is \\(20 \\times 30\\) m and leans $4^\\circ$.',
    'It is 20 × 30 m and leans 4°.',
  ],
  ['an emoji in text style', '🏛 Look up.', 'Look up.'],
  ['a bare URL', 'It is old. https://example.org/Pantheon_(Rome) It is big.', 'It is old. It is big.'],
  ['a URL in parentheses', 'It is old (https://example.org/a?b=1).', 'It is old.'],
  ['parentheses without a word', 'The church (, ) is new.', 'The church is new.'],
  ['a URL before Japanese', '古い寺ですhttps://example.org。大きいです。', '古い寺です。大きいです。'],
  [
    'an HTML table',
    '<table>\n  <tr>\n    <th>Year</th>\n    <th>Event</th>\n  </tr>\n  <tr><td>1731</td><td>Fire</td></tr>\n</table>',
    'Year, Event\n\n1731, Fire',
  ],
  ['Markdown inside HTML', '<div>\nThe **dome**.\n</div>', 'The dome.'],
  [
    'hard wrapping',
    'The dome was\nbuilt by Rome.\nIt is  \nold.\n\nLook up.',
    'The dome was built by Rome. It is old.\n\nLook up.',
  ],
  ['hard wrapping after an abbreviation', 'It faces St.\nPeter.', 'It faces St. Peter.'],
  ['hard wrapping in Japanese', 'この寺は、\nとても古\nいです。', 'この寺は、とても古いです。'],
  ['a bold title', '**The dome**\nIt is old.', 'The dome\n\nIt is old.'],
  ['the numbers of a list', '1. Look up.\n2. Walk on.\n   - Slowly.', 'Look up.\n\nWalk on.\n\nSlowly.'],
  ['full-width citations', '很老［2］。很大【1，2】。很高【注1】。', '很老。很大。很高。'],
  ["Wikipedia's notes", 'Old.[a] Big.[note 1] Tall.[123][citation needed]', 'Old. Big. Tall.'],
  ['a list of citations', 'It is old [1], \\[2\\], [[3]](https://example.org).', 'It is old.'],
  ['a superscript citation', 'Since 1791<sup>1</sup> it has 20 m<sup>2</sup>.', 'Since 1791 it has 20 m2.'],
  ['a footnote', 'It is old.[^age]\n\n[^age]: Wikipedia, Pantheon.', 'It is old.'],
  ['a formula with spaces', 'It spans $ 43.3 \\text{ m} $.', 'It spans 43.3 m.'],
  ['displayed formulas', 'It is\n$$\n43\\,\\text{m}\n$$\nby \\[9\\,\\text{m}\\].', 'It is 43 m by 9 m.'],
  ['a URL with a Korean path', '큽니다. https://ko.wikipedia.org/wiki/경복궁 보세요.', '큽니다. 보세요.'],
  ['an emoji before a period', 'Mira la cúpula 🏛.', 'Mira la cúpula.'],
  ['a table without a header', '| 1731 | Fire |\n| 1800 | Flood |', '1731, Fire\n\n1800, Flood'],
  ['unclosed HTML', '<TABLE><TR><TD>1731<TD><b>Fire</TABLE>', '1731, Fire'],
  ['the reading of a Japanese word', '<ruby>金閣<rt>きんかく</rt></ruby>です。', '金閣です。'],
  ['hard wrapping after a hyphen', 'Voici Notre-\nDame.', 'Voici Notre-Dame.'],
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
  'She left the 5* hotel for a 3* inn.',
  'It is listed at Grade II*.',
  'It reads <<pax>>.',
  '그림 <Mona Lisa>를 보세요.',
  'It costs $5, or US$10 with the tower.',
  'Voici la <<Table ronde>>.',
  '>>Friede<< steht über dem Tor.',
  '시인 <Li Bai>를 보세요.',
  '5*ホテルと4*ホテルがあります。',
  'Un hôtel *** et un hôtel **** se font face.',
  'The * marks a birth.',
  '【1603年】江戸幕府が開かれました。',
])('keeps prose that resembles markup: %s', (text) => {
  expect(convertToPlainText(text)).toBe(text);
});

test('does not join an unmarked heading to its paragraph', () => {
  const paragraph = 'Look up at the dome. '.repeat(6).trim();

  expect(convertToPlainText(`The Pantheon\n${paragraph}`)).toBe(`The Pantheon\n\n${paragraph}`);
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

test('restores a sentence that is wrapped at any of its spaces', () => {
  const words = 'In 1791 the King of Prussia opened the gate, which is 26 m tall.'.split(' ');
  const separators = fc.array(fc.constantFrom(' ', '\n', ' \r\n'), { minLength: words.length });

  fc.assert(
    fc.property(separators, (spaces) => {
      const wrappedText = words.map((word, index) => word + spaces[index]).join('');
      expect(convertToPlainText(wrappedText)).toBe(words.join(' '));
    }),
    { seed: 1 },
  );
});

test('returns trimmed paragraphs for any mix of markup', () => {
  const fragment = fc.constantFrom(
    ...'*_`~[]()<>|#$\\&-\t\n ',
    '```',
    '<td>',
    '</td>',
    '1. ',
    'dome',
    '寺。',
  );

  fc.assert(
    fc.property(fc.string({ unit: fragment, size: 'medium' }), (markup) => {
      expect(convertToPlainText(markup)).not.toMatch(/^\s|\s$|\t| \n|\n |\n{3}|[^\n]\n[^\n]/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
