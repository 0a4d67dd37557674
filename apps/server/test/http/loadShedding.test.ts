import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createTestApp } from '../support/createTestApp';
import { REQUEST_BODIES } from '../support/requestBodies';
import { useTestDatabase } from '../support/useTestDatabase';
import { waitUntil } from '../support/waitUntil';

// The plugin reads this function when it is imported.
const utilizationSpy = vi.hoisted(() => vi.spyOn(performance, 'eventLoopUtilization'));

const NEARBY_REQUEST = { method: 'POST', url: '/places/nearby', payload: REQUEST_BODIES['/places/nearby'] };

const database = await useTestDatabase();

async function createAppAtUtilization(utilization) {
  utilizationSpy.mockReturnValue({ idle: 0, active: 0, utilization });
  const testApp = await createTestApp({ databaseUrl: database.url });
  await testApp.app.ready();
  utilizationSpy.mockClear();
  await waitUntil(() => utilizationSpy.mock.calls.length > 0);
  return testApp;
}

/** The requests of the backlog are invalid, so that they need no query. */
async function sendBehindBacklog({ app, postJson }, backlogCount, request) {
  const backlog = range(backlogCount).map(() => postJson('/places/nearby', {}));
  await Promise.race(backlog);
  const [response] = await Promise.all([app.inject(request), ...backlog]);
  return response;
}

async function sendBurst({ postJson }, requestCount) {
  const responses = await Promise.all(range(requestCount).map(() => postJson('/places/nearby', {})));
  return responses.map(({ statusCode }) => statusCode);
}

test.each([
  [1, 300, true],
  [1, 200, false],
  [0.5, 300, false],
])('at a utilization of %d, refuses some of %i requests: %s', async (utilization, requestCount, expected) => {
  const statuses = await sendBurst(await createAppAtUtilization(utilization), requestCount);

  expect(statuses.includes(503)).toBe(expected);
});

test('admits the newest requests of an overload, which have waited least', async () => {
  const statuses = await sendBurst(await createAppAtUtilization(1), 300);

  expect(statuses.slice(-200)).not.toContain(503);
});

test("does not refuse a client for another client's backlog", async () => {
  const testApp = await createAppAtUtilization(1);

  const response = await sendBehindBacklog(testApp, 300, { ...NEARBY_REQUEST, remoteAddress: '192.0.2.1' });

  expect(response.statusCode).toBe(200);
});

test('answers /health under overload', async () => {
  const testApp = await createAppAtUtilization(1);

  expect((await sendBehindBacklog(testApp, 300, '/health')).statusCode).toBe(204);
});

test('logs an overload', async () => {
  const testApp = await createAppAtUtilization(1);

  await sendBurst(testApp, 300);

  expect(testApp.logLines).toEqual(['The server is overloaded and refuses place requests']);
});
