import { once } from 'node:events';
import { connect } from 'node:net';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { saveNarration } from '../../src/catalog/narrations/saveNarration';
import { createTestDatabase } from '../support/createTestDatabase';
import { startFakeValhalla } from '../support/routing/startFakeValhalla';
import { startColosseumWikimedia } from '../support/startColosseumWikimedia';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { startModelServer } from '../support/startModelServer';
import { startServerProcess } from '../support/startServerProcess';
import { useTestDatabase } from '../support/useTestDatabase';
import { waitUntil } from '../support/waitUntil';

const TEXT = 'zqxmarker';
const POINT = { lat: 41.887654, lng: 12.493219 };
const SIGHT_ID = 'bundled:rome-colosseum';
const HEADERS = { 'x-forwarded-for': '203.0.113.77', 'user-agent': TEXT };
/** Coordinates are cut short, so that a rounded copy matches too. 127.0.0.1 is the socket's address. */
const MARKER_PATTERN = /zqxmarker|41\.8[89]|12\.49|colosseum|203\.0\.113|127\.0\.0\.1|test-api-key/gi;

const BODIES = {
  '/generate': { system: TEXT, user: TEXT },
  '/places/nearby': { ...POINT, radius: 500, limit: 40, language: 'en' },
  '/places/search': { query: TEXT, language: 'en', locationBias: POINT, isSubmitted: true },
  '/places/details': { id: SIGHT_ID, language: 'en' },
  '/places/photo': { id: SIGHT_ID },
  '/addresses/reverse': { ...POINT, language: 'en' },
  '/walks/plan': { start: POINT, durationMinutes: 60, isRoundTrip: false, language: 'en' },
};

const database = await useTestDatabase();

async function startSystem(databaseUrl = database.url) {
  const modelServer = await startModelServer({ text: `An answer about ${TEXT}.` });
  onTestFinished(modelServer.close);
  const wikimedia = await startColosseumWikimedia();
  onTestFinished(wikimedia.close);
  const valhalla = await startFakeValhalla();
  const proxy = await startDatabaseProxy(databaseUrl);
  const environment = {
    ...modelServer.getEnvironment(),
    ...wikimedia.environment,
    ...valhalla.environment,
    TRUSTED_PROXIES: '127.0.0.1',
  };
  const server = await startServerProcess({ databaseUrl: proxy.url, environment });
  onTestFinished(server.stop);
  return { server, modelServer, wikimedia, valhalla, proxy };
}

async function postMarkers(server, path, init = {}) {
  const response = await server.postJson(`${path}?${TEXT}`, BODIES[path], { headers: HEADERS, ...init });
  await response.arrayBuffer();
  return response.status;
}

/** Returns the status codes in the order of BODIES. */
function postToEveryRoute(server, init = {}) {
  return Promise.all(Object.keys(BODIES).map((path) => postMarkers(server, path, init)));
}

/** On a loaded machine, the first requests to a new process can miss their deadlines. */
function waitUntilEveryRouteSucceeds(server) {
  return waitUntil(async () => (await postToEveryRoute(server)).every((statusCode) => statusCode === 200));
}

async function sendRawRequest(server, request) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket.end(request).resume(), 'close');
}

async function dumpDatabase(pool) {
  const { rows } = await pool.query(`SELECT database_to_xml(true, false, '')::text AS dump`);
  expect(rows[0].dump).toContain('generation_usage');
  // The time at which a migration ran can resemble a coordinate.
  return rows[0].dump.replaceAll(/<run_on>.+<\/run_on>/g, '');
}

/** Stops the server, and returns the markers in its output after start-up and in a dump of every table. */
async function findLeakedMarkers(server) {
  await server.stop();
  const [, output] = server.getOutput().split(/API listening on .+\n/);
  const dump = await dumpDatabase(database.pool);
  return `${output}${dump}`.match(MARKER_PATTERN) ?? [];
}

test('successful requests are neither logged nor stored', async () => {
  const { server } = await startSystem();

  for (const path of ['/health', '/ready']) await fetch(`${server.url}${path}?${TEXT}`, { headers: HEADERS });
  await waitUntilEveryRouteSucceeds(server);

  expect(await findLeakedMarkers(server)).toEqual([]);
});

test('no request changes the database, apart from the daily count', async () => {
  const { url, pool, drop } = await createTestDatabase();
  onTestFinished(drop);
  const narration = { language: 'de', length: 'standard', text: 'Schau hinauf.', facts: [], sources: [] };
  await saveNarration(pool, { id: 'bundled:rome-pantheon', wikidataId: null, photo: null }, narration);
  const { server } = await startSystem(url);
  const dumpOtherTables = async () =>
    (await dumpDatabase(pool)).replace(/<generation_usage>.*<\/generation_usage>/s, '');
  const expectedDump = await dumpOtherTables();

  await waitUntilEveryRouteSucceeds(server);
  for (const language of ['de', 'en'])
    await server.postJson('/places/details', { id: 'bundled:rome-pantheon', language });
  await server.stop();

  expect(expectedDump).toContain('Schau hinauf.');
  expect(await dumpOtherTables()).toBe(expectedDump);
});

test('bad input is neither logged nor stored', async () => {
  const { server } = await startSystem();
  const invalidParameters = JSON.stringify({ ...POINT, id: TEXT, language: TEXT });

  for (const body of [invalidParameters, `{"${TEXT}`]) {
    expect(await postToEveryRoute(server, { body })).toEqual(Array(7).fill(400));
  }
  expect(await postMarkers(server, '/places/search', { body: TEXT.repeat(2_000) })).toBe(413);
  expect(await postMarkers(server, `/${TEXT}`, { body: '{}' })).toBe(404);
  expect(await postMarkers(server, `/%${TEXT}`, { body: '{}' })).toBe(400);
  await sendRawRequest(server, `${TEXT}\r\n\r\n`);

  expect(await findLeakedMarkers(server)).toEqual([]);
});

test('an interrupted upload is not logged at all', async () => {
  const { server } = await startSystem();
  const headers = 'Host: localhost\r\nContent-Type: application/json\r\nContent-Length: 100';

  await sendRawRequest(server, `POST /generate HTTP/1.1\r\n${headers}\r\n\r\n{"user":"${TEXT}`);
  await server.stop();

  expect(server.getOutput()).toMatch(/API listening on .+\n$/);
});

test('model failures that quote the prompt are logged without it', async () => {
  const { server, modelServer } = await startSystem();
  const body = JSON.stringify({ error: { message: TEXT, type: TEXT, code: TEXT } });

  for (const statusCode of [200, 400, 401, 404, 429, 500]) {
    modelServer.setBehavior({ rawResponse: { statusCode, body } });
    await postMarkers(server, '/generate');
  }
  for (const finishReason of ['length', 'content-filter']) {
    modelServer.setBehavior({ text: TEXT, finishReason });
    await postMarkers(server, '/generate');
  }
  await modelServer.close();
  await postMarkers(server, '/generate');

  expect(await findLeakedMarkers(server)).toEqual([]);
  expect(server.getOutput()).toContain('A model call failed');
});

test('a cancelled generation is neither logged nor stored', async () => {
  const { server, modelServer } = await startSystem();
  modelServer.setBehavior({ delayMs: Infinity });
  const controller = new AbortController();

  postMarkers(server, '/generate', { signal: controller.signal }).catch(noop);
  await modelServer.waitForCall();
  controller.abort();

  expect(await findLeakedMarkers(server)).toEqual([]);
});

test('Wikimedia failures that quote the request are logged without it', async () => {
  const { server, wikimedia } = await startSystem();
  const apiError = { body: { error: { code: TEXT.toUpperCase(), info: TEXT } } };

  for (const failure of [apiError, { body: `<html>${TEXT}` }, 'server-error', 'rate-limit']) {
    wikimedia.setInterceptor(() => failure);
    await postToEveryRoute(server);
  }

  expect(await findLeakedMarkers(server)).toEqual([]);
  expect(server.getOutput()).toContain('A Wikimedia request failed');
});

test('routing failures that quote the start are logged without it', async () => {
  const { server, valhalla } = await startSystem();

  for (const statusCode of [200, 400, 500]) {
    valhalla.network.failure = { statusCode, body: { error_code: 130, error: JSON.stringify(POINT) } };
    await waitUntil(async () => (await postMarkers(server, '/walks/plan')) === 200);
  }

  expect(await findLeakedMarkers(server)).toEqual([]);
  expect(server.getOutput()).toContain('A routing request failed');
});

test("the router receives the start only in a request's body, and nothing else about the client", async () => {
  const { server, valhalla } = await startSystem();

  await waitUntilEveryRouteSucceeds(server);

  const requestHeads = JSON.stringify(valhalla.requests.map(({ url, headers }) => [url, headers]));
  expect(requestHeads).toContain('/route');
  expect(requestHeads).not.toMatch(/zqxmarker|203\.0\.113|41\.88|12\.49/);
});

test('database failures are logged without the request', async () => {
  const { server, proxy } = await startSystem();
  await fetch(`${server.url}/ready`);

  for (const mode of ['hang', 'reset']) {
    proxy.setMode(mode);
    await Promise.all([postToEveryRoute(server), fetch(`${server.url}/ready`, { headers: HEADERS })]);
  }

  expect(await findLeakedMarkers(server)).toEqual([]);
  expect(server.getOutput()).toContain('A database call failed');
});

test("the model provider and Wikimedia receive neither the client's address nor its coordinates", async () => {
  const { server, modelServer, wikimedia } = await startSystem();

  await waitUntilEveryRouteSucceeds(server);

  const upstreamRequests = JSON.stringify([modelServer.calls, wikimedia.requests]);
  expect(upstreamRequests).toContain('geosearch');
  expect(upstreamRequests).not.toMatch(/203\.0\.113|41\.88[78]|12\.493/);
});

test('Wikimedia does not receive a search that was not submitted', async () => {
  const { server, wikimedia } = await startSystem();

  await waitUntil(async () => (await server.postJson('/places/search', { query: TEXT, language: 'en' })).ok);

  expect(wikimedia.requests).toEqual([]);
});
