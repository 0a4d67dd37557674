import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readArticleCases } from '../../eval/readArticleCases';

async function writeArticles(articles) {
  const directory = await mkdtemp(join(tmpdir(), 'articles-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'articles.json');
  await writeFile(path, JSON.stringify(articles));
  return path;
}

test("tells an article in its language, from the server's excerpt", async () => {
  const text = 'Ein Tor.\n== Weblinks ==\nEine Seite.';
  const path = await writeArticles([{ title: 'Salztor', language: 'de', text, kind: 'famous', lat: null }]);

  expect(await readArticleCases(path)).toMatchObject([
    {
      kind: 'famous',
      language: 'de',
      sight: { name: 'Salztor' },
      material: { sources: [{ text: 'Ein Tor.' }] },
    },
  ]);
});

test('names the field that an article lacks', async () => {
  const path = await writeArticles([{ title: 'Salztor', language: 'de' }]);

  await expect(readArticleCases(path)).rejects.toThrow('[0].text');
});
