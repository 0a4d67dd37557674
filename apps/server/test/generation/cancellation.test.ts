import { noop } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { createModelTestApp } from '../support/createModelTestApp';
import { SAMPLE_PROMPT } from '../support/requestBodies';
import { useTestDatabase } from '../support/useTestDatabase';
import { waitUntil } from '../support/waitUntil';

const database = await useTestDatabase();

afterEach(() => vi.useRealTimers());

/** Uses a socket, because `inject` has no connection to close. */
async function disconnectDuringGeneration({ app, modelServer }) {
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const controller = new AbortController();
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    signal: controller.signal,
  };
  fetch(`${url}/generate`, { ...request, body: JSON.stringify(SAMPLE_PROMPT) }).catch(noop);
  await waitUntil(() => modelServer.getOpenCallCount() === 1);
  controller.abort();
  await waitUntil(() => modelServer.getOpenCallCount() === 0);
}

test('a client that disconnects cancels its model call', async () => {
  const testApp = await createModelTestApp(database.url, { behavior: { delayMs: Infinity } });

  await disconnectDuringGeneration(testApp);

  expect(testApp.modelServer.getCancelledCallCount()).toBe(1);
});

test('a disconnect is not logged as a model failure', async () => {
  const testApp = await createModelTestApp(database.url, { behavior: { delayMs: Infinity } });

  await disconnectDuringGeneration(testApp);

  expect(testApp.logLines).toEqual([]);
});

test('a cancelled call no longer counts as open', async () => {
  const options = { behavior: { delayMs: Infinity }, environment: { MAX_CONCURRENT_GENERATIONS: '1' } };
  const testApp = await createModelTestApp(database.url, options);
  await disconnectDuringGeneration(testApp);
  testApp.modelServer.setBehavior({});

  expect((await testApp.postPrompt()).statusCode).toBe(200);
});

test('a call that is cancelled after it was sent stays counted', async () => {
  const options = { behavior: { delayMs: Infinity }, environment: { RATE_LIMIT_GENERATE_PER_DAY: '1' } };
  const testApp = await createModelTestApp(database.url, options);

  await disconnectDuringGeneration(testApp);

  expect((await testApp.postPrompt()).statusCode).toBe(429);
});

async function generateWithModelDelay(modelDelayMs) {
  const { postPrompt, modelServer, logLines } = await createModelTestApp(database.url, {
    behavior: { delayMs: Infinity },
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const response = postPrompt();
  await modelServer.waitForCall();
  vi.advanceTimersByTime(modelDelayMs);
  modelServer.releaseCalls();
  return { statusCode: (await response).statusCode, logLines };
}

test('waits for a model that takes 20 s', async () => {
  expect(await generateWithModelDelay(20_000)).toEqual({ statusCode: 200, logLines: [] });
});

test('reports a timeout to the client and the operator after 23 s', async () => {
  expect(await generateWithModelDelay(23_000)).toEqual({
    statusCode: 504,
    logLines: ['A model call timed out'],
  });
});
