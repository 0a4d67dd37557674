import { once } from 'node:events';
import { connect } from 'node:net';
import { noop } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabaseUrl, dropDatabase } from '../support/createTestDatabase';
import { SAMPLE_PROMPT } from '../support/requestBodies';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { startModelServer } from '../support/startModelServer';
import { startServerProcess } from '../support/startServerProcess';
import { useTestDatabase } from '../support/useTestDatabase';
import { waitUntil } from '../support/waitUntil';

const database = await useTestDatabase();

async function startProductionServer(environment = {}) {
  const modelServer = await startModelServer({ delayMs: Infinity });
  onTestFinished(modelServer.close);
  const server = await startServerProcess({
    databaseUrl: database.url,
    environment: { ...modelServer.getEnvironment(), ...environment },
  });
  onTestFinished(server.stop);
  return { server, modelServer };
}

async function startDevelopmentServer(databaseUrl = database.url) {
  const server = await startServerProcess({ databaseUrl, entryPoint: 'development' });
  onTestFinished(server.stop);
  return server;
}

function isRefusingConnections(server) {
  return fetch(`${server.url}/health`).then(
    () => false,
    () => true,
  );
}

describe('the production server', () => {
  test.each([
    [{ MODEL_PROVIDER: '' }, /code 1: No model is configured\. Set MODEL_PROVIDER .*\n$/],
    [{ WIKIMEDIA_ENABLED: 'true' }, /code 1: Set WIKIMEDIA_CONTACT .*\n$/],
  ])('exits with one line when started with %j', async (environment, expectedOutput) => {
    await expect(startProductionServer(environment)).rejects.toThrow(expectedOutput);
  });

  test.each([
    [
      'the address that it tried, without the password',
      /code 1: Cannot use PostgreSQL at postgres:\/\/me@127\.0\.0\.1:\d+\/db:(?!.*secret)/s,
    ],
    ['the variable to set', /set DATABASE_URL/],
  ])('without its database, names %s', async (_description, expectedOutput) => {
    const proxy = await startDatabaseProxy(database.url);
    proxy.setMode('reset');
    const environment = { DATABASE_URL: `postgres://me:secret@${new URL(proxy.url).host}/db` };

    await expect(startProductionServer(environment)).rejects.toThrow(expectedOutput);
  });

  test('names the port when it is in use', async () => {
    const { port } = new URL((await startDatabaseProxy(database.url)).url);

    await expect(startProductionServer({ PORT: port })).rejects.toThrow(
      `code 1: Cannot listen on 127.0.0.1:${port}`,
    );
  });

  test('finishes a request in flight and exits with 0, even after a second SIGTERM', async () => {
    const { server, modelServer } = await startProductionServer();
    modelServer.setBehavior({ text: 'Look up.', delayMs: Infinity });
    const response = server.postJson('/generate', SAMPLE_PROMPT);
    await modelServer.waitForCall();

    void server.stop();
    await waitUntil(() => isRefusingConnections(server));
    const exitCode = server.stop();
    modelServer.releaseCalls();

    expect(await (await response).json()).toEqual({ text: 'Look up.' });
    expect(await exitCode).toBe(0);
  });

  test('exits with 0 while a client holds a connection that it has not used', async () => {
    const { server } = await startProductionServer();
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', noop);
    await once(socket, 'connect');
    // The server accepts connections in order, so it has accepted `socket` once it answers.
    await fetch(`${server.url}/health`);

    expect(await server.stop()).toBe(0);
  });

  test('exits with 0 after a client disconnected during a request', async () => {
    const { server, modelServer } = await startProductionServer();
    const controller = new AbortController();
    server.postJson('/generate', SAMPLE_PROMPT, { signal: controller.signal }).catch(noop);
    await modelServer.waitForCall();

    controller.abort();

    expect(await server.stop()).toBe(0);
  });

  test('sends no CORS header', async () => {
    const { server } = await startProductionServer();

    const response = await fetch(`${server.url}/health`, { headers: { origin: 'http://localhost:8081' } });

    expect(response.headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('the development server', () => {
  test('creates and migrates a missing database once when two replicas start together', async () => {
    const databaseUrl = createTestDatabaseUrl();
    onTestFinished(() => dropDatabase(databaseUrl));

    const servers = await Promise.all([
      startDevelopmentServer(databaseUrl),
      startDevelopmentServer(databaseUrl),
    ]);

    const output = servers.map((server) => server.getOutput()).join('');
    expect(output.match(/Applied migration 0001/g)).toHaveLength(1);
  });

  test('answers with sample text when no model is configured', async () => {
    const server = await startDevelopmentServer();

    const response = await server.postJson('/generate', SAMPLE_PROMPT);

    expect((await response.json()).text).toContain('This is sample text');
  });

  test.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['http://localhost.example', null],
  ])('answers a page at %s with the allowed origin %s', async (origin, expectedOrigin) => {
    const server = await startDevelopmentServer();
    const headers = { origin, 'access-control-request-method': 'POST' };

    const response = await fetch(`${server.url}/generate`, { method: 'OPTIONS', headers });

    expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });
});

test.each([
  ['', 'Walks: estimated on straight lines, because ROUTING_URL is unset\n'],
  ['http://127.0.0.1:8002/', 'Walks: routed by Valhalla at http://127.0.0.1:8002\n'],
])('with ROUTING_URL=%j, a start-up line says how walks are planned', async (routingUrl, expectedLine) => {
  const { server } = await startProductionServer({ ROUTING_URL: routingUrl });

  expect(server.getOutput()).toContain(expectedLine);
});
