import { noop } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { CatalogPlace } from '../../src/catalog/catalogTypes';
import { registerDetailsRoutes } from '../../src/features/details/registerDetailsRoutes';
import { createHttpServer } from '../../src/http/HttpServer';
import { createLogger } from '../../src/http/Logger';
import {
  createDetailsApp,
  createSightRecord,
  EMPTY_NARRATION_READER,
  ROME,
} from '../support/wikimedia/createTestWikimedia';
import { FAILURE_MODES } from '../support/wikimedia/startWikimediaServer';
import {
  createClaim,
  createItemClaims,
  createCoordinatesValue,
  createStringValue,
} from '../support/wikimedia/wikimediaFixtures';

const MAP_DATA: Pick<CatalogPlace, 'facts' | 'outline'> = {
  facts: [{ name: 'inscription', value: 'To the fallen' }],
  outline: [
    [12.476, 41.898],
    [12.477, 41.898],
    [12.477, 41.899],
    [12.476, 41.898],
  ],
};

const FAMOUS_SIGHT = {
  record: { ...MAP_DATA, wikidataId: 'Q1' },
  pages: [{ language: 'en', title: 'Pantheon', extract: 'A temple. '.repeat(200), wikidataId: 'Q1' }],
  entities: [
    { id: 'Q1', claims: { P84: createItemClaims('Q2'), P18: [createClaim(createStringValue('Front.jpg'))] } },
    { id: 'Q2', labels: { en: 'Apollodorus' }, claims: { P31: createItemClaims('Q5') } },
  ],
  images: [{ fileName: 'Front.jpg' }],
};

test('serves a wikidata: id without map data', async () => {
  const { getDetails } = await createDetailsApp(FAMOUS_SIGHT);

  expect(await getDetails({ id: 'wikidata:Q1' })).toMatchObject({
    facts: [{ name: 'architect', value: 'Apollodorus' }],
    sources: [{ title: 'Pantheon' }],
    photo: { author: 'Sample author' },
    outline: null,
    isPartial: false,
  });
});

test('names a sight of the catalog in the requested language', async () => {
  const { getDetails } = await createDetailsApp({
    record: { names: { local: 'Pantheon', ja: 'パンテオン' } },
  });

  expect((await getDetails({ language: 'ja' })).place).toMatchObject({
    id: 'osm:w1',
    name: 'パンテオン',
    localName: 'Pantheon',
  });
});

test('names a sight of Wikidata in the requested language', async () => {
  const claims = { P31: createItemClaims('Q33506'), P625: [createClaim(createCoordinatesValue(ROME))] };
  const entities = [{ id: 'Q1', labels: { ja: 'パンテオン' }, claims }];
  const { getDetails } = await createDetailsApp({ pages: FAMOUS_SIGHT.pages, entities });

  const { place } = await getDetails({ id: 'wikidata:Q1', language: 'ja' });

  expect(place).toMatchObject({ id: 'wikidata:Q1', name: 'パンテオン', category: 'museum', ...ROME });
});

test('makes four requests for a sight, however often it is opened', async () => {
  const { getDetails, server } = await createDetailsApp(FAMOUS_SIGHT);

  await Promise.all([getDetails(), getDetails()]);
  await getDetails();

  expect(server.requests).toHaveLength(4);
});

test.each(['osm:n999', 'bundled:nowhere', 'wikidata:Q999', 'wikidata:Q2'])(
  'answers 404 for %s',
  async (id) => {
    const { postDetails } = await createDetailsApp(FAMOUS_SIGHT);

    const response = await postDetails({ id });

    expect([response.statusCode, response.json().error.code]).toEqual([404, 'not_found']);
  },
);

test('answers 404 for an id that Wikidata refuses', async () => {
  const { postDetails, server } = await createDetailsApp();
  server.setInterceptor(() => ({ body: { error: { code: 'no-such-entity' } } }));

  expect((await postDetails({ id: 'wikidata:Q0' })).statusCode).toBe(404);
});

describe('when the catalog is down', () => {
  test('answers 503, not 404, for a sight that only the catalog could know', async () => {
    const { postDetails } = await createDetailsApp({ isCatalogPartial: true });

    expect((await postDetails({ id: 'osm:n999' })).statusCode).toBe(503);
  });

  test('marks the details of a sight that is known anyway as partial', async () => {
    const { getDetails } = await createDetailsApp({ ...FAMOUS_SIGHT, isCatalogPartial: true });

    expect(await getDetails()).toMatchObject({ sources: [{ title: 'Pantheon' }], isPartial: true });
  });
});

describe('when Wikimedia fails', () => {
  test.each(FAILURE_MODES)('answers with the map data as partial on %s', async (mode) => {
    const timeoutMs = mode === 'hang' ? 20 : undefined;
    const { getDetails, server } = await createDetailsApp({ ...FAMOUS_SIGHT, timeoutMs });
    server.setInterceptor(() => mode);

    expect(await getDetails()).toMatchObject({ ...MAP_DATA, sources: [], photo: null, isPartial: true });
  });

  test('answers a wikidata: id as partial, not as unknown', async () => {
    const { getDetails, server } = await createDetailsApp(FAMOUS_SIGHT);
    server.setInterceptor(() => 'server-error');

    expect(await getDetails({ id: 'wikidata:Q1' })).toMatchObject({ sources: [], isPartial: true });
  });

  test("keeps the article when only the photo's credit fails", async () => {
    const { getDetails, server } = await createDetailsApp(FAMOUS_SIGHT);
    server.setInterceptor(({ parameters }) => (parameters.prop === 'imageinfo' ? 'server-error' : undefined));

    expect(await getDetails()).toMatchObject({
      sources: [{ title: 'Pantheon' }],
      photo: null,
      isPartial: true,
    });
  });

  test('has the source for "Tell it again" once Wikimedia is back', async () => {
    const { getDetails, server } = await createDetailsApp(FAMOUS_SIGHT);
    server.setInterceptor(() => 'server-error');
    await getDetails();
    server.setInterceptor(null);

    expect(await getDetails()).toMatchObject({ sources: [{ title: 'Pantheon' }], isPartial: false });
  });

  test('logs only the class of the failure', async () => {
    const { getDetails, server, logLines } = await createDetailsApp(FAMOUS_SIGHT);
    server.setInterceptor(() => 'rate-limit');

    await getDetails();

    expect(logLines).toEqual(['A Wikimedia request failed (WikimediaError RATE_LIMITED HTTP 429)']);
  });
});

describe('when Wikimedia is disabled', () => {
  async function postJson(url: string, id: string) {
    const logger = createLogger(noop);
    const app = await createHttpServer(logger);
    onTestFinished(() => app.close());
    const findSightRecord = async () => ({
      record: createSightRecord(FAMOUS_SIGHT.record),
      isPartial: false,
    });
    registerDetailsRoutes(app, {
      wikimedia: null,
      findSightRecord,
      narrationReader: EMPTY_NARRATION_READER,
      logger,
    });
    return app.inject({ method: 'POST', url, payload: { id, language: 'en' } });
  }

  test('answers with the map data, which is not partial', async () => {
    const response = await postJson('/places/details', 'osm:w1');

    expect(response.json()).toMatchObject({ ...MAP_DATA, sources: [], photo: null, isPartial: false });
  });

  test.each([
    ['/places/details', 'wikidata:Q1'],
    ['/places/photo', 'osm:w1'],
  ])('answers 404 to %s for %s', async (url, id) => {
    expect((await postJson(url, id)).statusCode).toBe(404);
  });
});
