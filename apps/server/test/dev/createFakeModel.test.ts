import { expect, test } from 'vitest';
import { createFakeModel } from '../../dev/createFakeModel';

test.each([
  ['Write in Japanese, whatever language the data is in.', 'これは開発サーバーのサンプルテキストです。'],
  ['Write in Chinese (simplified characters).', '这是来自开发服务器的示例文本。'],
  ['Write in German.', 'Dies ist ein Beispieltext'],
  ['You are a guide.', 'This is sample text'],
])('answers "%s" with "%s"', async (system, expectedText) => {
  const prompt = { system, user: 'The plaque is in English.' };

  expect(await createFakeModel().generateText(prompt, new AbortController().signal)).toContain(expectedText);
});
