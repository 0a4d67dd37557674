import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { findPagesInCircle } from '../../src/wikimedia/fallback/findPagesInCircle';
import { createDetailsApp, createTestWikimedia } from '../support/wikimedia/createTestWikimedia';

interface GeosearchResult {
  title: string;
  lat: number;
  lon: number;
  dist: number;
}

const PARIS = { lat: 48.8583, lng: 2.2945 };

/** Many recordings are in `formatversion=1`, which keys pages by id. Version 2 lists them. */
function readRecording(name: string) {
  const path = join(process.env.DATA_DIRECTORY ?? '', 'wikimedia', `${name}.json`);
  const { response } = JSON.parse(readFileSync(path, 'utf8'));
  if (response.query?.pages) response.query.pages = Object.values(response.query.pages);
  return response;
}

async function findRecordedArticle(name: string) {
  const { wikimedia, server } = await createTestWikimedia();
  server.setInterceptor(() => ({ body: readRecording(name) }));
  return wikimedia.wikipedia.findArticle({ language: 'en', title: 'Title' });
}

test.each(['error-invalid-coordinate', 'warning-only'])('treats %s as a failure', async (name) => {
  await expect(findRecordedArticle(name)).rejects.toMatchObject({ code: 'API_ERROR' });
});

test.each(['missing-page', 'invalid-title'])('finds no article in %s', async (name) => {
  expect(await findRecordedArticle(name)).toBeNull();
});

test.each(['disambiguation', 'redirect'])('finds no article in %s, even with an extract', async (name) => {
  const { wikimedia, server } = await createTestWikimedia();
  const body = readRecording(name);
  body.query.pages[0].extract = 'Text.';
  server.setInterceptor(() => ({ body }));

  expect(await wikimedia.wikipedia.findArticle({ language: 'en', title: 'Title' })).toBeNull();
});

test('reads a page that has neither an image nor coordinates', async () => {
  expect(await findRecordedArticle('page-without-image')).toMatchObject({
    imageFileName: null,
    coordinates: null,
  });
});

test.each([
  ['Washington', { lat: 38.8895, lng: -77.0353 }, 1],
  ['Baltimore', { lat: 39.2976, lng: -76.6157 }, 0],
])('gives the Washington Monument in %s at %j %i sources', async (_city, point, expectedCount) => {
  const article = { language: 'en', title: 'Washington Monument' };
  const { getDetails, server } = await createDetailsApp({
    record: { ...point, category: 'monument', article },
  });
  server.setInterceptor(() => ({ body: readRecording('extract-washington-monument') }));

  const { sources, isPartial } = await getDetails();

  expect([sources.length, isPartial]).toEqual([expectedCount, false]);
});

test('returns a short article whole', async () => {
  const article = { language: 'en', title: 'Panagia tou Kastrou' };
  const page = readRecording('extracts-rhodes').query.pages.find(
    ({ title }: typeof article) => title === article.title,
  );
  const { getDetails, server } = await createDetailsApp({ record: { lat: 36.445, lng: 28.2275, article } });
  server.setInterceptor(() => ({ body: { query: { pages: [page] } } }));

  const { sources } = await getDetails();

  expect(sources[0].text.split(/\s+/)).toEqual(page.extract.trim().split(/\s+/));
});

test('reduces a very long article to whole paragraphs: its lead, then its history', async () => {
  const body = readRecording('extract-full-new-york-city');
  const { extract } = body.query.pages[0];
  const { getDetails, server } = await createDetailsApp({
    entities: [{ id: 'Q60' }],
    pages: [{ language: 'en', title: 'New York City', wikidataId: 'Q60' }],
  });
  server.setInterceptor(({ site }) => (site === 'en' ? { body } : undefined));

  const [{ text }] = (await getDetails({ id: 'wikidata:Q60' })).sources;

  expect(text.length).toBeGreaterThan(5_000);
  expect(text.length).toBeLessThanOrEqual(6_000);
  expect(text).toMatch(/^New York, often.*pre-Columbian/s);
  expect(extract.split(/\s*\n\s*/)).toEqual(expect.arrayContaining(text.split('\n\n')));
  expect(text).not.toContain('==');
});

describe('the entity of the Eiffel Tower', () => {
  const replayEntity = ({ parameters }: { parameters: Record<string, string> }) =>
    parameters.ids === 'Q243' ? { body: readRecording('wikidata-Q243') } : undefined;

  test('supplies the description, the dates and the current height', async () => {
    const { getDetails, server } = await createDetailsApp();
    server.setInterceptor(replayEntity);

    expect((await getDetails({ id: 'wikidata:Q243' })).facts).toEqual([
      { name: 'short description', value: 'tower located on the Champ de Mars in Paris, France' },
      { name: 'inception', value: '1887-01-28' },
      { name: 'opening date', value: '1889-03-31, 1889-05-15' },
      { name: 'height', value: '330 m' },
    ]);
  });

  test("leads to the article in the user's language", async () => {
    const { getDetails, server } = await createDetailsApp({
      record: { ...PARIS, category: 'landmark', wikidataId: 'Q243' },
      pages: [{ language: 'nl', title: 'Eiffeltoren', extract: 'Een toren.', wikidataId: 'Q243' }],
    });
    server.setInterceptor(replayEntity);

    expect((await getDetails({ language: 'nl' })).sources).toMatchObject([{ title: 'Eiffeltoren' }]);
  });

  test('is a landmark of the fallback, with translated names', async () => {
    const { placeProvider, server } = await createTestWikimedia({
      pages: [{ language: 'fr', title: 'Tour Eiffel', coordinates: PARIS, wikidataId: 'Q243' }],
    });
    server.setInterceptor(replayEntity);

    const [tower] = await placeProvider.findNearby({ ...PARIS, radius: 1_500, limit: 40, language: 'de' });

    expect(tower).toMatchObject({
      category: 'landmark',
      names: { local: 'Tour Eiffel', de: 'Eiffelturm', zh: '埃菲尔铁塔' },
    });
    expect(tower.prominence).toBeGreaterThan(0.9);
  });
});

test.each([
  ['geosearch-quebec-fr', 1_500, 'fr', { lat: 46.8139, lng: -71.208 }],
  ['geosearch-quebec-fr', 10_000, 'fr', { lat: 46.8139, lng: -71.208 }],
  ['geosearch-washington', 500, 'en', { lat: 38.88944, lng: -77.03528 }],
  ['geosearch-rhodes', 1_000, 'el', { lat: 36.4455, lng: 28.224 }],
])('finds through grid cells what %s lists within %i m', async (name, radius, language, center) => {
  const results: GeosearchResult[] = readRecording(name).query.geosearch;
  const { wikimedia } = await createTestWikimedia({
    pages: results.map(({ title, lat, lon }) => ({ language, title, coordinates: { lat, lng: lon } })),
  });

  const pages = await findPagesInCircle(wikimedia.wikipedia, { ...center, radius });

  const expectedTitles = results.filter(({ dist }) => dist <= radius).map(({ title }) => title);
  expect(pages.map(({ title }) => title).sort()).toEqual(expectedTitles.sort());
});

test('reads the license of each recorded file', async () => {
  const { wikimedia, server } = await createTestWikimedia();
  const { pages } = readRecording('imageinfo-india').query;
  server.setInterceptor(({ parameters }) => ({
    body: { query: { pages: pages.filter(({ title }) => title === parameters.titles) } },
  }));

  const credits = await Promise.all(
    pages.map(({ title }) => wikimedia.commons.findCredit(title.replace('File:', ''))),
  );

  expect(credits.map((credit) => credit?.license)).toEqual([
    undefined,
    'Public domain',
    'CC BY-SA 3.0',
    'Public domain',
    'CC BY-SA 3.0',
    'CC BY-SA 4.0',
  ]);
});

test('downloads a recorded file that is 394 pixels wide at 330', async () => {
  const { wikimedia, server } = await createTestWikimedia({ images: [{ fileName: 'Castle.jpg' }] });
  const [recordedFile] = readRecording('imageinfo-sights-trimmed').query.pages[0].imageinfo;
  server.setInterceptor(({ site, parameters }) => {
    if (site === 'thumbnail') return undefined;
    const thumburl = `${server.origin}/thumbnail?file=Castle.jpg&width=${parameters.iiurlwidth}`;
    return { body: { query: { pages: [{ imageinfo: [{ ...recordedFile, thumburl }] }] } } };
  });

  await wikimedia.commons.findImage('Castle.jpg');

  expect(server.requests.at(-1)).toMatchObject({ site: 'thumbnail', parameters: { width: '330' } });
});
