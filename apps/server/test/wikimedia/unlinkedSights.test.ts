import { expect, test } from 'vitest';
import { getPosition } from '../catalog/catalogFixtures';
import { createDetailsApp, ROME } from '../support/wikimedia/createTestWikimedia';
import { createPlaceFixtures } from '../support/wikimedia/wikimediaFixtures';

const CLASS_IDS = { bridge: 'Q12280', building: 'Q41176', church: 'Q16970', street: 'Q79007' };
const BRIDGE = { names: { local: 'Ponte Rotto' }, category: 'bridge' } as const;

function createArticle(overrides = {}) {
  return {
    language: 'it',
    title: 'Ponte Rotto',
    extract: 'Un ponte.',
    coordinates: getPosition(20, 0, ROME),
    classIds: [CLASS_IDS.bridge],
    ...overrides,
  };
}

async function findSourceTitles(record, articles) {
  const { getDetails } = await createDetailsApp({ record, ...createPlaceFixtures(articles) });
  return (await getDetails()).sources.map(({ title }) => title);
}

test.each([
  { match: 'its title', article: { title: 'Ponte Rotto' } },
  { match: 'its title without the qualifier', article: { title: 'Ponte rotto (Roma)' } },
  { match: "its item's label", article: { title: 'Ponte Emilio', labels: { en: 'Ponte Rotto' } } },
])('finds the article of an unlinked sight by $match', async ({ article }) => {
  expect(await findSourceTitles(BRIDGE, [createArticle(article)])).toEqual([article.title]);
});

test('says that a sight has a source once its article is found', async () => {
  const { getDetails } = await createDetailsApp({
    record: BRIDGE,
    ...createPlaceFixtures([createArticle()]),
  });

  expect((await getDetails()).place.hasSource).toBe(true);
});

test('finds the article on the building of a museum', async () => {
  const museum = { names: { local: 'Palazzo Braschi' }, category: 'museum' };
  const article = createArticle({ title: 'Palazzo Braschi', classIds: [CLASS_IDS.building] });

  expect(await findSourceTitles(museum, [article])).toEqual(['Palazzo Braschi']);
});

test('finds an article by its title behind many nearer ones', async () => {
  const nearerArticles = Array.from({ length: 30 }, (_, index) =>
    createArticle({ title: `Casa ${index}`, coordinates: ROME }),
  );

  expect(await findSourceTitles(BRIDGE, [...nearerArticles, createArticle()])).toEqual(['Ponte Rotto']);
});

test.each([
  { reason: 'has another name', articles: [{ title: 'Ponte Palatino' }] },
  { reason: 'has a longer name', articles: [{ title: 'Ponte Rotto Nuovo' }] },
  { reason: 'is 400 m away', articles: [{ coordinates: getPosition(400, 0, ROME) }] },
  { reason: 'describes a street', articles: [{ classIds: [CLASS_IDS.street] }] },
  { reason: 'describes another kind of sight', articles: [{ classIds: [CLASS_IDS.church] }] },
  { reason: 'is one of two', articles: [{ title: 'Ponte Rotto (nord)' }, { title: 'Ponte Rotto (sud)' }] },
])('takes no article that $reason', async ({ articles }) => {
  expect(await findSourceTitles(BRIDGE, articles.map(createArticle))).toEqual([]);
});

test("takes no article that only a translation of the sight's name leads to", async () => {
  const wing = { names: { local: 'Ala Nord', es: 'Palacio Braschi' }, category: 'museum' };
  const labels = { es: 'Palacio Braschi' };
  const article = createArticle({ title: 'Palazzo Braschi', labels, classIds: [CLASS_IDS.building] });

  expect(await findSourceTitles(wing, [article])).toEqual([]);
});

test('does not search for a plaque', async () => {
  const { getDetails, server } = await createDetailsApp({ record: { category: 'plaque' } });

  await getDetails();

  expect(server.requests).toEqual([]);
});

test('repeats no request when the sight is opened again', async () => {
  const { getDetails, server } = await createDetailsApp({
    record: BRIDGE,
    ...createPlaceFixtures([createArticle()]),
  });
  await getDetails();
  server.requests.length = 0;

  await getDetails();

  expect(server.requests).toEqual([]);
});

test('marks the details as partial when the search fails', async () => {
  const { getDetails, server } = await createDetailsApp({ record: BRIDGE });
  server.setInterceptor(() => 'server-error');

  expect(await getDetails()).toMatchObject({ sources: [], isPartial: true });
});
