import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createDetailsApp, ROME } from '../support/wikimedia/createTestWikimedia';
import {
  createClaim,
  createCoordinatesValue,
  createItemClaims,
} from '../support/wikimedia/wikimediaFixtures';

const PARIS = { lat: 48.8462, lng: 2.3461 };
const FULL_TEXT = 'A paragraph of an article that is not a stub.\n'.repeat(200);
const PANTHEON = { language: 'en', title: 'Pantheon' };

/** Creates an app whose sight is the item Q1, with one article per edition. */
function createItemApp(extracts: Record<string, string>) {
  return createDetailsApp({
    record: { wikidataId: 'Q1' },
    entities: [{ id: 'Q1' }],
    pages: Object.entries(extracts).map(([language, extract]) => ({
      language,
      title: 'Pantheon',
      extract,
      wikidataId: 'Q1',
    })),
  });
}

describe('the identity of the article', () => {
  const pages = [
    { language: 'en', title: 'Pantheon, Rome', extract: 'A Roman temple.', coordinates: ROME },
    { language: 'en', title: 'Panthéon', extract: 'A mausoleum in Paris.', coordinates: PARIS },
  ];

  test.each([
    [ROME, 'Pantheon, Rome', 'A Roman temple.', 'https://en.wikipedia.org/wiki/Pantheon,_Rome'],
    [PARIS, 'Panthéon', 'A mausoleum in Paris.', 'https://en.wikipedia.org/wiki/Panth%C3%A9on'],
  ])('tells the sight at %j from its own article, %s', async (point, title, text, url) => {
    const { getDetails } = await createDetailsApp({
      pages,
      record: { ...point, article: { language: 'en', title } },
    });

    expect((await getDetails()).sources).toEqual([
      { title, url, language: 'en', license: 'CC BY-SA 4.0', text },
    ]);
  });

  test('rejects the title of a place of the same name in another city', async () => {
    const { getDetails } = await createDetailsApp({
      pages,
      record: { article: { language: 'en', title: 'Panthéon' } },
    });

    expect(await getDetails()).toMatchObject({ sources: [], isPartial: false });
  });

  test('rejects the Wikidata item of a place of the same name in another city', async () => {
    const { getDetails } = await createDetailsApp({
      record: { wikidataId: 'Q1' },
      entities: [{ id: 'Q1', claims: { P625: [createClaim(createCoordinatesValue(PARIS))] } }],
      pages: [{ ...PANTHEON, extract: 'In Paris.', wikidataId: 'Q1' }],
    });

    expect(await getDetails()).toMatchObject({ sources: [], isPartial: false });
  });

  test('follows a redirect to the renamed article', async () => {
    const { getDetails } = await createDetailsApp({
      record: { article: PANTHEON },
      pages: [...pages, { ...PANTHEON, redirectTarget: 'Pantheon, Rome' }],
    });

    expect((await getDetails()).sources).toMatchObject([{ title: 'Pantheon, Rome' }]);
  });

  test.each([
    ['a redirect to a section', { redirectTarget: 'Pantheon, Rome#Tombs' }],
    ['a disambiguation page', { extract: 'It may refer to:', coordinates: ROME, isDisambiguation: true }],
    ['an article without coordinates', { extract: 'A set of gods.' }],
    ["the surrounding town's article", { extract: 'A city.', coordinates: ROME, wikidataId: 'Q220' }],
  ])('rejects %s', async (_description, page) => {
    const { getDetails } = await createDetailsApp({
      record: { article: PANTHEON },
      pages: [...pages, { ...PANTHEON, ...page }],
      entities: [{ id: 'Q220', claims: { P31: createItemClaims('Q515') } }],
    });

    expect(await getDetails()).toMatchObject({ sources: [], isPartial: false });
  });

  test('accepts the article of an inhabited fortress', async () => {
    const { getDetails } = await createDetailsApp({
      record: { names: { local: 'La Rocca' }, category: 'castle', wikidataId: 'Q1' },
      entities: [{ id: 'Q1', labels: { it: 'la Rocca' }, claims: { P31: createItemClaims('Q532') } }],
      pages: [{ language: 'it', title: 'La Rocca', extract: 'Un borgo fortificato.', wikidataId: 'Q1' }],
    });

    expect((await getDetails()).sources).toMatchObject([{ title: 'La Rocca' }]);
  });

  test('takes no article for its name alone', async () => {
    const { getDetails } = await createDetailsApp({
      pages: [{ ...PANTHEON, extract: 'A set of gods.' }],
    });

    expect(await getDetails()).toMatchObject({
      facts: [],
      sources: [],
      photo: null,
      outline: null,
      isPartial: false,
    });
  });
});

describe('the language of the article', () => {
  test.each([
    ["the user's language", { de: FULL_TEXT, it: FULL_TEXT, en: FULL_TEXT }, 'de'],
    ['the only article, in the local language', { it: 'Un tempio.' }, 'it'],
    ['the local article over a stub', { de: 'Ein Tempel.', it: FULL_TEXT, en: FULL_TEXT }, 'it'],
    ['the English article over two stubs', { de: 'Ein Tempel.', it: 'Un tempio.', en: FULL_TEXT }, 'en'],
    ["the user's language among similar stubs", { de: 'Ein Tempel.', en: 'A big temple.' }, 'de'],
    ['any edition when no preferred one has an article', { pl: 'Świątynia.' }, 'pl'],
  ])('gives a German user %s', async (_description, extracts, expectedLanguage) => {
    const { getDetails } = await createItemApp(extracts);

    expect((await getDetails({ language: 'de' })).sources).toMatchObject([{ language: expectedLanguage }]);
  });

  test('does not take 400 Japanese characters for a stub', async () => {
    const { getDetails } = await createItemApp({ ja: '古代の神殿です。'.repeat(50), it: FULL_TEXT });

    expect((await getDetails({ language: 'ja' })).sources).toMatchObject([{ language: 'ja' }]);
  });

  test('asks for Simplified Chinese', async () => {
    const { getDetails, server } = await createItemApp({ zh: '神庙。' });

    await getDetails({ language: 'zh' });

    expect(server.requests.find(({ site }) => site === 'zh')?.parameters.variant).toBe('zh-cn');
  });

  test("finds the user's language from an English title", async () => {
    const { getDetails } = await createDetailsApp({
      record: { article: PANTHEON },
      entities: [{ id: 'Q1' }],
      pages: [
        { ...PANTHEON, extract: FULL_TEXT, coordinates: ROME, wikidataId: 'Q1' },
        { language: 'fr', title: 'Panthéon (Rome)', extract: FULL_TEXT, wikidataId: 'Q1' },
      ],
    });

    expect((await getDetails({ language: 'fr' })).sources).toMatchObject([{ title: 'Panthéon (Rome)' }]);
  });
});

describe("a memorial's subject", () => {
  const subjectPage = { language: 'en', title: 'Subject', extract: FULL_TEXT, wikidataId: 'Q2' };

  test('marks the article as being about the subject', async () => {
    const { getDetails } = await createDetailsApp({
      record: { category: 'monument', subject: { wikidataId: null, article: subjectPage } },
      pages: [subjectPage],
    });

    expect((await getDetails()).sources).toMatchObject([{ title: 'Subject', isAboutSubject: true }]);
  });

  test.each([
    ['a person', { P31: createItemClaims('Q5') }],
    ['an aircraft type', { P279: createItemClaims('Q3') }],
    [
      'a battle at that place',
      { P31: createItemClaims('Q178561'), P625: [createClaim(createCoordinatesValue(ROME))] },
    ],
  ])("treats %s that is linked as the sight's own item as its subject", async (_description, claims) => {
    const { getDetails } = await createDetailsApp({
      record: { category: 'monument', wikidataId: 'Q2' },
      entities: [{ id: 'Q2', claims }],
      pages: [{ ...subjectPage, imageFileName: 'Subject.jpg' }],
      images: [{ fileName: 'Subject.jpg' }],
    });

    expect(await getDetails()).toMatchObject({ sources: [{ isAboutSubject: true }], photo: null });
  });

  test("shares the 6,000 characters with the memorial's own article", async () => {
    const { getDetails } = await createDetailsApp({
      record: { wikidataId: 'Q1', subject: { wikidataId: 'Q2', article: null } },
      entities: [{ id: 'Q1' }, { id: 'Q2' }],
      pages: [subjectPage, { language: 'en', title: 'Memorial', extract: FULL_TEXT, wikidataId: 'Q1' }],
    });

    const { sources } = await getDetails();

    expect(sources).toMatchObject([{ title: 'Memorial' }, { title: 'Subject', isAboutSubject: true }]);
    expect(sumBy(sources, ({ text }: { text: string }) => text.length)).toBeLessThanOrEqual(6_000);
  });
});
