import { parseQuestion } from '../../../src/domain/followUp';

test.each([
  ['surrounding whitespace', '  Who built it?\n', 'Who built it?'],
  ['ideographic spaces', '\u3000誰？\u3000', '誰？'],
  ['a decomposed accent', 'Que\u0301?', 'Qué?'],
  ['300 characters after trimming', ` ${'a'.repeat(300)} `, 'a'.repeat(300)],
])('accepts a question with %s', (_name, input, expected) => {
  expect(parseQuestion(input)).toBe(expected);
});

test.each([
  ['an empty question', ''],
  ['whitespace', ' \t\n\u00a0'],
  ['invisible characters', '\u200b\u200d'],
  ['301 characters', 'a'.repeat(301)],
])('rejects %s', (_name, input) => {
  expect(parseQuestion(input)).toBeNull();
});
