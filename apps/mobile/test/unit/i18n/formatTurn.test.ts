import { createI18n } from '../../../src/i18n/createI18n';
import { formatTurn } from '../../../src/i18n/formatTurn';

test.each([
  ['en', 'back', null, null, 'Turn back.'],
  ['en', 'left', 'Neue Wache', null, 'At Neue Wache, turn left.'],
  ['en', 'right', 'Neue Wache', 'Unter den Linden', 'At Neue Wache, turn right onto Unter den Linden.'],
  ['de', 'left', null, 'Unter den Linden', 'Links abbiegen, weiter über Unter den Linden.'],
  ['ja', 'right', '八坂神社', '四条通', '八坂神社のところで右に曲がって、四条通を進んでください。'],
  ['ko', 'left', '광화문', null, '광화문에서 왼쪽으로 도세요.'],
])('words a turn in %s: %s at %s onto %s', (language, turnDirection, sightName, streetName, expectedText) => {
  expect(formatTurn(createI18n('fr'), { turnDirection, sightName, streetName }, language)).toBe(expectedText);
});
