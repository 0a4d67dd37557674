import { expect, test } from 'vitest';
import { parseEvaluationOptions } from '../../eval/parseEvaluationOptions';

test('defaults to all languages on the development server', () => {
  expect(parseEvaluationOptions([])).toEqual({
    url: 'http://localhost:3000',
    languages: ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'zh', 'ja', 'ko'],
    length: 'standard',
  });
});

test('accepts language codes with spaces and capitals', () => {
  expect(parseEvaluationOptions(['--languages', 'DE, ja']).languages).toEqual(['de', 'ja']);
});

test.each([
  ['--languages', 'sv', /^--languages: .*, received "sv"$/],
  ['--length', 'long', /^--length: .*, received "long"$/],
  ['--url', 'localhost:3000', /^--url: .*, received "localhost:3000"$/],
])('names the option and the value when %s is %s', (option, value, expectedMessage) => {
  expect(() => parseEvaluationOptions([option, value])).toThrow(expectedMessage);
});
