import { noop } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createModelTestApp } from '../support/createModelTestApp';
import { repeatRequest } from '../support/repeatRequest';
import { SAMPLE_PROMPT } from '../support/requestBodies';
import { createErrorBehavior } from '../support/startModelServer';
import { useTestDatabase } from '../support/useTestDatabase';
import { waitUntil } from '../support/waitUntil';
import { getStoredCount } from './getStoredCount';

const database = await useTestDatabase();

beforeEach(async () => {
  await database.pool.query('DELETE FROM generation_usage');
});

function createFailingApp(statusCode, environment = {}) {
  return createModelTestApp(database.url, { behavior: createErrorBehavior(statusCode), environment });
}

test.each([
  [401, 0],
  [404, 0],
  [429, 0],
  [500, 0],
  [529, 0],
  [400, 1],
  [200, 1],
])('a call that fails with status %i adds %i to the daily count', async (statusCode, expectedCount) => {
  const { postPrompt } = await createFailingApp(statusCode);

  await postPrompt();

  expect(await getStoredCount(database.pool)).toBe(expectedCount);
});

test('does not count a call whose connection is refused', async () => {
  const { postPrompt, modelServer } = await createModelTestApp(database.url);
  await modelServer.close();

  await postPrompt();

  expect(await getStoredCount(database.pool)).toBe(0);
});

test('does not count a call whose client disconnects before it is sent', async () => {
  const { app } = await createModelTestApp(database.url);
  let hasEnded = false;
  app.addHook('preHandler', async (request) => void request.socket.destroy());
  app.addHook('onError', async () => {
    hasEnded = true;
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  await fetch(`${url}/generate`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(SAMPLE_PROMPT),
  }).catch(noop);
  await waitUntil(() => hasEnded);

  expect(await getStoredCount(database.pool)).toBe(0);
});

test.each([
  ['RATE_LIMIT_GENERATE_PER_DAY', [502, 502]],
  ['RATE_LIMIT_GENERATE_PER_MINUTE', [502, 429]],
])('with %s at 1, two calls to a failing provider get %j', async (variableName, expectedStatuses) => {
  const { postPrompt } = await createFailingApp(500, { [variableName]: '1' });

  expect(await repeatRequest(2, () => postPrompt())).toEqual(expectedStatuses);
});
