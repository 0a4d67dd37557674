import { expect, test } from 'vitest';
import { createDetailsApp, ROME } from '../support/wikimedia/createTestWikimedia';

const PANTHEON = {
  language: 'it',
  title: 'Pantheon (Roma)',
  extract: 'Un tempio.',
  coordinates: ROME,
  wikidataId: 'Q1',
};

test.each([
  ['only a title', null],
  ['a title and a Wikidata id', 'Q1'],
])('keeps the article of a sight with %s when Wikidata fails', async (_description, wikidataId) => {
  const { getDetails, server } = await createDetailsApp({
    record: { wikidataId, article: PANTHEON },
    pages: [PANTHEON],
  });
  server.setInterceptor(({ site }) => (site === 'wikidata' ? 'server-error' : undefined));

  expect(await getDetails()).toMatchObject({ sources: [{ text: 'Un tempio.' }], isPartial: true });
});

test('keeps the article when Wikidata hangs', async () => {
  const { getDetails, server, wikimedia } = await createDetailsApp({
    record: { wikidataId: 'Q1', article: PANTHEON },
    pages: [PANTHEON],
    timeoutMs: 20,
  });
  // A cached article arrives within the timeout on any machine.
  await wikimedia.wikipedia.findArticle(PANTHEON);
  server.setInterceptor(() => 'hang');

  expect(await getDetails()).toMatchObject({ sources: [{ text: 'Un tempio.' }], isPartial: true });
});

test("keeps the article on a memorial's subject when Wikidata fails", async () => {
  const page = { language: 'en', title: 'Hadrian', extract: 'An emperor.', wikidataId: 'Q2' };
  const { getDetails, server } = await createDetailsApp({
    record: { subject: { wikidataId: 'Q2', article: page } },
    pages: [page],
  });
  server.setInterceptor(({ site }) => (site === 'wikidata' ? 'server-error' : undefined));

  expect((await getDetails()).sources).toMatchObject([{ title: 'Hadrian', isAboutSubject: true }]);
});

test.each([
  ['has no coordinates', { coordinates: undefined }],
  ['is about a place of the same name in Paris', { coordinates: { lat: 48.8462, lng: 2.3461 } }],
  ['belongs to another item', { wikidataId: 'Q2' }],
  ["lacks the sight's name in its title", { title: 'Roma' }],
])('drops an article that %s when Wikidata fails', async (_description, overrides) => {
  const page = { ...PANTHEON, ...overrides };
  const { getDetails, server } = await createDetailsApp({
    record: { wikidataId: 'Q1', article: page },
    pages: [page],
  });
  server.setInterceptor(({ site }) => (site === 'wikidata' ? 'server-error' : undefined));

  expect(await getDetails()).toMatchObject({ sources: [], isPartial: true });
});
