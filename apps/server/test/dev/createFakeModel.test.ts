import { buildFollowUpPrompt, buildNarrationPrompt } from '@tour-guide/narration';
import { expect, test } from 'vitest';
import { createFakeModel } from '../../dev/createFakeModel';

const SOURCE = { title: 'Salt Gate', language: 'en', text: 'The gate is < 5 m wide.\n\nIt is old.' };
const SUBJECT_SOURCE = { title: 'Salt', language: 'en', text: 'Salt is a mineral.', isAboutSubject: true };
const INPUT = {
  sight: { id: 'osm:w1', name: 'Salt Gate', category: 'landmark', lat: 1, lng: 2, prominence: 0.5 },
  language: 'en',
  length: 'standard',
  facts: [],
  sources: [SOURCE, SUBJECT_SOURCE],
};

function generateText(prompt) {
  return createFakeModel().generateText(prompt, new AbortController().signal);
}

test.each([
  ['Write in Japanese, whatever language the data is in.', 'これは開発サーバーのサンプルテキストです。'],
  ['Write in Chinese (simplified characters).', '这是来自开发服务器的示例文本。'],
  ['Write in German.', 'Dies ist ein Beispieltext'],
  ['You are a guide.', 'This is sample text'],
])('answers "%s" with "%s"', async (system, expectedText) => {
  const prompt = { system, user: 'The plaque is in English.' };

  expect(await generateText(prompt)).toContain(expectedText);
});

test.each([
  ['en', 'No language model is connected, so here is the opening of the article on this sight.'],
  ['ja', '言語モデルが接続されていないため、この場所の記事の冒頭をお読みします。'],
])("reads the sight's own article after a notice in %s", async (language, expectedNotice) => {
  expect(await generateText(buildNarrationPrompt({ ...INPUT, language }))).toBe(
    `${expectedNotice}\n\nThe gate is < 5 m wide.\n\nIt is old.`,
  );
});

test('reads only the opening of a long article', async () => {
  const sources = [{ ...SOURCE, text: `It is a gate.\n\n${'It is old. '.repeat(200)}` }];

  expect(await generateText(buildNarrationPrompt({ ...INPUT, sources }))).toMatch(/It is a gate\.$/);
});

test.each([
  ['a sight with no article of its own', buildNarrationPrompt({ ...INPUT, sources: [SUBJECT_SOURCE] })],
  [
    'a question',
    buildFollowUpPrompt(
      { ...INPUT, narration: 'Look.', followUps: [] },
      { question: 'Why?', currentSentence: null },
    ),
  ],
])('answers %s with sample text', async (_description, prompt) => {
  expect(await generateText(prompt)).toContain('This is sample text');
});
